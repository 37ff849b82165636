import { afterAll, beforeAll, expect, inject, test } from 'vitest';
import { ANONYMOUS_VIEWER_ID, selectVisibleSpots } from '../../src/services/visibility';
import { createRouteRecorder } from '../registeredRoutes';
import { startTestApi } from '../startTestApi';
import { FEATURED_AUDIENCE, LISTED_AUDIENCE, VIEWABLE_AUDIENCE, VIEWER_NAMES, type ViewerName } from './audiences';
import type { FeatureProbes, Probe } from './probe';
import { applyStatesAndRelations, createPublicWorld, type Subject, type World } from './world';

const features: FeatureProbes[] = Object.values(
  import.meta.glob('./probes/*.ts', { eager: true, import: 'featureProbes' }),
);
const probes = features.flatMap((feature) => feature.probes);
const { routes, configureServer } = createRouteRecorder();
let world: World;

beforeAll(async () => {
  world = await createPublicWorld(await startTestApi(inject('templateUrl'), { configureServer }));
  for (const feature of features) await feature.prepareWorld?.(world);
  await applyStatesAndRelations(world);
});

afterAll(() => world.api.close());

function getViewer(viewerName: ViewerName, subject: Subject) {
  if (viewerName === 'anonymous') return null;
  return viewerName === 'owner' ? subject.owner : world.viewers[viewerName];
}

function getExpectedOutcome({ access = 'member', audience }: Probe, { state }: Subject, viewerName: ViewerName) {
  if (access === 'public') return audience[state].includes('anonymous') ? 'revealed' : 'concealed';
  if (viewerName === 'owner' && state === 'deletedOwner') return 'status 401';
  if (access === 'member' && viewerName === 'anonymous') return 'status 401';
  if (access === 'member' && viewerName === 'owner' && state === 'suspendedOwner') return 'status 403';
  return audience[state].includes(viewerName) ? 'revealed' : 'concealed';
}

async function fetchOutcome(probe: Probe, subject: Subject, viewerName: ViewerName) {
  const defaultUrl = probe.route.replace(':spotId', subject.spot.id).replace(':userId', subject.owner.id);
  const url = probe.buildUrl?.(subject, world) ?? defaultUrl;
  const response = await world.api.sendRequest(getViewer(viewerName, subject), { url });
  if (response.statusCode === 404) return 'concealed';
  if (response.statusCode !== 200) return `status ${response.statusCode}`;
  const isRevealed = probe.isRevealed?.(response, subject, world) ?? response.body.includes(subject.spot.id);
  return isRevealed ? 'revealed' : 'concealed';
}

/** Resolves to the value of `getCell` for each state and viewer. */
async function buildMatrix(getCell: (subject: Subject, viewerName: ViewerName) => unknown) {
  const matrix = {};
  for (const subject of world.subjects) {
    for (const viewerName of VIEWER_NAMES) {
      matrix[`${subject.state} for ${viewerName}`] = await getCell(subject, viewerName);
    }
  }
  return matrix;
}

test.each(probes.map((probe) => [probe.route, probe.aspect ?? 'the spot', probe] as const))(
  'GET %s reveals %s to its audience only',
  async (_route, _aspect, probe) => {
    const matrix = await buildMatrix((subject, viewerName) => fetchOutcome(probe, subject, viewerName));

    expect(matrix).toEqual(await buildMatrix((subject, viewerName) => getExpectedOutcome(probe, subject, viewerName)));
  },
);

test.each([
  ['viewable', { ...VIEWABLE_AUDIENCE, deletedOwner: ['owner'] }],
  ['listed', LISTED_AUDIENCE],
  ['featured', FEATURED_AUDIENCE],
] as const)('the %s scope matches its audience', async (scope, audience) => {
  const matrix = await buildMatrix(async (subject, viewerName) => {
    const viewerId = getViewer(viewerName, subject)?.id ?? ANONYMOUS_VIEWER_ID;
    const spots = await selectVisibleSpots(world.api.db, viewerId, scope).select('spot.id').execute();
    return spots.some(({ id }) => id === subject.spot.id);
  });

  expect(matrix).toEqual(await buildMatrix(({ state }, viewerName) => audience[state].includes(viewerName)));
});

test('every GET route has a probe or a stated exemption', () => {
  const exemptRoutes = features.flatMap((feature) => Object.keys(feature.exemptRoutes ?? {}));
  const coveredRoutes = new Set([...probes.map((probe) => probe.route), ...exemptRoutes]);

  const readRoutes = routes.filter(({ method }) => method === 'GET').map(({ url }) => url);

  expect([...coveredRoutes].sort()).toEqual(readRoutes.sort());
});
