export interface RecognizedLine {
  text: string;
  /** In pixels of the image. */
  frame: { left: number; top: number; width: number; height: number };
}

export interface TextRecognizer {
  /** Recognises Latin text, on the phone, in the upright local JPEG at `uri`. */
  recognizeLines(uri: string): Promise<RecognizedLine[]>;
}
