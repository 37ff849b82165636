import { extractSignInCode } from '../../fakes/fakeMailer';
import { PAINTS } from '../artCarRows';
import { DETAIL_NAMES, renderDetailPhoto } from '../artRendering';
import { DEMO_ACCOUNTS, type DemoAccount } from '../demoAccounts';
import { calculatePastTime, getCyclicItem, type DemoContext, type DemoUser } from '../demoContext';

const ACCOUNT_AGE_DAYS = 90;
const AVATAR_PAINTS = Object.values(PAINTS).reverse();

async function signUp({ sendRequest, dependencies }: DemoContext, account: DemoAccount): Promise<DemoUser> {
  const { email, handle, country, isPrivate, role } = account;
  await sendRequest(null, 'POST', '/v1/auth/email/code', { email });
  const message = dependencies.mailer.sentMessages.find(({ to }) => to === email);
  const code = message && extractSignInCode(message);
  const { token } = await sendRequest<{ token: string }>(null, 'POST', '/v1/auth/email/verify', { email, code });
  const { id } = await sendRequest<{ id: string }>({ token }, 'PATCH', '/v1/me', { handle, country, isPrivate });

  // No route grants a role.
  await dependencies.db.updateTable('user').set({ role }).where('id', '=', id).execute();
  return { id, handle, email, token };
}

async function uploadAvatar({ sendRequest }: DemoContext, user: DemoUser, index: number): Promise<void> {
  const paint = getCyclicItem(AVATAR_PAINTS, index);
  const content = await renderDetailPhoto(getCyclicItem(DETAIL_NAMES, index), paint);
  await sendRequest(user, 'PUT', '/v1/me/avatar', content);
}

export async function seedAccounts(context: DemoContext): Promise<void> {
  for (const [index, account] of DEMO_ACCOUNTS.entries()) {
    context.clock.setTime(calculatePastTime(context, ACCOUNT_AGE_DAYS - index, 0.5));
    context.users.set(account.handle, await signUp(context, account));
  }
  await Promise.all([...context.users.values()].map((user, index) => uploadAvatar(context, user, index)));
}
