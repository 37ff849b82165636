import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../mediaStore';

const KEY_PATTERN = /^\w[\w.-]*(\/\w[\w.-]*)*$/;
const TEMPORARY_INFIX = '.tmp-';

/** Persists the entries of `directory`, such as a file that was renamed into it. */
async function syncDirectory(directory: string): Promise<void> {
  // Windows cannot open a directory; NTFS journals renames itself.
  if (process.platform === 'win32') return;
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Resolves to null when the file or directory that `operation` reads does not exist. */
async function catchMissingPath<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

/** Deletes what a process that crashed while writing `filePath` left beside it. */
async function deleteTemporaryFiles(filePath: string): Promise<void> {
  const { dir: directory, base: fileName } = path.parse(filePath);
  const entryNames = (await catchMissingPath(readdir(directory))) ?? [];
  for (const entryName of entryNames.filter((name) => name.startsWith(`${fileName}${TEMPORARY_INFIX}`))) {
    await rm(path.join(directory, entryName), { force: true });
  }
}

/** Stores each key as a file below `directory`. Several processes can share the directory. */
export function createDiskMediaStore(directory: string): MediaStore {
  const rootDirectory = path.resolve(directory);

  function resolveKey(key: string): string {
    if (!KEY_PATTERN.test(key)) throw new Error(`Expected a relative media key, received key=${key}`);
    return path.join(rootDirectory, key);
  }

  return {
    async writeFile(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}${TEMPORARY_INFIX}${randomUUID()}`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      // Any directory of the key can be new.
      for (let entryPath = filePath; entryPath !== rootDirectory; entryPath = path.dirname(entryPath)) {
        await syncDirectory(path.dirname(entryPath));
      }
    },

    async readFile(key) {
      return catchMissingPath(readFile(resolveKey(key)));
    },

    async deleteRecursively(key) {
      const entryPath = resolveKey(key);
      await rm(entryPath, { recursive: true, force: true });
      // A key without an extension is a directory, whose parent can have millions of entries.
      if (path.extname(key)) await deleteTemporaryFiles(entryPath);
    },
  };
}
