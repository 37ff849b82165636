import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isNotFoundError } from '../../api/apiError';
import { NotAvailableState } from '../../components/NotAvailableState';
import { PlaceholderScrollView } from '../../components/PlaceholderScrollView';
import { RetryState } from '../../components/RetryState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';
import { convertSpotToDraft } from '../../services/drafts/draftConversion';
import { useAccount, useAdapters } from '../../services/ServicesContext';
import { useSpot } from '../../services/spots/useSpot';
import { createEmptyDraft } from '../../storage/spotDraft';
import { HeaderBar } from '../../ui/HeaderBar';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { TextButton } from '../../ui/TextButton';
import { radii } from '../../ui/theme';
import { SpotForm } from './SpotForm';

export function SpotFormScreen({ navigation, route: { params } }: RootScreenProps<'SpotForm'>) {
  const spotId = params && 'spotId' in params ? params.spotId : undefined;
  const draftId = params && 'draftId' in params ? params.draftId : undefined;
  return (
    <Screen>
      <HeaderBar
        title={spotId ? 'Edit spot' : 'New spot'}
        leading={<TextButton label="Cancel" variant="body" color="text" onPress={() => navigation.goBack()} />}
      />
      {spotId ? <OwnSpotForm key={spotId} spotId={spotId} /> : <DraftForm key={draftId} draftId={draftId} />}
    </Screen>
  );
}

function DraftForm({ draftId }: { draftId?: string }) {
  const { device } = useAdapters();
  const { drafts } = useAccount();
  const [draft] = useState(() => (draftId ? drafts.getDraft(draftId) : createEmptyDraft(device.createUuid())));
  if (draft) return <SpotForm mode="draft" initialDraft={draft} />;
  return (
    <PlaceholderScrollView>
      <NotAvailableState subject="draft" />
    </PlaceholderScrollView>
  );
}

/** A spot that was queued when the form opened is saved through the queue, even if it is published meanwhile. */
function OwnSpotForm({ spotId }: { spotId: string }) {
  const { store } = useAccount();
  const [queuedDraft] = useState(() => store.queuedSpots.getRow(spotId)?.draft);
  return queuedDraft ? <SpotForm mode="queued" initialDraft={queuedDraft} /> : <PublishedSpotForm spotId={spotId} />;
}

function PublishedSpotForm({ spotId }: { spotId: string }) {
  const { userId } = useAccount();
  const { data: spot, error, refetch } = useSpot(spotId);
  if (spot?.ownerId === userId) {
    return <SpotForm mode="published" initialDraft={convertSpotToDraft(spot)} remotePhotos={spot.photos} />;
  }

  function renderPlaceholder(): ReactNode {
    if (spot || isNotFoundError(error)) return <NotAvailableState />;
    if (error) return <RetryState title="Couldn’t load this spot" error={error} onRetry={refetch} />;
    return (
      <Skeleton style={styles.skeleton}>
        {[116, 211, 52, 52].map((height, index) => (
          <SkeletonBlock key={index} height={height} radius={radii.panel} />
        ))}
      </Skeleton>
    );
  }

  return <PlaceholderScrollView>{renderPlaceholder()}</PlaceholderScrollView>;
}

const styles = StyleSheet.create({ skeleton: { gap: 10 } });
