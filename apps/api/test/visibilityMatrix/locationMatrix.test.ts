// A hidden location must have no effect on any response to another user, so moving the spot must change none.
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { HOME_LOCATION, putZone, setPinDelay } from '../locationPrivacyRequests';
import { createRouteRecorder } from '../registeredRoutes';
import { startTestApi } from '../startTestApi';
import type { FeatureProbes } from './probe';
import { createPublicWorld, type World } from './world';

const OTHER_LOCATION_IN_ZONE = { lat: 52.0951, lng: 5.1162, localityName: 'Pijlsweerd' };
const LOCATION_ABROAD = { lat: 50.3356, lng: 6.9475, localityName: 'Nürburg' };
/** Finds the town, the exact point and the rounded point of `HOME_LOCATION`, but not the seconds of a time. */
const HOME_LOCATION_PATTERN = /Utrecht|\b(52\.09[12]|5\.121)\d*(?![\dZ])/;
const LOCATION_FILTER_URLS = [
  '/v1/maps/discover?bbox=5.12,52.09,5.125,52.093',
  '/v1/maps/discover?countryCode=NL',
  '/v1/maps/discover/spots?lat=52.092&lng=5.121',
  '/v1/search?countryCode=NL',
  '/v1/search?query=utrecht',
];
/** The archive holds file times. It has only the viewer's own rows, and no report snapshot. */
const EXPORT_URL = '/v1/me/export';

const features: FeatureProbes[] = Object.values(
  import.meta.glob('./probes/*.ts', { eager: true, import: 'featureProbes' }),
);
const { routes, configureServer } = createRouteRecorder();
let world: World;
let viewers;

beforeAll(async () => {
  world = await createPublicWorld(await startTestApi(inject('templateUrl'), { configureServer }));
  for (const feature of features) await feature.prepareWorld?.(world);
  const { api, subjects } = world;
  const { follower, stranger } = world.viewers;
  await api.followUser({ follower, followee: subjects[0].owner });
  await api.fetchJson(follower, `/v1/spots/${subjects[0].spot.id}/save`, { method: 'PUT' });
  viewers = { follower, stranger, moderator: await api.createUser({ role: 'moderator' }), anonymous: null };
});

afterAll(() => world.api.close());

function moveSpot(location) {
  const [{ owner, spot }] = world.subjects;
  return world.api.fetchJson(owner, `/v1/spots/${spot.id}`, { method: 'PATCH', payload: location });
}

/** Puts the spot at `HOME_LOCATION` for all to see, and reports it. */
async function resetSpot() {
  const [{ owner, spot }] = world.subjects;
  await world.api.db.deleteFrom('privacyZone').where('userId', '=', owner.id).execute();
  await setPinDelay(world.api, owner, false);
  await moveSpot(HOME_LOCATION);
  const payload = { targetType: 'spot', targetId: spot.id, reason: 'spam' };
  await world.api.fetchJson(await world.api.createUser(), '/v1/reports', { method: 'POST', payload });
}

/** Lists the URL of each probe, each GET route that needs no other id than the subject's, and each location filter. */
function listUrls() {
  const [subject] = world.subjects;
  const probeUrls = features.flatMap(({ probes }) => probes.flatMap((probe) => probe.buildUrl?.(subject, world) ?? []));
  const routeUrls = routes
    .filter(({ method, url }) => method === 'GET' && url !== EXPORT_URL)
    .map(({ url }) => url.replace(':spotId', subject.spot.id).replace(':userId', subject.owner.id))
    .filter((url) => !/[:*]/.test(url));
  return [...new Set([...probeUrls, ...routeUrls, ...LOCATION_FILTER_URLS])];
}

async function fetchAllResponses(): Promise<Record<string, string>> {
  const responses = {};
  for (const [viewerName, viewer] of Object.entries(viewers)) {
    for (const url of listUrls()) {
      responses[`${viewerName} ${url}`] = (await world.api.sendRequest(viewer, { url })).body;
    }
  }
  return responses;
}

function listRevealingRequests(responses: Record<string, string>) {
  return Object.keys(responses).filter((request) => HOME_LOCATION_PATTERN.test(responses[request]));
}

test('a location that is not hidden is found in the responses', async () => {
  await resetSpot();
  const [{ spot }] = world.subjects;

  expect(listRevealingRequests(await fetchAllResponses())).toEqual(
    expect.arrayContaining([
      `anonymous /spots/${spot.id}`,
      `stranger /v1/spots/${spot.id}`,
      `stranger ${LOCATION_FILTER_URLS[0]}`,
      'stranger /v1/discover',
      'follower /v1/feed',
      'moderator /v1/moderation/reports',
    ]),
  );
});

describe.each([
  ['a privacy zone', (owner) => putZone(world.api, owner), OTHER_LOCATION_IN_ZONE],
  ['a delay', (owner) => setPinDelay(world.api, owner, true), LOCATION_ABROAD],
])('a location that was public before %s', (_name, hideLocation, otherLocation) => {
  let responses: Record<string, string>;

  beforeAll(async () => {
    await resetSpot();
    await hideLocation(world.subjects[0].owner);
    responses = await fetchAllResponses();
  });

  test('is in no response', () => {
    expect(listRevealingRequests(responses)).toEqual([]);
  });

  test('has no effect on any list, filter or count', async () => {
    await moveSpot(otherLocation);

    expect(await fetchAllResponses()).toEqual(responses);
  });
});
