import { calculateLevel } from '@carspotting/domain/hp';
import { z } from 'zod';
import { buildAvatarUrl } from '../photos/photoUrls';

export const userSummarySchema = z
  .object({
    id: z.string(),
    handle: z.string(),
    avatarUrl: z.string().nullable(),
    level: z.int().nullable().describe('Null for a private account.'),
  })
  .meta({ id: 'UserSummary' });
export type UserSummary = z.infer<typeof userSummarySchema>;

export interface UserSummaryRow {
  id: string;
  handle: string | null;
  avatarKey: string | null;
  isPrivate: boolean;
  hp: number;
}

export const USER_SUMMARY_COLUMNS = ['user.id', 'user.handle', 'user.avatarKey', 'user.isPrivate', 'user.hp'] as const;

export function buildUserSummary(publicUrl: string, row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    handle: row.handle ?? '',
    avatarUrl: buildAvatarUrl(publicUrl, row.id, row.avatarKey),
    level: row.isPrivate ? null : calculateLevel(row.hp),
  };
}
