import { createPoll } from '../../../src/services/polls/pollCreation';
import { createSocialRequests } from '../../socialRequests';
import { FEATURED_AUDIENCE, LISTED_AUDIENCE, OWNER_AUDIENCE, restrictAudience, type Audience } from '../audiences';
import type { FeatureProbes, Probe } from '../probe';

const pollIdsBySpotId = new Map<string, string>();

const NEW_SPOTS_AUDIENCE = restrictAudience(LISTED_AUDIENCE, ['follower', 'pending', 'stranger']);
const OWN_WORLD_REASON = 'Needs more than one spot for each owner: see discoverMatrix.test.ts';

function buildSectionProbe(sectionType: string, audience: Audience): Probe {
  return {
    route: '/v1/discover',
    aspect: `the spot in ${sectionType}`,
    audience,
    isRevealed(response, { spot }) {
      const sections = response.json().sections.filter(({ type }) => type === sectionType);
      return JSON.stringify(sections).includes(spot.id);
    },
  };
}

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects, bystander }) {
    const opponent = await api.createSpot(await api.createUser(), { brandId: 'ferrari' });
    for (const { spot } of subjects) {
      await createSocialRequests(api).likeSpot(bystander, spot);
      const poll = { spotAId: spot.id, spotBId: opponent.id };
      pollIdsBySpotId.set(spot.id, await createPoll(api.db, poll, api.clock.getCurrentTime()));
    }
  },
  probes: [
    { route: '/v1/search', audience: LISTED_AUDIENCE },
    {
      route: '/v1/search',
      aspect: 'the spot for a misspelled word',
      audience: LISTED_AUDIENCE,
      buildUrl: () => '/v1/search?query=porshe',
    },
    {
      route: '/v1/categories/brands/:brandId',
      aspect: "the spot's model",
      audience: LISTED_AUDIENCE,
      buildUrl: () => '/v1/categories/brands/porsche',
      isRevealed: (response, { spot }) => response.json().models.some(({ modelName }) => modelName === spot.modelName),
    },
    {
      route: '/v1/categories/countries/:countryCode',
      audience: LISTED_AUDIENCE,
      buildUrl: () => '/v1/categories/countries/NL',
    },
    { route: '/v1/maps/garage', audience: OWNER_AUDIENCE },
    { route: '/v1/maps/discover', audience: LISTED_AUDIENCE },
    {
      route: '/v1/maps/discover/spots',
      audience: LISTED_AUDIENCE,
      buildUrl: ({ spot }) => `/v1/maps/discover/spots?lat=${spot.lat}&lng=${spot.lng}`,
    },
    buildSectionProbe('newSpots', NEW_SPOTS_AUDIENCE),
    buildSectionProbe('map', LISTED_AUDIENCE),
    ...['popular', 'carOfDay', 'poll', 'firstAppearances', 'upClose'].map((sectionType) =>
      buildSectionProbe(sectionType, FEATURED_AUDIENCE),
    ),
    { route: '/v1/discover/new-spots', audience: NEW_SPOTS_AUDIENCE },
    { route: '/v1/discover/popular', audience: FEATURED_AUDIENCE },
    { route: '/v1/discover/first-appearances', audience: FEATURED_AUDIENCE },
    { route: '/v1/discover/up-close', audience: FEATURED_AUDIENCE },
    { route: '/v1/car-of-day/ballot', audience: FEATURED_AUDIENCE },
    {
      route: '/v1/polls/:pollId',
      audience: FEATURED_AUDIENCE,
      buildUrl: ({ spot }) => `/v1/polls/${pollIdsBySpotId.get(spot.id)}`,
    },
  ],
  exemptRoutes: {
    '/v1/discover/garages': OWN_WORLD_REASON,
    '/v1/car-of-day/winners': 'A winner is not on the ballot: see discoverMatrix.test.ts',
    '/v1/categories/brands': 'Counts several subjects together: see discoverMatrix.test.ts',
    '/v1/categories/countries': 'Counts several subjects together: see discoverMatrix.test.ts',
  },
};
