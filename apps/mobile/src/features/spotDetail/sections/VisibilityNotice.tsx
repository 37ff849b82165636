import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Notice } from '../../../ui/Notice';
import type { DisplayedSpot } from '../displayedSpot';

/** Tells the owner that nobody else sees the spot. Only the owner receives a hidden or removed spot. */
export function VisibilityNotice({ spot }: { spot: DisplayedSpot }) {
  if (spot.isRemoved) {
    const reasonLine = spot.removalReason ? `“${spot.removalReason}”\n` : '';
    return (
      <Notice
        icon={ShieldAlert}
        iconColor="dangerText"
        title="Removed by a moderator"
        message={`${reasonLine}Only you can still see this spot.`}
      />
    );
  }
  if (spot.hidden) return <Notice icon={EyeOff} title="Hidden" message="Only you can see this spot." />;
  return null;
}
