import type { LightMyRequestResponse } from 'fastify';
import type { Audience } from './audiences';
import type { Subject, World } from './world';

/** One kind of data that a GET route can reveal about a subject. */
export interface Probe {
  /** The route's pattern, as it is registered. */
  route: string;
  /** Tells several probes of one route apart. */
  aspect?: string;
  /** The route's access level; the default is `member`. */
  access?: 'member' | 'optional' | 'public';
  audience: Audience;
  /** The default is `route`, with `:spotId` and `:userId` replaced by the ids of the subject's spot and owner. */
  buildUrl?: (subject: Subject, world: World) => string;
  /** Reads a 200 response. The default looks for the id of the subject's spot anywhere in the body. */
  isRevealed?: (response: LightMyRequestResponse, subject: Subject, world: World) => boolean;
}

/** Each file in `probes/` exports one of these as `featureProbes`. */
export interface FeatureProbes {
  /** Adds the feature's rows, while every spot and account is still public and nobody follows or blocks. */
  prepareWorld?: (world: World) => Promise<void>;
  probes: Probe[];
  /** GET routes without a probe, each with the reason why it needs none. */
  exemptRoutes?: Record<string, string>;
}
