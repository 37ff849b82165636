import { splitCharacterGroups, type RecognizedLine } from './recognizedLine';

const MIN_CHARACTER_COUNT = 4;
/** Eight characters and a country code of up to three. */
const MAX_CHARACTER_COUNT = 11;
const MAX_GROUP_COUNT = 5;
/** Plates without letters (Monaco, Guernsey, Dubai) need this many digits, which excludes years and model numbers. */
const MIN_DIGITS_ONLY_COUNT = 5;
/** Width divided by height. A plate seen at an angle has a frame that is nearly square. */
const MIN_ASPECT_RATIO = 1.2;

/** Plates are set in capitals. One lower-case letter is allowed as a misreading. */
function isMostlyUpperCase(text: string): boolean {
  return (text.match(/\p{Ll}/gu)?.length ?? 0) <= 1;
}

function isPlateLikeText(text: string): boolean {
  const groups = splitCharacterGroups(text);
  const characters = groups.join('');
  const minCharacterCount = /^\d+$/.test(characters) ? MIN_DIGITS_ONLY_COUNT : MIN_CHARACTER_COUNT;
  return (
    /\d/.test(characters) &&
    isMostlyUpperCase(text) &&
    groups.length <= MAX_GROUP_COUNT &&
    characters.length >= minCharacterCount &&
    characters.length <= MAX_CHARACTER_COUNT
  );
}

/**
 * Lists the lines that could be a plate of any country. A missed plate costs more than a covered badge, so a
 * badge such as `GT3 RS` passes too.
 */
export function listPlateLikeLines<Line extends RecognizedLine>(lines: readonly Line[]): Line[] {
  return lines.filter(
    ({ text, frame }) => isPlateLikeText(text) && (!frame || frame.width >= frame.height * MIN_ASPECT_RATIO),
  );
}
