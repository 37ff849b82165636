import { foldText } from '@carspotting/domain/text';

/** An asterisk marks a type-approval code, such as `N*KFX*`. */
const NO_VALUE_PATTERN = /^(N\/A|N\.V\.T\.?|NIET GEREGISTREERD|[^A-Z0-9]*|.*\*.*)$/;
/** Emission classes, gearboxes and the German word for series. */
const NOISE_WORD_PATTERN = /(^|\s)(U9|E2|K6|K9|S6|AUT\.?|AUTOMATIC|AUTOMAAT|KAT\.?|REIHE)(?=\s|$)/g;

/** Words whose spelling the rule in `formatWord` would get wrong. */
const IRREGULAR_WORDS = [
  '4MATIC',
  'BlueTEC',
  'Coupé',
  'de',
  'e-tron',
  'eDrive',
  'g-tron',
  'in',
  'iPerformance',
  'kW',
  'kWh',
  'Max',
  'New',
  'One',
  'PHEV',
  'Pro',
  'sDrive',
  'Six',
  'TFSI',
  'TFSIe',
  'Top',
  'Van',
  'xDrive',
];
const IRREGULAR_WORDS_BY_UPPER_CASE = new Map(IRREGULAR_WORDS.map((word) => [foldText(word).toUpperCase(), word]));
const MAX_ABBREVIATION_LENGTH = 3;

export interface LeadingName<Value> {
  value: Value;
  remainingText: string;
}

/** Upper-cases `text`, keeps the first of several listed names, and returns '' for placeholders such as `N/A`. */
export function normalizeRegistryText(text: string): string {
  const [firstName = ''] = foldText(text)
    .toUpperCase()
    .split(/, |;| \/ /);
  const name = firstName.replace(/[()\s]+/g, ' ').trim();
  return NO_VALUE_PATTERN.test(name) ? '' : name;
}

function findLongestPrefix<Value>(
  text: string,
  boundaryPattern: RegExp,
  findValue: (name: string) => Value | undefined,
): LeadingName<Value> | undefined {
  const endIndexes = [...text.matchAll(boundaryPattern)].map((match) => match.index + match[0].length);
  for (const endIndex of endIndexes.reverse()) {
    const value = findValue(text.slice(0, endIndex));
    if (value) return { value, remainingText: text.slice(endIndex).trim() };
  }
  return undefined;
}

/**
 * Finds the longest start of `text` that `findValue` knows. Whole words come first, so `X5 M50D` starts with the X5
 * and not the X5 M. Only then is a word split between letters and digits, as in `CT200H`.
 */
export function findLeadingName<Value>(
  text: string,
  findValue: (name: string) => Value | undefined,
): LeadingName<Value> | undefined {
  return findLongestPrefix(text, /[A-Z0-9]+\+?/g, findValue) ?? findLongestPrefix(text, /[A-Z]+|\d+/g, findValue);
}

function formatWord(word: string): string {
  const isAbbreviation = word.length <= MAX_ABBREVIATION_LENGTH;
  return (
    IRREGULAR_WORDS_BY_UPPER_CASE.get(word) ?? (isAbbreviation ? word : word.charAt(0) + word.slice(1).toLowerCase())
  );
}

/** Writes upper-case registry text as people do: `X1 XDRIVE25E U9` becomes `X1 xDrive25e`. Null when nothing is left. */
export function formatRegistryText(text: string): string | null {
  const formattedText = text
    .replace(NOISE_WORD_PATTERN, '')
    .replace(/^[\s,./-]+|[\s,/-]+$/g, '')
    .replace(/(?<=\d),(?=\d)/g, '.')
    .replace(/4MATIC|\b[EG]-TRON|[A-Z]+/g, formatWord)
    .replace(/(?<=\d\d)(I|D|E|H|XE|ED|TI)\b/g, (engineSuffix) => engineSuffix.toLowerCase());
  return /[A-Za-z0-9]/.test(formattedText) ? formattedText : null;
}
