import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/database';
import type { ApiDependencies } from '../../dependencies';
import { buildAvatarFileKey, buildOriginalKey } from '../../services/photos/mediaKeys';
import { EXPORTED_TABLES, type TableExport } from './exportedTables';

export interface ExportFile {
  path: string;
  isCompressible: boolean;
  readContent(): Promise<Buffer>;
}

function buildRowFilter({ userColumns = [], spotColumn }: TableExport, userId: string): RawBuilder<unknown> {
  if (spotColumn) return sql`${sql.ref(spotColumn)} in (select id from spot where "ownerId" = ${userId})`;
  const comparisons = userColumns.map((column) => sql`${sql.ref(column)} = ${userId}`);
  return sql.join(comparisons, sql` or `);
}

async function readTableJson(db: Database, tableName: string, table: TableExport, userId: string): Promise<Buffer> {
  const { rows } = await sql<object>`
    select * from ${sql.table(tableName)} where ${buildRowFilter(table, userId)}
  `.execute(db);
  const exportedRows = rows.map((row) =>
    Object.fromEntries(Object.entries(row).filter(([column]) => !table.omittedColumns?.includes(column))),
  );
  return Buffer.from(JSON.stringify(exportedRows, null, 2));
}

/** Lists the avatar, the published originals and the uploads that await publication. */
async function listImages(db: Database, userId: string): Promise<{ path: string; key: string }[]> {
  const photos = await db
    .selectFrom('photo')
    .innerJoin('spot', 'spot.id', 'photo.spotId')
    .select(['photo.spotId', 'photo.id as photoId'])
    .where('spot.ownerId', '=', userId)
    .union(db.selectFrom('upload').select(['spotId', 'photoId']).where('ownerId', '=', userId))
    .execute();
  const images = photos.map(({ spotId, photoId }) => ({
    path: `photos/${spotId}/${photoId}.jpg`,
    key: buildOriginalKey(spotId, photoId),
  }));

  const user = await db.selectFrom('user').select('avatarKey').where('id', '=', userId).executeTakeFirst();
  if (user?.avatarKey) images.push({ path: 'avatar.jpg', key: buildAvatarFileKey(userId, user.avatarKey) });
  return images;
}

/** Lists the files of the export of `userId` without reading their content. */
export async function listExportFiles({ db, mediaStore }: ApiDependencies, userId: string): Promise<ExportFile[]> {
  const tableFiles = Object.entries(EXPORTED_TABLES).map(([tableName, table]) => ({
    path: `data/${tableName}.json`,
    isCompressible: true,
    readContent: () => readTableJson(db, tableName, table, userId),
  }));
  const imageFiles = (await listImages(db, userId)).map(({ path, key }) => ({
    path,
    isCompressible: false,
    // An image that is deleted during the download already has its entry, which stays empty.
    readContent: async () => (await mediaStore.readFile(key)) ?? Buffer.alloc(0),
  }));
  return [...tableFiles, ...imageFiles];
}
