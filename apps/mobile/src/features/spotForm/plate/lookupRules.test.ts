import { EMPTY_DRAFT_FIELDS } from '../../../storage/spotDraft';
import { applyLookup, applyUserChanges, clearLookup, listConflictingFields, overwriteWithLookup } from './lookupRules';

const PORSCHE = {
  brandId: 'porsche',
  modelName: '911',
  trim: 'Carrera',
  year: 2019,
  colour: 'Grey',
  powerCombustionKw: 283,
  powerElectricKw: null,
  likelyEdition: 'Carrera',
};
const TESLA = {
  ...PORSCHE,
  brandId: 'tesla',
  modelName: 'Model 3',
  trim: null,
  powerCombustionKw: null,
  powerElectricKw: 208,
  likelyEdition: null,
};

const createFields = (fields = {}) => ({ ...EMPTY_DRAFT_FIELDS, plate: '12-ABC-3', ...fields });

describe('a lookup', () => {
  test('fills the empty fields and records their names', () => {
    expect(applyLookup(createFields(), PORSCHE)).toMatchObject({
      brandId: 'porsche',
      year: '2019',
      powerCombustionKw: '283',
      powerElectricKw: '',
      likelyEdition: 'Carrera',
      lookupFilledFields: ['brandId', 'modelName', 'trim', 'year', 'colour', 'powerCombustionKw'],
    });
  });

  test("keeps the user's value and reports the conflict", () => {
    const fields = applyLookup(createFields({ colour: 'Chalk' }), PORSCHE);

    expect(fields).toMatchObject({ colour: 'Chalk', modelName: '911' });
    expect(listConflictingFields(fields, PORSCHE)).toEqual(['colour']);
  });

  test('reports no conflict for another spelling of the same value', () => {
    const fields = createFields({ colour: ' grey', powerCombustionKw: '283,17' });

    expect(listConflictingFields(fields, PORSCHE)).toEqual([]);
  });

  test('fills nothing when the user has chosen another brand', () => {
    const fields = createFields({ brandId: 'ferrari' });

    expect(applyLookup(fields, PORSCHE)).toEqual(fields);
  });

  test('leaves no value of an earlier lookup', () => {
    const fields = applyLookup(applyLookup(createFields(), PORSCHE), TESLA);

    expect(fields).toEqual(applyLookup(createFields(), TESLA));
  });

  test("replaces the user's car, and its trim, once accepted", () => {
    const fields = createFields({ brandId: 'ferrari', modelName: 'SF90', trim: 'Stradale' });

    expect(overwriteWithLookup(fields, TESLA)).toEqual(applyLookup(createFields(), TESLA));
  });
});

describe('clearing a lookup', () => {
  test('empties the plate, the edition and the filled fields', () => {
    expect(clearLookup(applyLookup(createFields(), PORSCHE))).toEqual(EMPTY_DRAFT_FIELDS);
  });

  test('keeps what the user entered before it, also when the registry agreed', () => {
    const ownValues = { brandId: 'porsche', colour: 'Chalk', caption: 'Parked' };

    const fields = clearLookup(applyLookup(createFields(ownValues), PORSCHE));

    expect(fields).toEqual({ ...EMPTY_DRAFT_FIELDS, ...ownValues });
  });

  test('keeps a field that the user changed after it', () => {
    const fields = applyUserChanges(applyLookup(createFields(), PORSCHE), { year: '2020', brandId: 'porsche' });

    expect(clearLookup(fields)).toEqual({ ...EMPTY_DRAFT_FIELDS, year: '2020' });
  });
});

test.each([
  [{ modelName: 'Cayenne' }, null],
  [{ colour: 'Chalk' }, 'Carrera'],
])('the change %o leaves likelyEdition=%s', (changes, expectedEdition) => {
  const fields = applyUserChanges(applyLookup(createFields(), PORSCHE), changes);

  expect(fields.likelyEdition).toBe(expectedEdition);
});
