import ExifReader, { type ExpandedTags } from 'exifreader';
import { normalizeCoordinates, type Coordinates } from './coordinates';
import { localDateTimeSchema } from './spotFields';

export interface PhotoMetadata {
  coordinates: Coordinates | null;
  /** The time on the camera's clock, as `YYYY-MM-DDTHH:mm:ss` without a zone. */
  capturedAt: string | null;
}

/** EXIF specifies `YYYY:MM:DD HH:mm:ss`; some cameras and editors write other separators or append a zone. */
const EXIF_DATE_TIME_PATTERN = /^(\d{4})[:/-](\d\d)[:/-](\d\d)[ T](\d\d:\d\d:\d\d)/;

function loadTags(bytes: ArrayBuffer): ExpandedTags {
  try {
    // Without `includeTags`, ExifReader also parses XMP and UTF-16 tags, for which Hermes has no parser or decoder.
    return ExifReader.load(bytes, { expanded: true, includeTags: { exif: ['DateTimeOriginal'], gps: true } });
  } catch {
    // ExifReader throws on an unknown format and on truncated metadata.
    return {};
  }
}

function parseExifDateTime(exifDateTime: string): string | null {
  const match = EXIF_DATE_TIME_PATTERN.exec(exifDateTime.trim());
  if (!match) return null;
  const [, year, month, day, time] = match;
  return localDateTimeSchema.safeParse(`${year}-${month}-${day}T${time}`).data ?? null;
}

/** Reads the EXIF position and capture time of an image file. A missing or invalid value is null. Never throws. */
export function readPhotoMetadata(bytes: ArrayBuffer): PhotoMetadata {
  const { exif, gps } = loadTags(bytes);
  const exifDateTime = exif?.DateTimeOriginal?.description;
  return {
    coordinates: normalizeCoordinates(gps?.Latitude, gps?.Longitude),
    capturedAt: typeof exifDateTime === 'string' ? parseExifDateTime(exifDateTime) : null,
  };
}
