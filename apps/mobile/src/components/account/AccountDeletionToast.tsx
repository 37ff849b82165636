import { useEffect } from 'react';
import type { ErasureOutcome } from '../../services/session/session';
import { useSession } from '../../services/session/sessionHooks';
import { useToast } from '../../ui/Toast';

const MESSAGES: Record<ErasureOutcome, string> = {
  complete: 'Your account is deleted.',
  incomplete: 'Your account is deleted, but some drafts are still on this phone. Reinstall to remove them.',
};

/** Says why the session ended after its account was deleted, on this phone or on another. */
export function AccountDeletionToast() {
  const session = useSession();
  const showToast = useToast();
  const erasureOutcome = session.status === 'signedOut' ? session.erasureOutcome : undefined;

  useEffect(() => {
    if (erasureOutcome) showToast(MESSAGES[erasureOutcome]);
  }, [erasureOutcome, showToast]);

  return null;
}
