import { screen, within } from '@testing-library/react-native';
import type { TestApi, TestUser } from './createTestApi';
import { COPY_NUMBERED_SPOTS_SQL } from '../../api/test/numberedSpots';

export const AMSTERDAM = { lat: 52.37, lng: 4.89, locationSource: 'manual', localityName: 'Amsterdam' };

/** Creates the Porsches `Result 1` (the newest) to `Result <spotCount>`. */
export async function createNumberedSpots(api: TestApi, owner: TestUser, spotCount: number, fields = {}) {
  const spot = await api.createSpot(owner, { modelName: 'Result 1', ...fields });
  await api.queryRows(COPY_NUMBERED_SPOTS_SQL, [spot.id, spotCount]);
}

export function queryMapPanel() {
  return within(screen.getByTestId('mapPanel')) as typeof screen;
}
