import { expect, test } from 'vitest';
import { getCountryName, listCountries } from './countries';

test('spells a country name with its accents', () => {
  expect(getCountryName('CW')).toBe('Curaçao');
});

test('returns an unknown countryCode unchanged', () => {
  expect(getCountryName('ZZ')).toBe('ZZ');
});

test('sorts an accented name with its base letter', () => {
  const names = listCountries().map(({ name }) => name);

  expect(names.slice(0, 3)).toEqual(['Afghanistan', 'Åland', 'Albania']);
});
