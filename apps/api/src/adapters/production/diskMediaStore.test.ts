import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDiskMediaStore } from './diskMediaStore';

const CONTENT = Buffer.from('content');

async function setUpStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'media-store-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return { directory, store: createDiskMediaStore(directory) };
}

test('reads a file that another instance wrote', async () => {
  const { directory, store } = await setUpStore();

  await store.writeFile('photos/a/b.jpg', CONTENT);

  expect(await createDiskMediaStore(directory).readFile('photos/a/b.jpg')).toEqual(CONTENT);
});

test('resolves to null for a missing file', async () => {
  const { store } = await setUpStore();

  expect(await store.readFile('photos/a/b.jpg')).toBeNull();
});

test('leaves one whole file after simultaneous writes', async () => {
  const { directory, store } = await setUpStore();
  const contents = [1, 2, 3].map((value) => Buffer.alloc(1_000_000, value));

  await Promise.all(contents.map((content) => store.writeFile('a.jpg', content)));

  const storedContent = await store.readFile('a.jpg');
  expect(contents.some((content) => content.equals(storedContent))).toBe(true);
  expect(await readdir(directory)).toEqual(['a.jpg']);
});

test('deletes the files below a key and no sibling with the same prefix', async () => {
  const { directory, store } = await setUpStore();
  await store.writeFile('photos/a/1.jpg', CONTENT);
  await store.writeFile('photos/ab/1.jpg', CONTENT);

  await store.deleteRecursively('photos/a');

  expect(await readdir(path.join(directory, 'photos'))).toEqual(['ab']);
});

test('deletes the temporary file of an interrupted write with its key', async () => {
  const { directory, store } = await setUpStore();
  await writeFile(path.join(directory, 'a.jpg.tmp-1'), CONTENT);

  await store.deleteRecursively('a.jpg');

  expect(await readdir(directory)).toEqual([]);
});

test('accepts the deletion of a missing key', async () => {
  const { store } = await setUpStore();

  await expect(store.deleteRecursively('photos/a/b.jpg')).resolves.toBeUndefined();
});

test.each(['', 'photos/../a.jpg', '/a.jpg'])('refuses the key "%s"', async (key) => {
  const { store } = await setUpStore();

  await expect(store.readFile(key)).rejects.toThrow('relative media key');
});
