import { getData, type ApiClient } from '../../api/apiClient';
import { buildAuthHeaders } from '../../api/apiTransport';
import { createObservable, type Observable } from '../../storage/observable';
import { createSerialExecutor } from '../../storage/serialExecutor';
import { queryKeys } from '../cache/sharedQueries';
import { openAccount, type Account, type AccountEnvironment } from './account';
import type { SessionRevoker } from './sessionRevoker';

const STORAGE_KEY = 'session';

interface SavedSession {
  token: string;
  userId: string;
}

/** Whether all of a deleted account's drafts, queued writes and photo files could be deleted from the phone. */
export type ErasureOutcome = 'complete' | 'incomplete';

export type SessionState =
  /** Has `erasureOutcome` when the session ended because its account was deleted. */
  | { status: 'signedOut'; isExpired: false; token: null; userId: null; account: null; erasureOutcome?: ErasureOutcome }
  /** While `isExpired`, cached data stays readable and the queues wait. */
  | { status: 'signedIn'; isExpired: boolean; token: string; userId: string; account: Account };

const SIGNED_OUT = { status: 'signedOut', isExpired: false, token: null, userId: null, account: null } as const;

export interface Session extends Observable<SessionState> {
  /** Opens the saved session, if any, without a request. */
  restore(): Promise<void>;
  /** Renews the open account when `token` is that user's, and otherwise replaces it. */
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out of a deleted account, and also deletes its drafts, queued writes and photo files. */
  eraseAccount(): Promise<void>;
  /** Closes the account's stores and keeps the saved session. */
  close(): Promise<void>;
}

export function createSession(environment: AccountEnvironment, api: ApiClient, revoker: SessionRevoker): Session {
  const { secureStore, device, pushNotifications, sharing } = environment.adapters;
  const state = createObservable<SessionState>(SIGNED_OUT);
  const runSerially = createSerialExecutor();

  function markExpired(rejectedToken: string): void {
    const current = state.getValue();
    if (current.token === rejectedToken && !current.isExpired) state.setValue({ ...current, isExpired: true });
  }

  async function openSession({ token, userId }: SavedSession): Promise<Account> {
    const account: Account = await openAccount(environment, userId, {
      // A closed account keeps its own token, so that a late request is never sent as the next user.
      getToken() {
        const current = state.getValue();
        return current.account === account ? current.token : token;
      },
      isExpired: () => state.getValue().isExpired,
      onExpired: markExpired,
      // When this fails, the session stays open and the next request repeats it.
      onAccountDeleted: () => void runSerially(() => eraseAccount(account)).catch(() => undefined),
    });
    return account;
  }

  function activateSession(savedSession: SavedSession, account: Account): void {
    state.setValue({ ...savedSession, status: 'signedIn', isExpired: false, account });
    void account.drainQueues();
  }

  async function restoreSession(): Promise<void> {
    const json = await secureStore.getItem(STORAGE_KEY);
    if (json === null) return;
    const savedSession = JSON.parse(json) as SavedSession;
    activateSession(savedSession, await openSession(savedSession));
  }

  async function signOut(erasureOutcome?: ErasureOutcome): Promise<void> {
    const { account, token } = state.getValue();
    if (!account) return;
    await revoker.enqueueToken(token);
    await secureStore.deleteItem(STORAGE_KEY);
    state.setValue({ ...SIGNED_OUT, erasureOutcome });
    await Promise.all([
      account.close({ shouldClearCache: true }),
      device.clearImageCache(),
      sharing.deleteSharedFiles(),
    ]);
    // The server deletes the push token with the session. A launcher without badges does not fail the sign-out.
    await Promise.allSettled([pushNotifications.dismissAllNotifications(), pushNotifications.setBadgeCount(0)]);
  }

  async function eraseAccount(account: Account | null): Promise<void> {
    if (!account || account !== state.getValue().account) return;
    const erasureOutcome = await account.eraseDurableData().then(
      (): ErasureOutcome => 'complete',
      (): ErasureOutcome => 'incomplete',
    );
    await signOut(erasureOutcome);
  }

  async function signIn(token: string): Promise<void> {
    const me = await getData(api.GET('/v1/me', { headers: buildAuthHeaders(token) }));
    const savedSession = { token, userId: me.id };
    if (state.getValue().userId !== me.id) await signOut();
    await secureStore.setItem(STORAGE_KEY, JSON.stringify(savedSession));

    const renewedAccount = state.getValue().account;
    const account = renewedAccount ?? (await openSession(savedSession));
    account.queryClient.setQueryData(queryKeys.me, me);
    activateSession(savedSession, account);
    void renewedAccount?.queryClient.invalidateQueries();
    await account.saveCache();
  }

  async function closeSession(): Promise<void> {
    const { account } = state.getValue();
    state.setValue(SIGNED_OUT);
    await account?.close({ shouldClearCache: false });
  }

  return {
    getValue: state.getValue,
    subscribe: state.subscribe,
    restore: () => runSerially(restoreSession),
    signIn: (token) => runSerially(() => signIn(token)),
    signOut: () => runSerially(() => signOut()),
    eraseAccount: () => runSerially(() => eraseAccount(state.getValue().account)),
    close: () => runSerially(closeSession),
  };
}
