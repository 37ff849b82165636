import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Returns an unused path in the cache directory, without creating the file. */
export function createTemporaryPath(): File {
  return new File(Paths.cache, randomUUID());
}
