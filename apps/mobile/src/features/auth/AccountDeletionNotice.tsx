import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useSession } from '../../services/session/sessionHooks';
import { Notice } from '../../ui/Notice';

const INCOMPLETE_ERASURE_MESSAGE = 'But some drafts are still on this phone. Reinstall to remove them.';

/** Says why the session ended after its account was deleted, on this phone or on another. */
export function AccountDeletionNotice() {
  const session = useSession();
  const erasureOutcome = session.status === 'signedOut' ? session.erasureOutcome : undefined;
  if (!erasureOutcome) return null;
  const message = erasureOutcome === 'incomplete' ? INCOMPLETE_ERASURE_MESSAGE : undefined;
  return <Notice icon={CircleCheck} title="Your account is deleted." message={message} />;
}
