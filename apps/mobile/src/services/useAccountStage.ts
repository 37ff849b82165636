import { useMe, useSession } from './session/sessionHooks';

export type AccountStage = 'signedOut' | 'loading' | 'onboarding' | 'suspended' | 'member';

/** Decides which screens the user can reach. */
export function useAccountStage(): AccountStage {
  const { status } = useSession();
  const me = useMe().data;
  if (status === 'signedOut') return 'signedOut';
  if (!me) return 'loading';
  if (me.isSuspended) return 'suspended';
  return me.handle === null ? 'onboarding' : 'member';
}
