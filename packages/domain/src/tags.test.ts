import { expect, test } from 'vitest';
import { parseTags, tagsSchema } from './tags';

test('splits typed text into distinct lower-case tags', () => {
  expect(parseTags('#V8, v8 twin-turbo')).toEqual(['v8', 'twin-turbo']);
});

test('normalises the elements of a tag array', () => {
  expect(tagsSchema.parse(['#V8', 'v8 twin-turbo'])).toEqual(['v8', 'twin-turbo']);
});

test('names the limit when there are too many tags', () => {
  const tags = Array.from({ length: 21 }, (_, index) => `tag${index}`);

  expect(tagsSchema.safeParse(tags).error.issues[0].message).toBe('Use at most 20 tags');
});
