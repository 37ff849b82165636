import { RARITY_TIERS, type Rarity } from '@carspotting/domain/rarityTiers';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { getCalendarDay } from '../../services/calendarDays';
import { buildPollColumns } from '../../services/polls/pollCreation';
import { ANONYMOUS_VIEWER_ID, selectVisibleSpots } from '../../services/visibility';

/** More than one user can publish in a day. */
const CANDIDATE_COUNT = 400;

interface Candidate {
  id: string;
  ownerId: string;
  modelId: string | null;
  rarity: Rarity;
  pollCount: number;
}

type CandidatePair = [Candidate, Candidate];

function listCandidates(db: Database): Promise<Candidate[]> {
  return selectVisibleSpots(db, ANONYMOUS_VIEWER_ID, 'featured')
    .select(['spot.id', 'spot.ownerId', 'spot.modelId', 'spot.rarity'])
    .select(sql<number>`(select count(*) from poll where spot.id in ("spotAId", "spotBId"))`.as('pollCount'))
    .orderBy('spot.createdAt', 'desc')
    .limit(CANDIDATE_COUNT)
    .execute();
}

/** Lower is better, and an earlier element outweighs all later ones. */
function calculatePenalties([first, second]: CandidatePair): number[] {
  const firstTier = RARITY_TIERS.indexOf(first.rarity);
  const secondTier = RARITY_TIERS.indexOf(second.rarity);
  const tierDistance = Math.abs(firstTier - secondTier);
  return [
    Math.max(tierDistance, 1),
    first.pollCount + second.pollCount,
    Number(first.modelId === second.modelId),
    tierDistance,
    -(firstTier + secondTier),
  ];
}

function comparePairs(first: CandidatePair, second: CandidatePair): number {
  const secondPenalties = calculatePenalties(second);
  const differences = calculatePenalties(first).map((penalty, index) => penalty - (secondPenalties[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** Prefers similar rarity, then spots that were in few polls, different models, and rarer cars. */
function choosePair(candidates: Candidate[]): CandidatePair | undefined {
  let bestPair: CandidatePair | undefined;
  for (const [index, first] of candidates.entries()) {
    for (const second of candidates.slice(index + 1)) {
      if (first.ownerId === second.ownerId) continue;
      if (!bestPair || comparePairs([first, second], bestPair) < 0) bestPair = [first, second];
    }
  }
  return bestPair;
}

/** Opens today's poll, unless it exists or no two users have a public spot. */
export async function openDailyPoll(dependencies: ApiDependencies): Promise<void> {
  const { db, clock } = dependencies;
  const dailyDate = getCalendarDay(dependencies).date;
  if (await db.selectFrom('poll').select('id').where('dailyDate', '=', dailyDate).executeTakeFirst()) return;

  const pair = choosePair(await listCandidates(db));
  if (!pair) return;
  await db
    .insertInto('poll')
    .values({ ...buildPollColumns({ spotAId: pair[0].id, spotBId: pair[1].id }, clock.getCurrentTime()), dailyDate })
    .onConflict((conflict) => conflict.column('dailyDate').doNothing())
    .execute();
}
