import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File, Paths } from 'expo-file-system';
import { createCacheFile } from '../../../test/nativeFiles';
import { nativeTextRecognizer } from './nativeTextRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({
  __esModule: true,
  default: { recognize: jest.fn() },
  TextRecognitionScript: { LATIN: 'Latin' },
}));

test('returns the lines of all blocks that have a frame', async () => {
  const frame = { left: 1, top: 2, width: 30, height: 8 };
  TextRecognition.recognize.mockResolvedValue({
    blocks: [{ lines: [{ text: 'NL' }] }, { lines: [{ text: '12-ABC-3', frame, elements: [] }] }],
  });

  expect(await nativeTextRecognizer.recognizeLines(createCacheFile('plate.jpg').uri)).toEqual([
    { text: '12-ABC-3', frame },
  ]);
});

test('rejects a missing file before it reaches ML Kit', async () => {
  await expect(nativeTextRecognizer.recognizeLines(new File(Paths.cache, 'missing.jpg').uri)).rejects.toThrow(
    'No image file',
  );
});
