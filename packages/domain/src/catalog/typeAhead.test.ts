import { expect, test } from 'vitest';
import { findBrand, listBrands } from './catalog';
import { listTrims, POPULAR_BRAND_IDS, searchBrands, searchModels } from './typeAhead';

test.each([
  ['citroen', 'citroen'],
  ['mercedes benz', 'mercedes-benz'],
  ['porshe', 'porsche'],
  ['lamborgini', 'lamborghini'],
  ['vw', 'volkswagen'],
  ['romeo', 'alfa-romeo'],
  ['rover', 'rover'],
])('searchBrands ranks the expected brand first for %s', (query, expectedId) => {
  expect(searchBrands(query)[0]?.id).toBe(expectedId);
});

test('searchBrands lists every brand for an empty query', () => {
  expect(searchBrands(' ')).toEqual(listBrands());
});

test('searchBrands lists nothing for unrelated text', () => {
  expect(searchBrands('qqqqq')).toEqual([]);
});

test('searchBrands lists no typo matches beside a literal match', () => {
  expect(searchBrands('ford').map((brand) => brand.id)).toEqual(['ford']);
});

test('searchBrands ignores a match in the middle of an alias', () => {
  expect(searchBrands('por').map((brand) => brand.id)).toEqual(['porsche']);
});

test('searchModels ignores accents', () => {
  expect(searchModels('lamborghini', 'huracan')[0]?.name).toBe('Huracán');
});

test('searchModels ranks a prefix above a word prefix', () => {
  expect(
    searchModels('porsche', 'caym')
      .map((model) => model.name)
      .slice(0, 2),
  ).toEqual(['Cayman', '718 Cayman']);
});

test('searchModels does not treat a different digit as a typo', () => {
  expect(searchModels('peugeot', '3008').map((model) => model.name)).toEqual(['3008']);
});

test('listTrims lists the trims of a model', () => {
  expect(listTrims('porsche', '911')).toContainEqual({ name: 'GT3 RS', tier: 'epic' });
});

test('listTrims lists nothing for an unknown model', () => {
  expect(listTrims('porsche', null)).toEqual([]);
});

test('every popular brand is in the catalog', () => {
  expect(POPULAR_BRAND_IDS.filter((brandId) => !findBrand(brandId))).toEqual([]);
});
