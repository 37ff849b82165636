import { describe, expect, test } from 'vitest';
import { brandIdSchema, findBrandByName, findModel, getBrandName, listBrands, resolveModel } from './catalog';
import { BRAND_DEFINITIONS } from './data/allBrands';
import { buildNameKey } from './nameKeys';
import { findTrim } from './nameMatching';

const brands = listBrands();
const models = brands.flatMap((brand) => brand.models);

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('catalog data', () => {
  test('has at least 150 brands', () => {
    expect(brands.length).toBeGreaterThanOrEqual(150);
  });

  test('has at least 1,500 models', () => {
    expect(models.length).toBeGreaterThanOrEqual(1500);
  });

  test('has unique ids', () => {
    expect(listDuplicates([...brands, ...models].map((item) => item.id))).toEqual([]);
  });

  test('has only slugs as model ids', () => {
    expect(models.filter((model) => !/^[a-z0-9-]+\/[a-z0-9-]+$/.test(model.id))).toEqual([]);
  });

  test('has no two brand spellings with one key', () => {
    const keys = brands.flatMap((brand) => [brand.name, ...brand.aliases].map(buildNameKey));

    expect(listDuplicates(keys)).toEqual([]);
  });

  test('has no two model spellings with one key in a brand', () => {
    const keys = models.flatMap((model) =>
      [model.name, ...model.aliases].map((name) => `${model.brandId}/${buildNameKey(name)}`),
    );

    expect(listDuplicates(keys)).toEqual([]);
  });

  test('has no two trims with one key in a model', () => {
    const keys = models.flatMap((model) => model.trims.map((trim) => `${model.id}/${buildNameKey(trim.name)}`));

    expect(listDuplicates(keys)).toEqual([]);
  });

  test('has no model whose own name matches one of its trims', () => {
    expect(models.filter((model) => findTrim(model, model.name))).toEqual([]);
  });

  test('declares trims only for listed models', () => {
    const declaredCount = BRAND_DEFINITIONS.flatMap((definition) => Object.keys(definition.trims ?? {})).length;

    expect(models.filter((model) => model.trims.length > 0)).toHaveLength(declaredCount);
  });

  test('lists "Other brand" last', () => {
    expect(brands.at(-1)).toMatchObject({ id: 'other', name: 'Other brand' });
  });

  test('files an accented name under its base letter', () => {
    expect(findBrandByName('Škoda')).toMatchObject({ id: 'skoda', letter: 'S' });
  });
});

test.each([
  ['CITROEN', 'citroen'],
  ['mercedes benz', 'mercedes-benz'],
  ['vw', 'volkswagen'],
  ['LYNK&CO', 'lynk-co'],
])('findBrandByName finds %s', (text, expectedId) => {
  expect(findBrandByName(text)?.id).toBe(expectedId);
});

test.each([
  ['lamborghini', 'huracan', 'lamborghini/huracan'],
  ['mazda', 'mx 5', 'mazda/mx-5'],
  ['volkswagen', 'Kever', 'volkswagen/beetle'],
  ['volkswagen', 'UP', 'volkswagen/up'],
  ['ford', 'Ka', 'ford/ka'],
  ['ford', 'KA+', 'ford/ka-plus'],
  ['smart', '#1', 'smart/1'],
])('findModel finds %s %s', (brandId, modelText, expectedId) => {
  expect(findModel(brandId, modelText)?.id).toBe(expectedId);
});

test('findModel does not treat an engine name as a model', () => {
  expect(findModel('bmw', '320i')).toBeUndefined();
});

test('getBrandName falls back to "Other brand"', () => {
  expect(getBrandName('added-in-a-later-version')).toBe('Other brand');
});

describe('resolveModel', () => {
  test('gives an alias the values of its model', () => {
    expect(resolveModel('bmw', ' 3er ')).toEqual({
      modelId: 'bmw/3-series',
      modelName: '3 Series',
      modelKey: '3series',
    });
  });

  test('keeps free text without a modelId', () => {
    expect(resolveModel('bmw', 'Nazca C2')).toEqual({ modelId: null, modelName: 'Nazca C2', modelKey: 'nazcac2' });
  });

  test.each([null, '', '  '])('treats %j as an unknown model', (modelText) => {
    expect(resolveModel('bmw', modelText)).toEqual({ modelId: null, modelName: null, modelKey: '' });
  });

  test.each(['???', '🏎️'])('gives %s a non-empty key', (modelText) => {
    expect(resolveModel('bmw', modelText).modelKey).not.toBe('');
  });
});

test.each([
  ['alfa-romeo', true],
  ['other', true],
  ['Alfa Romeo', false],
  ['constructor', false],
])('brandIdSchema on %s gives success=%s', (brandId, expectedSuccess) => {
  expect(brandIdSchema.safeParse(brandId).success).toBe(expectedSuccess);
});
