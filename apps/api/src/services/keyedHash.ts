import { createHmac } from 'node:crypto';
import type { ApiDependencies } from '../dependencies';

/** Hashes `values` with the session secret, so that a database dump does not reveal them. */
export function calculateKeyedHash({ settings }: ApiDependencies, values: string[]): string {
  return createHmac('sha256', settings.sessionSecret).update(JSON.stringify(values)).digest('base64url');
}
