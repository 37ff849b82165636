import { inflateRawSync } from 'node:zlib';

const END_RECORD_LENGTH = 22;
const DIRECTORY_HEADER_LENGTH = 46;
const LOCAL_HEADER_LENGTH = 30;

/** Reads a ZIP archive without a comment or ZIP64 records, through its central directory. */
export function readZipEntries(archive: Buffer): Map<string, Buffer> {
  const endRecord = archive.subarray(-END_RECORD_LENGTH);
  const entryCount = endRecord.readUInt16LE(10);
  const contentByPath = new Map<string, Buffer>();
  let header = archive.subarray(endRecord.readUInt32LE(16));

  for (let index = 0; index < entryCount; index++) {
    const isDeflated = header.readUInt16LE(10) !== 0;
    const compressedLength = header.readUInt32LE(20);
    const [pathLength, extraLength, commentLength] = [28, 30, 32].map((offset) => header.readUInt16LE(offset));
    const path = header.toString('utf8', DIRECTORY_HEADER_LENGTH, DIRECTORY_HEADER_LENGTH + pathLength);

    const localHeader = archive.subarray(header.readUInt32LE(42));
    const dataOffset = LOCAL_HEADER_LENGTH + localHeader.readUInt16LE(26) + localHeader.readUInt16LE(28);
    const data = localHeader.subarray(dataOffset, dataOffset + compressedLength);
    contentByPath.set(path, isDeflated ? inflateRawSync(data) : data);
    header = header.subarray(DIRECTORY_HEADER_LENGTH + pathLength + extraLength + commentLength);
  }
  return contentByPath;
}
