import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { listArtCars } from '../../../../dev/demo/artCars';
import { createCorruptJpeg } from '../../../../test/imageHelpers';
import { createTestJpeg } from '../../../../test/spotFactories';
import { createLogger } from '../../../logger';
import { createCarDetector } from './carDetector';

function setUpDetector(options = {}) {
  const logLines = [];
  const logger = createLogger('warn', { write: (line) => logLines.push(line) });
  const detector = createCarDetector(logger, { timeoutMs: 100_000, ...options });
  onTestFinished(detector.close);
  return { detector, logLines };
}

function buildWorkerUrl(source: string) {
  return new URL(`data:text/javascript,${encodeURIComponent(source)}`);
}

test('finds a car in the lower half of a portrait photo', async () => {
  const { detector } = setUpDetector();
  const [{ content, focusBox }] = await listArtCars()[0].loadPhotos({ backdropName: 'coast-road', hasCloseUps: false });
  const image = await sharp(content).extend({ top: 800, extendWith: 'copy' }).toBuffer();

  const box = await detector.detectCar(image);

  const expectedBox = { ...focusBox, y: 0.5 + focusBox.y / 2, h: focusBox.h / 2 };
  for (const key of ['x', 'y', 'w', 'h']) expect(box[key]).toBeCloseTo(expectedBox[key], 1);
});

test('finds no car in a plain image', async () => {
  const { detector, logLines } = setUpDetector();

  expect(await detector.detectCar(await createTestJpeg())).toBeNull();
  expect(logLines).toEqual([]);
});

test('decodes an original with hundreds of invalid Huffman codes', async () => {
  const { detector, logLines } = setUpDetector();

  await detector.detectCar(await createCorruptJpeg({ width: 512, height: 512 }));

  expect(logLines).toEqual([]);
});

test('resolves to null and logs when the worker crashes', async () => {
  const { detector, logLines } = setUpDetector({ workerUrl: buildWorkerUrl('throw new Error("Out of memory")') });

  expect(await detector.detectCar(await createTestJpeg())).toBeNull();
  expect(logLines.join()).toContain('Car detection failed');
});

test('resolves every waiting call to null when the worker hangs', async () => {
  const { detector } = setUpDetector({ workerUrl: buildWorkerUrl('for (;;);'), timeoutMs: 50 });
  const image = await createTestJpeg();

  expect(await Promise.all([detector.detectCar(image), detector.detectCar(image)])).toEqual([null, null]);
});
