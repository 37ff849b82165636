import type { Coordinates } from '@carspotting/domain/coordinates';

export type PositionResult =
  | { status: 'located'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location services are off, or no fix arrived in time. */
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Asks for the foreground permission when it is undetermined. */
  getCurrentPosition(): Promise<PositionResult>;
  /** Resolves to null when there is no match. Rejects when the system geocoder does not answer. */
  findCoordinates(address: string): Promise<Coordinates | null>;
  /** Resolves to the town at `coordinates`, or to null when the system geocoder has none or does not answer. */
  findLocalityName(coordinates: Coordinates): Promise<string | null>;
}
