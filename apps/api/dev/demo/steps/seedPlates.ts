import type { Spot } from '../../../src/services/spots/spotSchemas';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { getDemoUser, type DemoContext } from '../demoContext';

/** The fake registry's Porsche 911. */
const PLATE = '12ABC3';
const PLATE_COVER_HANDLE = 'night_shift';

async function editSpot(context: DemoContext, spot: Spot, changes: object): Promise<void> {
  const owner = getDemoUser(context, spot.ownerHandle);
  const editedSpot = await context.sendRequest<Spot>(owner, 'PATCH', `/v1/spots/${spot.id}`, changes);
  context.spots[context.spots.indexOf(spot)] = editedSpot;
}

/** Gives two Porsches of the main account one looked-up plate, so that the later one was seen before. */
async function seedRepeatedPlate(context: DemoContext): Promise<void> {
  const porsches = context.spots.filter(
    ({ ownerHandle, modelName }) => ownerHandle === MAIN_DEMO_ACCOUNT.handle && modelName === '911',
  );
  for (const spot of porsches.slice(0, 2)) {
    const lookupFilledFields = ['brandId', 'modelName', 'year', 'colour'];
    await editSpot(context, spot, { plate: PLATE, lookupFilledFields, likelyEdition: spot.trim });
  }
}

/** Turns on the setting for one account, and covers the bumper of its first car. */
async function seedPlateCover(context: DemoContext): Promise<void> {
  await context.sendRequest(getDemoUser(context, PLATE_COVER_HANDLE), 'PATCH', '/v1/me', { isPlateCoverEnabled: true });
  const spot = context.spots.find(({ ownerHandle }) => ownerHandle === PLATE_COVER_HANDLE);
  const carBox = spot?.photos[0]?.focusBox;
  if (!spot || !carBox) return;

  const mask = { x: carBox.x, y: carBox.y + carBox.h * 0.6, w: carBox.w * 0.08, h: carBox.h * 0.12 };
  const photos = spot.photos.map(({ id }, index) => ({ id, plateMasks: index === 0 ? [mask] : [] }));
  await editSpot(context, spot, { photos });
}

export async function seedPlates(context: DemoContext): Promise<void> {
  await seedRepeatedPlate(context);
  await seedPlateCover(context);
}
