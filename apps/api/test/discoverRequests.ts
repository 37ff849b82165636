import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { TestApi } from './startTestApi';
import type { TestUser } from './userFactories';

type Target = { id: string };

export function listIds(items: Target[]): string[] {
  return items.map(({ id }) => id);
}

/** Resolves to undefined when Discover omits the section. */
export async function fetchSection(api: TestApi, user: TestUser, sectionType: string) {
  const { sections } = await api.fetchJson(user, '/v1/discover');
  return sections.find(({ type }) => type === sectionType);
}

export async function searchSpotIds(api: TestApi, user: TestUser, parameters = {}): Promise<string[]> {
  return listIds((await api.fetchJson(user, `/v1/search?${new URLSearchParams(parameters)}`)).items);
}

export function voteInPoll(api: TestApi, user: TestUser, pollId: string, choice: string) {
  return api.sendRequest(user, { method: 'PUT', url: `/v1/polls/${pollId}/vote`, payload: { choice } });
}

export function voteForCarOfDay(api: TestApi, user: TestUser, spot: Target) {
  return api.sendRequest(user, { method: 'PUT', url: '/v1/car-of-day/vote', payload: { spotId: spot.id } });
}

/** Copies the rows of `spot` `copyCount` times, without files or HP. Resolves to the ids of the copies. */
export async function copySpot(api: TestApi, spot: Target, copyCount: number): Promise<string[]> {
  const ids = Array.from({ length: copyCount }, () => randomUUID());
  await sql`
    insert into spot
    select copy.* from spot, unnest(${ids}::uuid[]) as copy_id,
      jsonb_populate_record(spot, jsonb_build_object('id', copy_id, 'likeCount', 0)) as copy
    where spot.id = ${spot.id}
  `.execute(api.db);
  await sql`
    insert into photo
    select copy.* from photo, unnest(${ids}::uuid[]) as copy_id,
      jsonb_populate_record(photo, jsonb_build_object('spotId', copy_id)) as copy
    where photo."spotId" = ${spot.id}
  `.execute(api.db);
  return ids;
}
