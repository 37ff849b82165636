import { formatModelName } from '@carspotting/domain/spotFields';
import Share from 'lucide-react-native/icons/share';
import { getErrorMessage } from '../../api/apiError';
import type { Spot } from '../../api/types';
import { useShareConfirmation } from '../../components/useShareConfirmation';
import { useAdapters } from '../../services/ServicesContext';
import { IconButton } from '../../ui/IconButton';
import { useToast } from '../../ui/Toast';

export function ShareSpotButton({ spot, isOverPhoto }: { spot: Spot; isOverPhoto: boolean }) {
  const { apiUrl, sharing } = useAdapters();
  const confirmShare = useShareConfirmation();
  const showToast = useToast();

  async function shareSpot(): Promise<void> {
    if (!(await confirmShare(spot))) return;
    const message = `${spot.brandName} ${formatModelName(spot)}, spotted by @${spot.ownerHandle}`;
    await sharing.shareLink({ message, url: `${apiUrl}/spots/${spot.id}` });
  }

  return (
    <IconButton
      icon={Share}
      label="Share spot"
      variant={isOverPhoto ? 'onPhoto' : 'surface'}
      onPress={() => shareSpot().catch((error: unknown) => showToast(getErrorMessage(error)))}
    />
  );
}
