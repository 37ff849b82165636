import { OTHER_BRAND_ID } from '@carspotting/domain/catalog/catalog';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import CarFront from 'lucide-react-native/icons/car-front';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { CorrectionSheet } from '../../components/corrections/sheet/CorrectionSheet';
import { RemoteImage } from '../../components/RemoteImage';
import { SpotGrid } from '../../components/tiles/SpotGrid';
import { SpotTile } from '../../components/tiles/SpotTile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSpotsWithoutModel } from '../../services/corrections/correctionQueries';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { ListCaption } from './ListCaption';

const CAR_FIELDS = ['modelName', 'brandId'] as const;

/** A summary lacks these values, and the sheet does not offer their fields here. */
const OMITTED_VALUES = { colour: null, powerCombustionKw: null, powerElectricKw: null };

/** Other users' spots with an unknown model. A tap proposes one. */
export function NeedsModelGrid({ onOpenVotes }: { onOpenVotes: () => void }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const spots = useSpotsWithoutModel();
  const [selectedSpot, setSelectedSpot] = useState<SpotSummary | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openSheet = useCallback((spot: SpotSummary) => {
    setSelectedSpot(spot);
    setIsSheetVisible(true);
  }, []);

  function openSpot(spotId: string): void {
    setIsSheetVisible(false);
    navigation.push('SpotDetail', { spotId });
  }

  return (
    <>
      <SpotGrid
        query={spots}
        renderTile={(spot) => <SpotTile spot={spot} caption={`@${spot.ownerHandle}`} onPress={openSheet} />}
        header={!!spots.items?.length && <ListCaption text="Know one of these? Tap it to name the model." />}
        emptyState={
          <EmptyState
            icon={CarFront}
            title="Every car has a name"
            message="Spots with an unknown model show up here, for you to identify."
            action={{ label: 'Vote on corrections', onPress: onOpenVotes }}
          />
        }
      />
      {selectedSpot && (
        <CorrectionSheet
          key={selectedSpot.id}
          spot={{ ...selectedSpot, ...OMITTED_VALUES }}
          isVisible={isSheetVisible}
          title={`Which ${selectedSpot.brandId === OTHER_BRAND_ID ? 'car' : selectedSpot.brandName} is this?`}
          fields={CAR_FIELDS}
          photo={
            <Touchable aria-label="Open spot" onPress={() => openSpot(selectedSpot.id)} style={styles.photo}>
              <RemoteImage
                url={selectedSpot.thumbnailUrl}
                thumbHash={selectedSpot.thumbHash}
                style={StyleSheet.absoluteFill}
              />
              <Badge label="Open spot" icon={Maximize2} />
            </Touchable>
          }
          onRequestClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  photo: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    padding: 10,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
}));
