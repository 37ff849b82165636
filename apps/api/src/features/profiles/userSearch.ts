import { foldText } from '@carspotting/domain/text';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/database';
import { PAGE_SIZE } from '../../http/pagination';
import { buildListedUser, selectListedUsers, type ListedUser } from '../../services/users/listedUsers';
import type { Viewer } from '../../services/viewer';

/** A shorter term has no trigram to look up. */
const MIN_FUZZY_TERM_LENGTH = 3;

/** Keeps only what a handle can hold: `@Apex Hunter` becomes `apex_hunter`. */
function normalizeTerm(query: string): string {
  return foldText(query)
    .replace(/[^a-z0-9_\s.-]/g, '')
    .trim()
    .replace(/[\s.-]+/g, '_');
}

/** Returns the best matches: handles that start with the term, then those that contain or resemble it. */
export async function searchUsers(db: Database, { viewerId, publicUrl }: Viewer, query: string): Promise<ListedUser[]> {
  const term = normalizeTerm(query);
  if (term === '') return [];

  const escapedTerm = term.replaceAll('_', '\\_');
  const isPrefixMatch = sql<SqlBool>`handle like ${`${escapedTerm}%`}`;
  const isFuzzyMatch = sql<SqlBool>`(handle like ${`%${escapedTerm}%`} or handle % ${term} or ${term} <% handle)`;
  const rows = await selectListedUsers(db, viewerId)
    .where(term.length < MIN_FUZZY_TERM_LENGTH ? isPrefixMatch : isFuzzyMatch)
    .orderBy(sql`handle = ${term}`, 'desc')
    .orderBy(isPrefixMatch, 'desc')
    .orderBy(sql`similarity(handle, ${term})`, 'desc')
    .orderBy('user.handle')
    .limit(sql.lit(PAGE_SIZE))
    .execute();
  return rows.map((row) => buildListedUser(publicUrl, row));
}
