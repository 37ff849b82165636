export interface FileUploadOptions {
  url: string;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

/**
 * The durable directory of photos that belong to drafts and queued spots. Store only file names: the directory moves
 * when iOS updates the app.
 */
export interface PhotoFiles {
  /** Moves the temporary file at `sourceUri` into the directory. */
  importFile(sourceUri: string, fileName: string): Promise<void>;
  /** Downloads `url` into the directory. */
  downloadFile(url: string, headers: Record<string, string>, fileName: string): Promise<void>;
  /** Returns a URI that is valid until the app ends. */
  getFileUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  /** A missing file is not an error. */
  deleteFile(fileName: string): Promise<void>;
  /** PUTs the file as `image/jpeg`, with no overall timeout. Rejects when no response arrives. */
  uploadFile(fileName: string, options: FileUploadOptions): Promise<FileUploadResponse>;
}
