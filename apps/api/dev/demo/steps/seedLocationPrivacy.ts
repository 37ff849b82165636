import { randomUUID } from 'node:crypto';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { getDemoUser, type DemoContext } from '../demoContext';

/** The first one contains the main account's spots in Utrecht. */
const ZONES = [
  { name: 'Home', lat: 52.0932, lng: 5.1178, radiusMeters: 1000 },
  { name: 'School', lat: 52.0851, lng: 5.1512, radiusMeters: 500 },
];
const PIN_DELAY_HANDLE = 'night_shift';

export async function seedLocationPrivacy(context: DemoContext): Promise<void> {
  const mainUser = getDemoUser(context, MAIN_DEMO_ACCOUNT.handle);
  for (const [index, zone] of ZONES.entries()) {
    context.clock.setTime(new Date(context.now.getTime() - ZONES.length + index));
    await context.sendRequest(mainUser, 'PUT', `/v1/me/privacy-zones/${randomUUID()}`, zone);
  }
  const delayedUser = getDemoUser(context, PIN_DELAY_HANDLE);
  await context.sendRequest(delayedUser, 'PATCH', '/v1/me/location-privacy', { isPinDelayEnabled: true });
}
