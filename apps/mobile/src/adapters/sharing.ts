export interface SharedLink {
  message: string;
  url: string;
}

/** Each `share…` method opens the system share sheet. Dismissing it is not an error. */
export interface Sharing {
  shareLink(link: SharedLink): Promise<void>;
  /** Shares PNG bytes, together with `link` where the platform can share both. */
  shareImage(png: Uint8Array, fileName: string, link: SharedLink): Promise<void>;
  /** Downloads `url` to a temporary file and shares that. Rejects when the download fails. */
  shareDownload(url: string, headers: Record<string, string>, fileName: string, mimeType: string): Promise<void>;
  /** Deletes the temporary files of `shareImage` and `shareDownload`. */
  deleteSharedFiles(): Promise<void>;
}
