/** A rectangle in the pixels of the recognised image, as ML Kit reports it. */
export interface TextFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One line of text that was recognised in a photo. */
export interface RecognizedLine {
  text: string;
  frame?: TextFrame;
}

/** Splits recognised text into upper-case runs of letters and digits. */
export function splitCharacterGroups(text: string): string[] {
  return text.toUpperCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}
