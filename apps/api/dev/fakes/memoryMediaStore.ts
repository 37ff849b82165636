import type { MediaStore } from '../../src/adapters/mediaStore';

export interface MemoryMediaStore extends MediaStore {
  files: Map<string, Buffer>;
}

export function createMemoryMediaStore(): MemoryMediaStore {
  const files = new Map<string, Buffer>();
  return {
    files,
    async writeFile(key, content) {
      files.set(key, content);
    },
    async readFile(key) {
      return files.get(key) ?? null;
    },
    async deleteRecursively(key) {
      for (const storedKey of files.keys()) {
        if (storedKey === key || storedKey.startsWith(`${key}/`)) files.delete(storedKey);
      }
    },
  };
}
