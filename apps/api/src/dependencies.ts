import type { FastifyRequest } from 'fastify';
import type { Logger } from 'pino';
import type { AppleIdentityProvider } from './adapters/appleIdentityProvider';
import type { CarDetector } from './adapters/carDetector';
import type { Clock } from './adapters/clock';
import type { Mailer } from './adapters/mailer';
import type { MediaStore } from './adapters/mediaStore';
import type { PushSender } from './adapters/pushSender';
import type { VehicleRegistry } from './adapters/vehicleRegistry';
import type { Database } from './database/database';

export interface ApiSettings {
  sessionSecret: string;
  /** Returns the origin, without a trailing slash, of the URLs in the response to `request`. */
  resolvePublicUrl: (request: FastifyRequest) => string;
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  /** IANA time zone whose calendar days the community shares. */
  timeZone: string;
  /** The address at which users reach the operator. */
  contactEmail: string | null;
  mapStyleUrls: { dark: string; light: string };
  /** The apps that may open this host's links. Null for a platform that is not configured. */
  appLinks: {
    ios: { appId: string } | null;
    android: { packageName: string; certificateFingerprints: string[] } | null;
  };
}

/** Everything that an entry point passes to the server and the job runner. */
export interface ApiDependencies {
  settings: ApiSettings;
  db: Database;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  mediaStore: MediaStore;
  pushSender: PushSender;
  carDetector: CarDetector;
  vehicleRegistry: VehicleRegistry;
  /** Null when the Apple keys are not configured. */
  appleIdentityProvider: AppleIdentityProvider | null;
}
