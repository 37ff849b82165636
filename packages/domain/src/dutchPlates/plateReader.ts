import { normalizePlate } from '../spotFields';
import { splitCharacterGroups, type RecognizedLine } from './recognizedLine';
import { DUTCH_PLATE_LENGTH, listDashIndexes, SIDECODE_PATTERNS } from './sidecodes';

/** What a misread character probably is, where the sidecode expects a digit or a letter. */
const DIGIT_SUBSTITUTIONS: Record<string, string> = {
  O: '0',
  Q: '0',
  D: '0',
  U: '0',
  I: '1',
  L: '1',
  J: '1',
  Z: '2',
  A: '4',
  S: '5',
  G: '6',
  T: '7',
  B: '8',
};
const LETTER_SUBSTITUTIONS: Record<string, string> = {
  0: 'D',
  1: 'J',
  2: 'Z',
  4: 'A',
  5: 'S',
  6: 'G',
  7: 'T',
  8: 'B',
  I: 'J',
  Q: 'D',
};

const FIRST_SIDECODE_WITHOUT_VOWELS = 4;

/** A candidate's cost is the sum of these. The cheapest candidate is the plate. */
const COSTS = { substitution: 2, missingDash: 1, misplacedDash: 3, unissuedLetter: 1 };
/** Sidecode 12 is issued to vans only, and 13 and 14 to no cars, so only a flawless reading of those two counts. */
const COSTS_BY_SIDECODE: Record<number, number> = { 12: 2, 13: 5, 14: 5 };
const MAX_COST = 6;
/** Without both dashes, a badge such as `296 GTB` is a few substitutions away from a plate. */
const MAX_COST_WITHOUT_BOTH_DASHES = 4;

interface PlateCandidate {
  plate: string;
  cost: number;
  textHeight: number;
}

/** Lists each run of whole groups that has six characters, joined by dashes. Drops the `NL` of the blue band. */
function listDashedTexts(text: string): string[] {
  const groups = splitCharacterGroups(text);
  const groupsWithoutBand = splitCharacterGroups(text.replace(/^\s*NL/i, ''));
  const hasBand = groupsWithoutBand.join('').length === DUTCH_PLATE_LENGTH;
  const plateGroups = hasBand ? groupsWithoutBand : groups;

  return (
    plateGroups
      .flatMap((_group, index) => [1, 2, 3].map((groupCount) => plateGroups.slice(index, index + groupCount)))
      .filter((run) => run.join('').length === DUTCH_PLATE_LENGTH)
      // Inside a longer line, only three groups are evidence of a plate.
      .filter((run) => run.length === plateGroups.length || run.length === 3)
      .map((run) => run.join('-'))
  );
}

function correctCharacter(character: string, isDigitExpected: boolean, sidecode: number): string | undefined {
  if (isDigitExpected) return /\d/.test(character) ? character : DIGIT_SUBSTITUTIONS[character];
  if (character === 'O' && sidecode >= FIRST_SIDECODE_WITHOUT_VOWELS) return 'D';
  return LETTER_SUBSTITUTIONS[character] ?? (/[A-Z]/.test(character) ? character : undefined);
}

function calculateDashCost(dashedText: string, pattern: string): number {
  const actualIndexes = listDashIndexes(dashedText);
  const expectedIndexes = listDashIndexes(pattern);
  const missingCount = expectedIndexes.filter((index) => !actualIndexes.includes(index)).length;
  const misplacedCount = actualIndexes.filter((index) => !expectedIndexes.includes(index)).length;
  return missingCount * COSTS.missingDash + misplacedCount * COSTS.misplacedDash;
}

/** Issuing rules only rank candidates: a plate that breaks one can still be the best reading. */
function calculateIssuingCost(plate: string, sidecode: number): number {
  const unissuedLetterPattern = sidecode >= FIRST_SIDECODE_WITHOUT_VOWELS ? /[ACEU]/g : /C/g;
  const unissuedLetterCount = plate.match(unissuedLetterPattern)?.length ?? 0;
  return unissuedLetterCount * COSTS.unissuedLetter + (COSTS_BY_SIDECODE[sidecode] ?? 0);
}

function listCandidates(dashedText: string, textHeight: number): PlateCandidate[] {
  const characters = [...normalizePlate(dashedText)];
  const maxCost = listDashIndexes(dashedText).length === 2 ? MAX_COST : MAX_COST_WITHOUT_BOTH_DASHES;

  return SIDECODE_PATTERNS.flatMap((pattern, patternIndex) => {
    const sidecode = patternIndex + 1;
    const shape = normalizePlate(pattern);
    const correctedCharacters = characters.map((character, index) =>
      correctCharacter(character, shape[index] === '9', sidecode),
    );
    if (correctedCharacters.includes(undefined)) return [];

    const plate = correctedCharacters.join('');
    const substitutionCount = characters.filter((character, index) => character !== plate[index]).length;
    const cost =
      substitutionCount * COSTS.substitution +
      calculateDashCost(dashedText, pattern) +
      calculateIssuingCost(plate, sidecode);
    return cost <= maxCost ? [{ plate, cost, textHeight }] : [];
  });
}

function findBestCandidate({ text, frame }: RecognizedLine): PlateCandidate | undefined {
  // Every plate has digits, and a line without any is a badge or a sign.
  if (!/\d/.test(text)) return undefined;

  return listDashedTexts(text)
    .flatMap((dashedText) => listCandidates(dashedText, frame?.height ?? 0))
    .sort((first, second) => first.cost - second.cost)[0];
}

/** Scores a line by its size, so that the nearest car wins, discounted by the cost of its reading. */
function calculateScore({ cost, textHeight }: PlateCandidate): number {
  return (textHeight + 1) / (cost + 1);
}

/** Lists the Dutch plates among `lines` as six characters each, most likely first, with misread characters fixed. */
export function listDutchPlates(lines: readonly RecognizedLine[]): string[] {
  const plates = lines
    .flatMap((line) => findBestCandidate(line) ?? [])
    .sort((first, second) => calculateScore(second) - calculateScore(first))
    .map((candidate) => candidate.plate);
  return [...new Set(plates)];
}

/** Returns the most likely Dutch plate among `lines`, or null when there is none. */
export function chooseDutchPlate(lines: readonly RecognizedLine[]): string | null {
  return listDutchPlates(lines)[0] ?? null;
}
