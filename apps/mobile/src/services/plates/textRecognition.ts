import type { RecognizedLine, TextRecognizer } from '../../adapters/textRecognizer';

const RECOGNITION_TIMEOUT_MS = 15_000;

/** Rejects after `RECOGNITION_TIMEOUT_MS`, because the form and the editor wait for the result. */
export function recognizeLines(recognizer: TextRecognizer, jpegUri: string): Promise<RecognizedLine[]> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Text recognition exceeded timeoutMs=${RECOGNITION_TIMEOUT_MS}`)),
      RECOGNITION_TIMEOUT_MS,
    );
    recognizer
      .recognizeLines(jpegUri)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
