import { expect, test } from 'vitest';
import { buildMatchKey, buildSingleLineSchema, buildTextSchema, countCharacters } from './text';

test('counts a multi-code-point emoji as one character', () => {
  expect(countCharacters('🇳🇱👨‍👩‍👧')).toBe(2);
});

test('accepts text of exactly maxLength grapheme clusters', () => {
  expect(buildTextSchema(2).parse('🇳🇱👨‍👩‍👧')).toBe('🇳🇱👨‍👩‍👧');
});

test('names the limit when text is too long', () => {
  expect(buildTextSchema(2).safeParse('abc').error.issues[0].message).toBe('Use at most 2 characters');
});

test('groups the digits of a four-digit limit', () => {
  expect(buildTextSchema(1000).safeParse('a'.repeat(1001)).error.issues[0].message).toBe(
    'Use at most 1,000 characters',
  );
});

test.each(['a\0b', 'a\ud800b', `a${'\u0301'.repeat(500)}`])('rejects the unstorable text %j', (text) => {
  expect(buildTextSchema(10).safeParse(text).success).toBe(false);
});

test('collapses whitespace in single-line text', () => {
  expect(buildSingleLineSchema(20).parse(' GT3 \n RS ')).toBe('GT3 RS');
});

test.each([
  ['Citroën', 'citroen'],
  ['Mercedes-Benz', 'mercedesbenz'],
  ['GT3 RS', 'gt3rs'],
])('builds the match key of %s', (text, expectedKey) => {
  expect(buildMatchKey(text)).toBe(expectedKey);
});
