import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { listDirectoryCars } from './directoryCars';

const LABEL = { brand: 'Alfa Romeo', model: '4C', year: 2016, colour: 'green', box: { x: 0, y: 0, w: 1, h: 1 } };

async function createPhotoDirectory(photos) {
  const directory = await mkdtemp(path.join(tmpdir(), 'demo-photos-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'photos.json'), JSON.stringify({ photos }));
  for (const { file } of photos) await writeFile(path.join(directory, file), file);
  return directory;
}

test('labels a car with what its photo shows', async () => {
  const [car] = await listDirectoryCars(await createPhotoDirectory([{ ...LABEL, file: 'a.jpg' }]));

  expect(car.fields).toMatchObject({ brandId: 'alfa-romeo', modelName: '4C', year: 2016, colour: 'Green' });
});

test('makes one spot of the photos of one car, with an exterior as its cover', async () => {
  const directory = await createPhotoDirectory([
    { ...LABEL, file: 'wheel.jpg', kind: 'detail', sameCarGroup: 'green-4c' },
    { ...LABEL, file: 'side.jpg', kind: 'exterior', sameCarGroup: 'green-4c' },
  ]);

  const cars = await listDirectoryCars(directory);

  expect(cars).toHaveLength(1);
  const photos = await cars[0].loadPhotos({ backdropName: 'unused', hasCloseUps: false });
  expect(photos.map(({ content }) => content.toString())).toEqual(['side.jpg', 'wheel.jpg']);
});
