export type PhotoPickResult =
  /** `uris` are temporary files with their original bytes, possibly HEIC. */
  | { status: 'picked'; uris: string[] }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The phone has no camera, the picker failed, or an earlier pick is still pending. */
  | { status: 'unavailable' };

/** A result with photos arrives after the picker has closed, so the caller can present a modal. */
export interface PhotoPicker {
  pickFromLibrary(maxCount: number): Promise<PhotoPickResult>;
  /** Also saves the shot to the phone's library at full size. */
  takePhoto(): Promise<PhotoPickResult>;
  /** Present where the library picker removes GPS metadata (Android): picks files with their metadata. */
  pickFromFiles?: (maxCount: number) => Promise<PhotoPickResult>;
}
