import { expect, test } from 'vitest';
import { spotFieldSchemas } from './spotFields';

test.each(['12-abc-3', '12 abc 3', '12–ABC–3'])('normalises the plate %s', (plate) => {
  expect(spotFieldSchemas.plate.parse(plate)).toBe('12ABC3');
});

test('parses a blank model name to null', () => {
  expect(spotFieldSchemas.modelName.parse('  ')).toBeNull();
});

test.each([1884, 2999, 2019.5])('rejects the year %d', (year) => {
  expect(spotFieldSchemas.year.safeParse(year).success).toBe(false);
});

test('accepts a capture time without a zone', () => {
  expect(spotFieldSchemas.spottedAt.parse('2026-01-08T00:30:00')).toBe('2026-01-08T00:30:00');
});

test.each(['2026-01-08T00:30:00Z', '0000-01-01T00:00:00', '2026-02-30T00:00:00'])(
  'rejects the capture time %s',
  (spottedAt) => {
    expect(spotFieldSchemas.spottedAt.safeParse(spottedAt).success).toBe(false);
  },
);
