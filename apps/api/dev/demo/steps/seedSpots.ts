import { randomUUID } from 'node:crypto';
import path from 'node:path';
import pLimit from 'p-limit';
import type { Spot } from '../../../src/services/spots/spotSchemas';
import { listArtCars } from '../artCars';
import type { DemoCar } from '../demoCar';
import { getDemoUser, type DemoContext } from '../demoContext';
import { listDirectoryCars } from '../directoryCars';
import { planSpots, type SpotPlan } from '../spotPlans';

const MAX_SIMULTANEOUS_UPLOADS = 4;

async function listDemoCars(): Promise<DemoCar[]> {
  const { DEMO_PHOTO_DIRECTORY: directory, INIT_CWD: invocationDirectory = '' } = process.env;
  // npm runs a workspace's script in that workspace, and names the directory of the command in INIT_CWD.
  return directory ? listDirectoryCars(path.resolve(invocationDirectory, directory)) : listArtCars();
}

/** Uploads the photos of `plan` and resolves to the body of `POST /v1/spots`. */
async function uploadSpotPhotos(context: DemoContext, plan: SpotPlan): Promise<object> {
  const { car, hasCloseUps, hasLocation, visibility, story } = plan;
  const { backdropName, ...location } = plan.location;
  const owner = getDemoUser(context, plan.ownerHandle);
  const spotId = randomUUID();

  const photos = [];
  for (const { content, ...edits } of await car.loadPhotos({ backdropName, hasCloseUps })) {
    const photoId = randomUUID();
    const upload = await context.sendRequest<{ uploadUrl: string }>(owner, 'POST', '/v1/uploads', { spotId, photoId });
    await context.sendRequest(null, 'PUT', upload.uploadUrl, content);
    photos.push({ id: photoId, ...edits });
  }
  const locationFields = hasLocation ? { ...location, locationSource: 'photo' } : {};
  return { id: spotId, photos, visibility, ...car.fields, ...story, ...locationFields };
}

export async function seedSpots(context: DemoContext): Promise<void> {
  const plans = planSpots(context, await listDemoCars());
  const uploadedSpots = await pLimit(MAX_SIMULTANEOUS_UPLOADS).map(plans, async (plan) => ({
    plan,
    body: await uploadSpotPhotos(context, plan),
  }));

  // One at a time and oldest first, because the clock is shared and first appearances depend on the order.
  for (const { plan, body } of uploadedSpots) {
    context.clock.setTime(plan.time);
    context.spots.push(
      await context.sendRequest<Spot>(getDemoUser(context, plan.ownerHandle), 'POST', '/v1/spots', body),
    );
  }
}
