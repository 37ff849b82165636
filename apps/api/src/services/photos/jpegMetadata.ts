const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const LENGTH_FIELD_LENGTH = 2;

/** The second byte of each marker, from table B.1 of ITU-T T.81. */
const MARKERS = {
  baselineFrame: 0xc0,
  huffmanTable: 0xc4,
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTable: 0xdb,
  restartInterval: 0xdd,
  firstApplication: 0xe0,
  iccApplication: 0xe2,
  adobeApplication: 0xee,
  lastApplication: 0xef,
  comment: 0xfe,
};

const CODING_MARKERS = [
  MARKERS.baselineFrame,
  MARKERS.huffmanTable,
  MARKERS.quantizationTable,
  MARKERS.restartInterval,
  MARKERS.startOfScan,
];

const ICC_IDENTIFIER = 'ICC_PROFILE\0';

/** Bounds the time that a file of empty segments blocks the event loop. A camera writes about 10 to 30. */
const MAX_SEGMENT_COUNT = 256;

interface Segment {
  marker: number;
  /** The marker, the length field and the payload. */
  content: Buffer;
}

function readSegment(jpeg: Buffer, offset: number): Segment | null {
  if (jpeg[offset] !== MARKER_PREFIX || offset + MARKER_LENGTH + LENGTH_FIELD_LENGTH > jpeg.length) return null;
  const endOffset = offset + MARKER_LENGTH + jpeg.readUInt16BE(offset + MARKER_LENGTH);
  return { marker: jpeg.readUInt8(offset + 1), content: jpeg.subarray(offset, endOffset) };
}

function isIccProfile({ marker, content }: Segment): boolean {
  const start = MARKER_LENGTH + LENGTH_FIELD_LENGTH;
  const identifier = content.toString('latin1', start, start + ICC_IDENTIFIER.length);
  return marker === MARKERS.iccApplication && identifier === ICC_IDENTIFIER;
}

/** Adobe's segment is not metadata: it selects the colour transform. */
function isMetadata({ marker }: Segment): boolean {
  const isApplication = marker >= MARKERS.firstApplication && marker <= MARKERS.lastApplication;
  return marker === MARKERS.comment || (isApplication && marker !== MARKERS.adobeApplication);
}

/** Returns the entropy-coded data at `startOffset` with the end-of-image marker, or null when that is not the next marker. */
function readLastScanData(jpeg: Buffer, startOffset: number): Buffer | null {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && offset + 1 < jpeg.length) {
    const marker = jpeg.readUInt8(offset + 1);
    if (marker === MARKERS.endOfImage) return jpeg.subarray(startOffset, offset + MARKER_LENGTH);
    const isStuffedByte = marker === 0;
    const isRestart = marker >= MARKERS.firstRestart && marker <= MARKERS.lastRestart;
    if (!isStuffedByte && !isRestart) return null;
    offset = jpeg.indexOf(MARKER_PREFIX, offset + MARKER_LENGTH);
  }
  return null;
}

/**
 * Copies the coded pixels and the colour profile of `jpeg`, and nothing else: no EXIF, XMP, comment, embedded image or
 * trailing data. Returns null unless `jpeg` is a complete baseline JPEG of one scan.
 */
export function stripJpegMetadata(jpeg: Buffer): Buffer | null {
  const parts = [jpeg.subarray(0, MARKER_LENGTH)];
  let offset = MARKER_LENGTH;
  for (let segmentCount = 0; segmentCount < MAX_SEGMENT_COUNT; segmentCount++) {
    const segment = readSegment(jpeg, offset);
    if (!segment) return null;
    if (CODING_MARKERS.includes(segment.marker) || isIccProfile(segment)) parts.push(segment.content);
    else if (!isMetadata(segment)) return null;

    offset += segment.content.length;
    if (segment.marker === MARKERS.startOfScan) {
      const scanData = readLastScanData(jpeg, offset);
      return scanData && Buffer.concat([...parts, scanData]);
    }
  }
  return null;
}
