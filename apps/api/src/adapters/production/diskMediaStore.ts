import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaStore } from '../mediaStore';

const KEY_PATTERN = /^\w[\w.-]*(\/\w[\w.-]*)*$/;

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
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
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
      try {
        return await readFile(resolveKey(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteRecursively(key) {
      await rm(resolveKey(key), { recursive: true, force: true });
    },
  };
}
