export interface ConvertedPhoto {
  /** A temporary file. */
  uri: string;
  width: number;
  height: number;
}

export interface PhotoConverter {
  /** Reads a picked file unchanged, its metadata included. */
  readBytes(uri: string): Promise<ArrayBuffer>;
  /** Writes an upright JPEG whose long edge is at most `maxEdgePixels`. Rejects when `uri` is not a decodable image. */
  convertToJpeg(uri: string, maxEdgePixels: number): Promise<ConvertedPhoto>;
}
