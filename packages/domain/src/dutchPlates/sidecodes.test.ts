import { expect, test } from 'vitest';
import { dutchPlateSchema, findSidecode, formatDutchPlate, normalizeDutchPlateInput } from './sidecodes';

const PLATES_BY_SIDECODE = [
  'AB-12-34',
  '12-34-AB',
  '12-AB-34',
  'BD-12-FG',
  'BD-FG-12',
  '12-BD-FG',
  '12-ABC-3',
  '1-KBD-23',
  'GB-123-D',
  'G-123-BD',
  'GBD-12-F',
  'V-12-BDF',
  '1-GV-234',
  '123-GV-4',
].map((plate, index) => ({ plate, sidecode: index + 1 }));

test.each(PLATES_BY_SIDECODE)('finds sidecode $sidecode for $plate', ({ plate, sidecode }) => {
  expect(findSidecode(plate)).toBe(sidecode);
});

test.each(PLATES_BY_SIDECODE)('places the dashes of $plate', ({ plate }) => {
  expect(formatDutchPlate(plate.replaceAll('-', '').toLowerCase())).toBe(plate);
});

test.each([
  ['', ''],
  ['12', '12'],
  ['12-', '12'],
  ['12a', '12-A'],
  ['12abc', '12-ABC'],
  ['g1', 'G-1'],
  ['gb12f', 'GB-12-F'],
])('formats the partial input %j as %j', (text, expectedText) => {
  expect(formatDutchPlate(text)).toBe(expectedText);
});

test('keeps every character of a foreign plate', () => {
  expect(formatDutchPlate('M-AB 1234')).toBe('MAB1234');
});

test('limits typed input to six letters and digits', () => {
  expect(normalizeDutchPlateInput(' 12_abc.3 4')).toBe('12ABC3');
});

test.each(['12ABC3', '12-abc-3', ' 12 abc 3 ', '12–ABC–3'])('parses %j to the stored form', (text) => {
  expect(dutchPlateSchema.parse(text)).toBe('12ABC3');
});

test.each(['', '12ABC', '12ABC34', 'ABCDEF', '123456', '1A2B3C', '12ÄBC3', "12AB'3"])('rejects %j', (text) => {
  expect(dutchPlateSchema.safeParse(text).success).toBe(false);
});
