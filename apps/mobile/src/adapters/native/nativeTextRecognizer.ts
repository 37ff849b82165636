import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import type { TextRecognizer } from '../textRecognizer';

export const nativeTextRecognizer: TextRecognizer = {
  async recognizeLines(uri) {
    // On iOS the library passes an unreadable file to ML Kit as a nil image, without a check.
    if (!new File(uri).exists) throw new Error(`No image file at uri=${uri}`);
    const { blocks } = await TextRecognition.recognize(uri, TextRecognitionScript.LATIN);
    // Android omits the frame of a line that has no bounding box.
    return blocks.flatMap((block) => block.lines).flatMap(({ text, frame }) => (frame ? { text, frame } : []));
  },
};
