/** Stores files under slash-separated keys such as `photos/{spotId}/{photoId}.jpg`. */
export interface MediaStore {
  /** Durably replaces the file at `key`. A reader sees the old or the new content, never a part. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null when there is no file at `key`. */
  readFile(key: string): Promise<Buffer | null>;
  /** Deletes the file at `key`, or every file below `key/`. A missing key is not an error. */
  deleteRecursively(key: string): Promise<void>;
}
