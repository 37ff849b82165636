import type { Spot } from '../../src/services/spots/spotSchemas';
import type { TestApi } from '../startTestApi';
import { MIDWEEK_NOON } from '../testTimes';
import type { TestUser } from '../userFactories';
import { SPOT_STATES, type SpotState } from './audiences';

/** One spot in one state, with an owner who has no other. */
export interface Subject {
  state: SpotState;
  owner: TestUser;
  /** As its owner received it. */
  spot: Spot;
}

export interface World {
  api: TestApi;
  subjects: Subject[];
  /** Each has the same relation to every subject's owner. */
  viewers: Record<'follower' | 'pending' | 'stranger' | 'blocker' | 'blocked', TestUser>;
  /** Visible to everyone, and never a viewer. */
  bystander: TestUser;
}

const PAST_TIME = new Date('2020-01-01');

const STATE_CHANGES: Record<SpotState, { modelName: string; spot?: object; owner?: object }> = {
  public: { modelName: '911' },
  followersOnly: { modelName: 'Cayenne', spot: { visibility: 'followers' } },
  hidden: { modelName: 'Macan', spot: { hidden: true } },
  removed: { modelName: 'Panamera', spot: { removedAt: PAST_TIME } },
  privateAccount: { modelName: 'Taycan', owner: { isPrivate: true } },
  suspendedOwner: { modelName: '944', owner: { suspendedAt: PAST_TIME } },
  deletedOwner: { modelName: '928', owner: { deletedAt: PAST_TIME } },
};

/** Each subject is a Porsche of its own catalog model, with 3 photos, at its own point in the Netherlands. */
export async function createPublicWorld(api: TestApi): Promise<World> {
  api.clock.setTime(MIDWEEK_NOON);
  const subjects: Subject[] = [];
  for (const [index, state] of SPOT_STATES.entries()) {
    const owner = await api.createUser({ handle: `owner_${index}`, country: 'NL' });
    const { modelName } = STATE_CHANGES[state];
    const location = { lat: 52.1 + index / 100, lng: 5.1, locationSource: 'manual' };
    subjects.push({ state, owner, spot: await api.createSpot(owner, { modelName, photoCount: 3, ...location }) });
  }
  const viewers = {} as World['viewers'];
  for (const name of ['follower', 'pending', 'stranger', 'blocker', 'blocked'] as const) {
    viewers[name] = await api.createUser({ handle: name, country: 'NL' });
  }
  return { api, subjects, viewers, bystander: await api.createUser({ handle: 'bystander' }) };
}

/** Writes rows directly, so that each read route must hide a subject without help from a write route's clean-up. */
export async function applyStatesAndRelations({ api, subjects, viewers }: World): Promise<void> {
  for (const { state, owner, spot } of subjects) {
    for (const follower of [viewers.follower, viewers.blocker, viewers.blocked]) {
      await api.followUser({ follower, followee: owner });
    }
    await api.followUser({ follower: viewers.pending, followee: owner, status: 'pending' });
    await api.blockUser({ blocker: viewers.blocker, blocked: owner });
    await api.blockUser({ blocker: owner, blocked: viewers.blocked });

    const changes = STATE_CHANGES[state];
    if (changes.spot) await api.db.updateTable('spot').set(changes.spot).where('id', '=', spot.id).execute();
    if (changes.owner) await api.updateUser(owner, changes.owner);
  }
}
