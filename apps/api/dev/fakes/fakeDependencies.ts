import type { Database } from '../../src/database/database';
import type { ApiDependencies, ApiSettings } from '../../src/dependencies';
import { createLogger } from '../../src/logger';
import { DEFAULT_MAP_STYLE_URLS } from '@carspotting/domain/mapStyles';
import { createFakeAppleIdentityProvider } from './fakeAppleIdentityProvider';
import { createFakeClock } from './fakeClock';
import { createFakeMailer } from './fakeMailer';
import { createFakePushSender } from './fakePushSender';
import { createFakeVehicleRegistry } from './fakeVehicleRegistry';
import { createMemoryMediaStore } from './memoryMediaStore';

/** Builds dependencies that reach nothing but `db`. */
export function createFakeDependencies(db: Database, sessionSecret: string) {
  const settings: ApiSettings = {
    sessionSecret,
    // A phone and a browser reach the same development API under different host names.
    resolvePublicUrl: (request) => `${request.protocol}://${request.host}`,
    trustedProxies: [],
    timeZone: 'Europe/Amsterdam',
    contactEmail: 'support@example.com',
    mapStyleUrls: DEFAULT_MAP_STYLE_URLS,
    appLinks: { ios: null, android: null },
  };
  return {
    settings,
    db,
    logger: createLogger('error'),
    clock: createFakeClock(),
    mailer: createFakeMailer(),
    mediaStore: createMemoryMediaStore(),
    pushSender: createFakePushSender(),
    carDetector: { detectCar: async () => null },
    vehicleRegistry: createFakeVehicleRegistry(),
    appleIdentityProvider: createFakeAppleIdentityProvider(),
  } satisfies ApiDependencies;
}
