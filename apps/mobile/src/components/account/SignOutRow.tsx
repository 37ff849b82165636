import LogOut from 'lucide-react-native/icons/log-out';
import { getErrorMessage } from '../../api/apiError';
import { useAccount, useServices } from '../../services/ServicesContext';
import { formatCount } from '../../ui/formatting';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/Toast';

function describeSignOut(queuedSpotCount: number): string {
  if (queuedSpotCount === 0) return 'Your drafts and queued spots stay on this phone until you sign in again.';
  const queuedSpots = formatCount(queuedSpotCount, 'spot');
  return `You have ${queuedSpots} waiting to upload. Queued spots and drafts stay on this phone, and uploading continues when you sign in again.`;
}

export function SignOutRow() {
  const { session, adapters } = useServices();
  const { store } = useAccount();
  const showToast = useToast();

  async function requestSignOut(): Promise<void> {
    const isConfirmed = await adapters.dialogs.requestConfirmation({
      title: 'Sign out?',
      message: describeSignOut(store.queuedSpots.getValue().length),
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await session.signOut().catch((error: unknown) => showToast(getErrorMessage(error)));
  }

  return <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={() => void requestSignOut()} />;
}
