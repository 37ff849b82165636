import { memo } from 'react';
import type { RootScreenProps } from '../../navigation/routes';
import { SpotDetailContent } from './SpotDetailContent';
import { SpotDetailPlaceholder } from './SpotDetailPlaceholder';
import { useSpotDeletion } from './useSpotDeletion';
import { useSpotDetail } from './useSpotDetail';

export function SpotDetailScreen({ route }: RootScreenProps<'SpotDetail'>) {
  return <SpotDetailPage spotId={route.params.spotId} />;
}

export const SpotDetailPage = memo(function SpotDetailPage({ spotId }: { spotId: string }) {
  const currentDetail = useSpotDetail(spotId);
  const { deletedDetail, requestDeletion } = useSpotDeletion(spotId, currentDetail);
  const detail = deletedDetail ?? currentDetail;

  if (!detail.spot) return <SpotDetailPlaceholder error={detail.error} onRetry={detail.refetch} />;
  return (
    <SpotDetailContent
      key={spotId}
      {...detail}
      spot={detail.spot}
      isDeleting={deletedDetail !== null}
      onDelete={requestDeletion}
    />
  );
});
