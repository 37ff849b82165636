import type pg from 'pg';

/** Each query recomputes a stored value from the rows that it derives from, and selects the rows that differ. */
const VIOLATION_QUERIES = {
  hp: `
    select id, hp from "user" where hp <> (
      select coalesce(sum(
        10 + 5 * (select least(count(*) - 1, 4) from photo where "spotId" = spot.id)
        + 20 * (select count(*) from "firstAppearance" where "spotId" = spot.id)
        + 2 * (select count(*) from "spotLike" where "spotId" = spot.id and "userId" <> spot."ownerId")
      ), 0) from spot where "ownerId" = "user".id
    )`,
  // The fake clock stands still, so all HP is of one week.
  weeklyHp: `select id, hp, "weeklyHp" from "user" where "weeklyHp" <> hp`,
  likeCount: `select id from spot where "likeCount" <> (select count(*) from "spotLike" where "spotId" = spot.id)`,
  photoCount: `select id from spot where "photoCount" <> (select count(*) from photo where "spotId" = spot.id)`,
  ownerState: `
    select spot.id from spot join "user" on "user".id = "ownerId"
    where ("isOwnerPrivate", "ownerSuspendedAt", "ownerDeletedAt") is distinct from ("isPrivate", "suspendedAt", "deletedAt")`,
  voteCounts: `
    select id from correction where ("yesVoteCount", "noVoteCount") <> (
      select count(*) filter (where value), count(*) filter (where not value)
      from "correctionVote" where "correctionId" = correction.id
    )`,
  firstAppearanceOfOtherModel: `
    select "spotId" from "firstAppearance" award join spot on spot.id = award."spotId"
    where spot."modelId" is distinct from award."modelId"`,
  vacantFirstAppearance: `
    select "modelId" from spot join "user" on "user".id = spot."ownerId"
    where "modelId" is not null and not hidden and not "isPrivate"
      and not exists (select from "firstAppearance" where "modelId" = spot."modelId")`,
  cardOfOtherModel: `select card.id from card join spot on spot.id = "spotId" where card."modelKey" <> spot."modelKey"`,
  followBesideBlock: `
    select "followerId" from follow join block
    on ("followerId", "followeeId") in (("blockerId", "blockedId"), ("blockedId", "blockerId"))`,
  requestToPublicAccount: `
    select "followerId" from follow join "user" on id = "followeeId" where status = 'pending' and not "isPrivate"`,
  unerasedAccount: `select id from "user" where "deletedAt" is not null`,
};

export async function listViolations(pool: pg.Pool) {
  const violations = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    violations.push(...(await pool.query(query)).rows.map((row) => ({ invariant, ...row })));
  }
  return violations;
}
