import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertHorsepowerToKw, convertKwToHorsepower, formatPower, parsePower } from './power';

test('formats power in metric horsepower and kW', () => {
  expect(formatPower(386)).toBe('525 hp · 386 kW');
});

test('keeps whole horsepower through a conversion to kW and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2700 }), (horsepower) => {
      expect(convertKwToHorsepower(convertHorsepowerToKw(horsepower))).toBe(horsepower);
    }),
    { seed: 1, numRuns: 200 },
  );
});

test.each(['283,5', '283.5', ' 283,50 '])('parses the power %j', (text) => {
  expect(parsePower(text)).toBe(283.5);
});

test.each(['', 'fast', '-5', '1e3', '1,001'])('returns NaN for the power %j', (text) => {
  expect(parsePower(text)).toBeNaN();
});
