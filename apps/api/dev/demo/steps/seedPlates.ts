import type { Spot } from '../../../src/services/spots/spotSchemas';
import { getDemoUser, type DemoContext } from '../demoContext';

const PLATE_COVER_HANDLE = 'night_shift';

async function editSpot(context: DemoContext, spot: Spot, changes: object): Promise<void> {
  const owner = getDemoUser(context, spot.ownerHandle);
  const editedSpot = await context.sendRequest<Spot>(owner, 'PATCH', `/v1/spots/${spot.id}`, changes);
  context.spots[context.spots.indexOf(spot)] = editedSpot;
}

/** Turns on the plate cover setting for one account, and covers the bumper of its first car. */
export async function seedPlates(context: DemoContext): Promise<void> {
  await context.sendRequest(getDemoUser(context, PLATE_COVER_HANDLE), 'PATCH', '/v1/me', { isPlateCoverEnabled: true });
  const spot = context.spots.find(({ ownerHandle }) => ownerHandle === PLATE_COVER_HANDLE);
  const carBox = spot?.photos[0]?.focusBox;
  if (!spot || !carBox) return;

  const mask = { x: carBox.x, y: carBox.y + carBox.h * 0.6, w: carBox.w * 0.08, h: carBox.h * 0.12 };
  const photos = spot.photos.map(({ id }, index) => ({ id, plateMasks: index === 0 ? [mask] : [] }));
  await editSpot(context, spot, { photos });
}
