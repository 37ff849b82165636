const UUID = '00000000-0000-4000-8000-000000000000';
const TIME = '2020-01-01T00:00:00.000Z';

const MALFORMED_TIMES = [
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', '2021-02-30T00:00:00Z', '+275760-09-13T00:00:00Z'],
  ...[
    '0000-01-01T00:00:00',
    '9999-12-31T23:59:59',
    '2020-01-01T00:00:00+23:59',
    `${TIME.slice(0, -1)}${'9'.repeat(200)}Z`,
  ],
];

const MALFORMED_TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u200d\u202e', 'constructor', '__proto__', `\\ %_'"&|!:*(`],
  ...['a'.repeat(3000), `a${'\u0301'.repeat(3000)}`, '👩‍👩‍👧‍👦'.repeat(30), '\ufdfa'.repeat(30), '1e999,0,-1e999,NaN'],
];

const MALFORMED_NUMBERS = [0, -1, 0.5, 1, 5e-324, 180, 2 ** 31, -(2 ** 53), 1e308];
const WRONG_TYPES = [undefined, null, true, 7, 'text', [], [null], {}];

/** Sort keys in the shapes of the API's cursors, with values that no page has. */
const FORGED_SORT_KEYS = [
  ...[null, {}, [], ['\0'], ['0000-01-01'], ['2021-02-30'], [TIME, '\0'], [TIME, 1e308], [TIME, 2 ** 53 - 1]],
  ...[
    ['\0', [TIME, UUID]],
    ['\0', TIME, UUID],
    [TIME, UUID],
  ],
  ...[MALFORMED_TIMES[0], MALFORMED_TIMES[2], MALFORMED_TIMES.at(-1)].flatMap((time) => [
    [time, UUID],
    [time, 1],
    ['porsche', [time, UUID]],
    ['rare', time, UUID],
  ]),
];
const FORGED_CURSORS = FORGED_SORT_KEYS.map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

/** Lists malformed and extreme replacements for the field `name`, by the type of its `validValue`. */
function listReplacements(name: string, validValue: unknown): unknown[] {
  if (name === 'cursor') return [...FORGED_CURSORS, '\0', '%'];
  if (typeof validValue === 'number') return [...MALFORMED_NUMBERS, ...WRONG_TYPES];
  if (Array.isArray(validValue)) return [Array(500).fill(validValue[0]), ...WRONG_TYPES];
  if (typeof validValue !== 'string') return WRONG_TYPES;
  if (/^[\da-f-]{36}$/.test(validValue)) return [UUID, validValue.toUpperCase(), `${validValue}\0`, '\ud800', 7];
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return [...MALFORMED_TIMES, '\0', ...WRONG_TYPES];
  return [...MALFORMED_TEXTS, `${validValue}\0`, `${validValue}\ud800`, [validValue, validValue], ...WRONG_TYPES];
}

/** Yields copies of `container` in which one value, at any depth, is replaced. */
export function* generateMutations(container: object, parentPath = '') {
  for (const [name, validValue] of Object.entries(container)) {
    const path = `${parentPath}/${name}`;
    const replaceValue = (value) => Object.assign(structuredClone(container), { [name]: value });
    for (const value of listReplacements(name, validValue)) yield { path, value, mutated: replaceValue(value) };
    if (typeof validValue !== 'object') continue;
    for (const mutation of generateMutations(validValue, path)) {
      yield { ...mutation, mutated: replaceValue(mutation.mutated) };
    }
  }
}
