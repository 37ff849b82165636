import { createSocialRequests } from '../../socialRequests';
import { createTestJpeg } from '../../spotFactories';
import {
  ACCOUNT_AUDIENCE,
  ACCOUNT_DETAILS_AUDIENCE,
  EMPTY_AUDIENCE,
  restrictAudience,
  VIEWABLE_AUDIENCE,
} from '../audiences';
import type { FeatureProbes, Probe } from '../probe';

const avatarUrlsByUserId = new Map<string, string>();

const includesOwner: Probe['isRevealed'] = (response, { owner }) => response.body.includes(owner.id);
const includesBystander: Probe['isRevealed'] = (response, _subject, world) =>
  response.body.includes(world.bystander.id);

export const featureProbes: FeatureProbes = {
  async prepareWorld({ api, subjects, viewers, bystander }) {
    const social = createSocialRequests(api);
    const avatarRequest = { method: 'PUT', headers: { 'content-type': 'image/jpeg' }, payload: await createTestJpeg() };
    for (const { owner } of subjects) {
      avatarUrlsByUserId.set(owner.id, (await api.fetchJson(owner, '/v1/me/avatar', avatarRequest)).avatarUrl);
      await social.followUser(owner, bystander);
      await social.followUser(bystander, owner);
      for (const followee of Object.values(viewers))
        await api.followUser({ follower: owner, followee, status: 'pending' });
    }
  },
  probes: [
    { route: '/v1/users/:userId', audience: VIEWABLE_AUDIENCE },
    { route: '/v1/users/:userId', aspect: 'the owner', audience: ACCOUNT_AUDIENCE, isRevealed: includesOwner },
    {
      route: '/v1/users/:userId',
      aspect: 'the details',
      audience: ACCOUNT_DETAILS_AUDIENCE,
      isRevealed: (response) => response.json().details !== null,
    },
    {
      route: '/v1/users/:userId',
      aspect: 'the spot count',
      audience: VIEWABLE_AUDIENCE,
      isRevealed: (response) => response.json().details?.spotCount > 0,
    },
    {
      route: '/v1/avatars/:userId/:avatarKey.jpg',
      aspect: 'the avatar',
      access: 'optional',
      audience: ACCOUNT_AUDIENCE,
      buildUrl: ({ owner }) => avatarUrlsByUserId.get(owner.id),
      isRevealed: () => true,
    },
    {
      route: '/v1/users',
      aspect: 'the owner',
      audience: ACCOUNT_AUDIENCE,
      buildUrl: ({ owner }) => `/v1/users?query=${owner.handle}`,
      isRevealed: includesOwner,
    },
    ...['followers', 'following'].flatMap((listName): Probe[] => [
      {
        route: `/v1/users/:userId/${listName}`,
        aspect: "the owner's list",
        audience: ACCOUNT_DETAILS_AUDIENCE,
        isRevealed: includesBystander,
      },
      {
        route: `/v1/users/:userId/${listName}`,
        aspect: "the owner in another user's list",
        audience: ACCOUNT_AUDIENCE,
        buildUrl: (_subject, { bystander }) => `/v1/users/${bystander.id}/${listName}`,
        isRevealed: includesOwner,
      },
    ]),
    {
      route: '/v1/me/follow-requests',
      aspect: "the owner's request",
      audience: restrictAudience(ACCOUNT_AUDIENCE, ['follower', 'pending', 'stranger']),
      isRevealed: includesOwner,
    },
    {
      route: '/v1/me/blocked',
      aspect: 'the owner',
      audience: {
        public: ['blocker'],
        followersOnly: ['blocker'],
        hidden: ['blocker'],
        removed: ['blocker'],
        privateAccount: ['blocker'],
        suspendedOwner: ['blocker'],
        deletedOwner: [],
      },
      isRevealed: includesOwner,
    },
    { route: '/v1/me/hidden-spots', audience: { ...EMPTY_AUDIENCE, hidden: ['owner'] } },
  ],
};
