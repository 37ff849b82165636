import { listTrims } from '@carspotting/domain/catalog/typeAhead';
import type { CorrectionField } from '@carspotting/domain/corrections';
import type { Spot } from '../../../src/services/spots/spotSchemas';
import { MAIN_DEMO_ACCOUNT } from '../demoAccounts';
import { calculatePastTime, getCyclicItem, getDemoUser, type DemoContext } from '../demoContext';

const MAIN_HANDLE = MAIN_DEMO_ACCOUNT.handle;
const MODERATOR_HANDLE = 'race_control';
const COMMUNITY_HANDLES = ['flat_six_femke', 'rosso_giulia', 'autobahn_anna', 'alpine_luca', 'eau_rouge'];
const CLEARED_MODEL_COUNT = 3;

const REASONS = {
  modelName: 'The roofline and the lights give it away.',
  trim: 'Look at the badge and the wheels.',
  year: 'Those headlights came with the facelift.',
  powerCombustionKw: 'That’s the factory figure for this version.',
} satisfies Partial<Record<CorrectionField, string>>;

interface CorrectionPlan {
  field: keyof typeof REASONS;
  daysAgo: number;
  votes: boolean[];
  mainAccountRole?: 'proposer' | 'owner';
  decision?: 'approve' | 'reject';
}

/** Oldest first. */
const PLANS: CorrectionPlan[] = [
  { field: 'year', daysAgo: 5, votes: [true, true, false], mainAccountRole: 'proposer', decision: 'reject' },
  { field: 'trim', daysAgo: 4, votes: [true, true, true], mainAccountRole: 'proposer', decision: 'approve' },
  { field: 'trim', daysAgo: 3, votes: [true, true, false, true] },
  { field: 'modelName', daysAgo: 3, votes: [true, true, true] },
  { field: 'year', daysAgo: 2, votes: [true], mainAccountRole: 'owner' },
  { field: 'powerCombustionKw', daysAgo: 2, votes: [true, false] },
  { field: 'year', daysAgo: 1, votes: [true], mainAccountRole: 'proposer' },
  { field: 'trim', daysAgo: 1, votes: [true, true] },
];

/** Returns what an owner could enter by mistake. */
function buildWrongValue(spot: Spot, field: CorrectionPlan['field']): string | number | null {
  if (field === 'year' && spot.year !== null) return spot.year - 2;
  if (field === 'powerCombustionKw' && spot.powerCombustionKw !== null) return Math.round(spot.powerCombustionKw * 0.9);
  if (field !== 'trim') return null;
  return listTrims(spot.brandId, spot.modelName ?? '').find(({ name }) => name !== spot.trim)?.name ?? null;
}

/** The owner enters a wrong value, and the correction proposes the right one. */
async function seedCorrection(context: DemoContext, spot: Spot, plan: CorrectionPlan): Promise<void> {
  const { field, daysAgo, votes, mainAccountRole, decision } = plan;
  const { sendRequest } = context;
  const otherHandles = COMMUNITY_HANDLES.filter((handle) => handle !== spot.ownerHandle);
  const proposerHandle = mainAccountRole === 'proposer' ? MAIN_HANDLE : getCyclicItem(otherHandles, daysAgo);
  const voterHandles = COMMUNITY_HANDLES.filter((handle) => handle !== proposerHandle);

  context.clock.setTime(calculatePastTime(context, daysAgo, votes.length / 10));
  const owner = getDemoUser(context, spot.ownerHandle);
  await sendRequest(owner, 'PATCH', `/v1/spots/${spot.id}`, { [field]: buildWrongValue(spot, field) });
  const proposal = { field, newValue: spot[field], reason: REASONS[field] };
  const proposer = getDemoUser(context, proposerHandle);
  const { id } = await sendRequest<{ id: string }>(proposer, 'POST', `/v1/spots/${spot.id}/corrections`, proposal);

  for (const [index, value] of votes.entries()) {
    const voter = getDemoUser(context, getCyclicItem(voterHandles, index));
    await sendRequest(voter, 'PUT', `/v1/corrections/${id}/vote`, { value });
  }
  if (decision) {
    await sendRequest(getDemoUser(context, MODERATOR_HANDLE), 'POST', `/v1/moderation/corrections/${id}/${decision}`);
  }
}

/** The oldest and the newest car of a model can be a pair in Then & Now, so they keep their model. */
function canClearModel({ spots }: DemoContext, { id, modelName, year }: Spot): boolean {
  const otherYears = spots.flatMap((other) => (other.id !== id && other.modelName === modelName && other.year) || []);
  return otherYears.length === 0 || (year !== null && year > Math.min(...otherYears) && year < Math.max(...otherYears));
}

/** Adds corrections in every stage to the oldest public spots, and clears some models for "Needs a model". */
export async function seedCorrections(context: DemoContext): Promise<void> {
  let spots = context.spots.filter(({ isPublic, modelName }) => isPublic && modelName !== null);
  for (const plan of PLANS) {
    const isOnMainSpot = plan.mainAccountRole === 'owner';
    const candidates = plan.field === 'modelName' ? spots.filter((item) => canClearModel(context, item)) : spots;
    const spot = candidates.find(
      (item) => item[plan.field] !== null && (item.ownerHandle === MAIN_HANDLE) === isOnMainSpot,
    );
    if (!spot) continue;
    spots = spots.filter((item) => item !== spot);
    await seedCorrection(context, spot, plan);
  }

  const otherSpots = spots.filter((spot) => spot.ownerHandle !== MAIN_HANDLE && canClearModel(context, spot));
  for (const { id, ownerHandle } of otherSpots.slice(0, CLEARED_MODEL_COUNT)) {
    await context.sendRequest(getDemoUser(context, ownerHandle), 'PATCH', `/v1/spots/${id}`, {
      modelName: null,
      trim: null,
    });
  }
}
