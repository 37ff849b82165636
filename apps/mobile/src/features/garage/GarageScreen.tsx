import type { FlashListRef } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import CarFront from 'lucide-react-native/icons/car-front';
import Layers from 'lucide-react-native/icons/layers';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddSpotEmptyState } from '../../components/AddSpotEmptyState';
import { AlphabetIndex } from '../../components/AlphabetIndex';
import { GarageList } from '../../components/garage/GarageList';
import { GarageListRow } from '../../components/garage/GarageListRow';
import { buildBrandSections, type GarageRow } from '../../components/garage/garageRows';
import { GarageSkeleton, LevelPanelBlock } from '../../components/garage/GarageSkeleton';
import { useGarageRows } from '../../components/garage/useGarageRows';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { buildGarageQuery } from '../../services/cache/sharedQueries';
import { useGarageMap } from '../../services/maps/useGarageMap';
import { useApi } from '../../services/ServicesContext';
import { useMe, useViewerId } from '../../services/session/sessionHooks';
import { useQueuedSpots } from '../../services/uploadQueue/useQueuedSpots';
import { useRefresh } from '../../services/useRefresh';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/theme';
import { TitleHeader } from '../../ui/TitleHeader';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { ADD_SPOT_BUTTON_CLEARANCE, AddSpotButton } from './AddSpotButton';
import { DraftList } from './DraftList';
import { GarageMapPreview } from './GarageMapPreview';
import { GarageSearchBar } from './GarageSearchBar';
import { LeaderboardLevelPanel } from './LeaderboardLevelPanel';
import { INDEX_CLEARANCE, SavedListRow } from './saved/SavedListRow';
import { SavedPlaceholder } from './saved/SavedPlaceholder';
import type { SavedRow } from './saved/savedRows';
import { useSavedGarage } from './saved/useSavedGarage';

const VIEW_SEGMENTS = [
  { value: 'own', label: 'Own' },
  { value: 'saved', label: 'Saved' },
] as const;

/** Both views share one list, so that switching keeps the header mounted and in position. */
export function GarageScreen() {
  const navigation = useAppNavigation();
  const viewerId = useViewerId();
  const handle = useMe().data?.handle ?? '';
  const garage = useQuery(buildGarageQuery(useApi(), viewerId));
  const queuedSpots = useQueuedSpots();
  const { spotPins, bounds, refetch: refetchMap } = useGarageMap();
  const { refresh, isRefreshing } = useRefresh(() => Promise.all([garage.refetch(), refetchMap()]));
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const brandGroups = garage.data?.brandGroups;
  const sections = useMemo(() => buildBrandSections(brandGroups ?? [], queuedSpots), [brandGroups, queuedSpots]);
  const [view, setView] = useState<'own' | 'saved'>('own');
  const isOwnView = view === 'own';
  const saved = useSavedGarage({ enabled: !isOwnView });
  const listRef = useRef<FlashListRef<GarageRow | SavedRow>>(null);
  const ownRows = useGarageRows(sections, deferredSearchText, listRef);
  const hasIndex = !isOwnView && saved.letters.length > 0;
  const isSearching = searchText !== null;
  const hasLoadFailed = !garage.data && garage.error !== null;
  const isEmpty = garage.data !== undefined && sections.length === 0;
  // With large text, the panel would push the only Add spot button off the screen.
  const isLevelPanelHidden = useHasLargeText() && isEmpty;

  function scrollToLetter(letter: string): void {
    void listRef.current?.scrollToIndex({ index: saved.rows.findIndex(({ brand }) => brand.letter === letter) });
  }

  function renderRow(row: GarageRow | SavedRow): ReactElement {
    return 'brand' in row ? <SavedListRow row={row} /> : <GarageListRow userId={viewerId} row={row} />;
  }

  function renderEmptyState(): ReactNode {
    if (isEmpty) {
      return (
        <AddSpotEmptyState
          icon={CarFront}
          title="Add your first spot"
          message={'A photo and a brand are all it takes.\nThe details can wait.'}
        />
      );
    }
    if (!garage.data) return null;
    return <EmptyState icon={Search} title="No match in your garage" message="Try another brand, model or trim." />;
  }

  function renderLoadState(): ReactNode {
    if (garage.data) return null;
    if (garage.error)
      return <RetryState title="Couldn’t load your garage" error={garage.error} onRetry={garage.refetch} />;
    return <GarageSkeleton hasLevelPanel={false} />;
  }

  const header = (
    <View style={[styles.header, hasIndex && styles.besideIndex]}>
      {garage.data && !isLevelPanelHidden && <LeaderboardLevelPanel garage={garage.data} />}
      {!garage.data && !garage.error && <LevelPanelBlock />}
      {!hasLoadFailed && spotPins && bounds && <GarageMapPreview spotPins={spotPins} bounds={bounds} />}
      <SegmentedControl segments={VIEW_SEGMENTS} value={view} onChange={setView} />
      {isOwnView && <DraftList />}
    </View>
  );

  return (
    <Screen>
      {isSearching ? (
        <GarageSearchBar value={searchText} onChangeText={setSearchText} onCancel={() => setSearchText(null)} />
      ) : (
        <TitleHeader title="Garage">
          <IconButton
            icon={Layers}
            label="Your cards"
            onPress={() => navigation.navigate('CardCollection', { userId: viewerId, handle })}
          />
          {isOwnView && sections.length > 0 && (
            <IconButton icon={Search} label="Search your garage" onPress={() => setSearchText('')} />
          )}
        </TitleHeader>
      )}
      <View style={styles.content}>
        <GarageList
          listRef={listRef}
          rows={isOwnView ? ownRows : saved.rows}
          renderRow={renderRow}
          header={!isSearching && header}
          emptyState={isOwnView ? renderEmptyState() : <SavedPlaceholder saved={saved} />}
          footer={isOwnView && renderLoadState()}
          bottomPadding={isOwnView ? ADD_SPOT_BUTTON_CLEARANCE : 0}
          isRefreshing={isOwnView ? isRefreshing : saved.isRefreshing}
          onRefresh={isOwnView ? refresh : saved.refresh}
        />
        {hasIndex && <AlphabetIndex letters={saved.letters} onSelectLetter={scrollToLetter} />}
      </View>
      {isOwnView && !isEmpty && !isSearching && <AddSpotButton onPress={() => navigation.navigate('SpotForm')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  besideIndex: { paddingRight: INDEX_CLEARANCE },
  header: { paddingTop: 4, paddingBottom: spacing.gridGap, gap: spacing.gridGap },
});
