import { TZDate } from '@date-fns/tz';
import { addMinutes, startOfDay, subDays } from 'date-fns';
import type { InjectOptions } from 'fastify';
import type { ApiDependencies } from '../../src/dependencies';
import type { ApiServer } from '../../src/http/apiServer';
import type { Spot } from '../../src/services/spots/spotSchemas';
import type { FakeClock } from '../fakes/fakeClock';
import type { FakeMailer } from '../fakes/fakeMailer';

const DAYLIGHT_START_MINUTE = 9 * 60;
const DAYLIGHT_MINUTE_COUNT = 11 * 60;

export interface DemoUser {
  id: string;
  handle: string;
  email: string;
  token: string;
}

/** What the steps of the seed share. */
export interface DemoContext {
  /** Those of the seed's own server. */
  dependencies: ApiDependencies & { mailer: FakeMailer };
  /** The server's clock. A step sets it to the time at which a request takes place. */
  clock: FakeClock;
  /** When the seed started. No demo event is later. */
  now: Date;
  /** By handle. */
  users: Map<string, DemoUser>;
  /** Oldest first, as their owners received them. */
  spots: Spot[];
  /** Calls a route as `user`, or anonymously for null. Resolves to the JSON body, and throws for an error status. */
  sendRequest<Body = undefined>(
    user: Pick<DemoUser, 'token'> | null,
    method: InjectOptions['method'],
    url: string,
    payload?: object,
  ): Promise<Body>;
}

export type DemoStep = (context: DemoContext) => Promise<void>;

export function createRequestSender(server: ApiServer): DemoContext['sendRequest'] {
  return async (user, method, url, payload) => {
    const headers = user ? { authorization: `Bearer ${user.token}` } : {};
    const response = await server.inject({ method, url, headers, payload });
    if (response.statusCode >= 300) {
      throw new Error(`Demo request ${method} ${url} answered ${response.statusCode}: ${response.body}`);
    }
    return response.body === '' ? undefined : JSON.parse(response.body);
  };
}

export function getDemoUser({ users }: Pick<DemoContext, 'users'>, handle: string): DemoUser {
  const user = users.get(handle);
  if (!user) throw new Error(`No demo user with handle=${handle}`);
  return user;
}

/** Returns `items[index]`, starting again at the first item after the last. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index=${index} of ${items.length} items`);
  return item;
}

/** Returns a time on the community's calendar day `daysAgo`. `dayFraction`, from 0 to 1, orders one day's times. */
export function calculatePastTime({ now, dependencies }: DemoContext, daysAgo: number, dayFraction: number): Date {
  const dayStart = startOfDay(subDays(new TZDate(now, dependencies.settings.timeZone), daysAgo));
  if (daysAgo === 0) return new Date(dayStart.getTime() + (now.getTime() - dayStart.getTime()) * dayFraction);
  return new Date(addMinutes(dayStart, DAYLIGHT_START_MINUTE + DAYLIGHT_MINUTE_COUNT * dayFraction).getTime());
}
