import { z } from 'zod';
import { LIMITS } from './limits';
import { buildTextSchema } from './text';

/** Splits typed text into distinct lower-case tags: `#V8, v8 twin-turbo` becomes `v8` and `twin-turbo`. */
export function parseTags(text: string): string[] {
  const tags = text
    .normalize('NFC')
    .toLowerCase()
    .split(/[\s,;#]+/);
  return [...new Set(tags.filter((tag) => tag !== ''))];
}

export const tagsSchema = z
  .array(z.string())
  .overwrite((tags) => parseTags(tags.join(' ')))
  .pipe(z.array(buildTextSchema(LIMITS.tagLength)).max(LIMITS.tagCount, `Use at most ${LIMITS.tagCount} tags`));
