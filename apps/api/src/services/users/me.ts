import { USER_ROLES } from '@carspotting/domain/account';
import { calculateLevel } from '@carspotting/domain/hp';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { timestampSchema } from '../../http/schemas';
import { buildAvatarUrl } from '../photos/photoUrls';
import type { Viewer } from '../viewer';

export const meSchema = z
  .object({
    id: z.string(),
    email: z.string().nullable(),
    handle: z.string().nullable().describe('Null until onboarding is complete.'),
    country: z.string().nullable(),
    avatarUrl: z.string().nullable(),
    isPrivate: z.boolean(),
    isPlateCoverEnabled: z.boolean().describe('Whether the app covers the plates in each new photo.'),
    role: z.enum(USER_ROLES),
    hp: z.int(),
    level: z.int(),
    isSuspended: z.boolean(),
    suspensionReason: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Me' });
export type Me = z.infer<typeof meSchema>;

/** Loads the signed-in viewer's own account. */
export async function getMe(db: Database, { viewerId, publicUrl }: Viewer): Promise<Me> {
  const { avatarKey, suspendedAt, createdAt, ...user } = await db
    .selectFrom('user')
    .select([
      'id',
      'email',
      'handle',
      'country',
      'avatarKey',
      'isPrivate',
      'isPlateCoverEnabled',
      'role',
      'hp',
      'suspendedAt',
      'suspensionReason',
      'createdAt',
    ])
    .where('id', '=', viewerId)
    .executeTakeFirstOrThrow();
  return {
    ...user,
    avatarUrl: buildAvatarUrl(publicUrl, user.id, avatarKey),
    level: calculateLevel(user.hp),
    isSuspended: suspendedAt !== null,
    createdAt: createdAt.toISOString(),
  };
}
