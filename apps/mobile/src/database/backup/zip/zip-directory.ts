import { strFromU8 } from 'fflate';
import type { RangeReader } from '../../../platform/file-store';
import { ArchiveError } from '../archive-error';

// fflate reads the central directory only from an archive in memory. Its streaming `Unzip` ends an entry at the first
// four bytes that match a ZIP signature, which JPEG data contains by chance. Offsets are from APPNOTE.TXT, section 4.3.
const LOCAL_HEADER = { signature: 'PK\x03\x04', size: 30 };
const CENTRAL_HEADER = { signature: 'PK\x01\x02', size: 46 };
const END_RECORD = { signature: 'PK\x05\x06', size: 22 };
const ZIP64_END_RECORD = { signature: 'PK\x06\x06', size: 56 };
const ZIP64_LOCATOR = { signature: 'PK\x06\x07', size: 20 };
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const MAX_COMMENT_SIZE = 0xffff;
const MAX_DIRECTORY_SIZE = 32 * 2 ** 20;

export interface ZipEntry {
  /** Decoded as Latin-1, with forward slashes. */
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  headerOffset: number;
}

function readUint(bytes: Uint8Array, offset: number, byteCount: number): number {
  if (offset + byteCount > bytes.length) throw new ArchiveError('corrupt', `ZIP field at ${offset} is out of bounds`);
  return bytes.subarray(offset, offset + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

function isRecord(bytes: Uint8Array, { signature, size }: typeof END_RECORD): boolean {
  return bytes.length >= size && strFromU8(bytes.subarray(0, signature.length), true) === signature;
}

async function readRecord(reader: RangeReader, offset: number, record: typeof END_RECORD): Promise<Uint8Array> {
  const bytes = await reader.readRange(Math.min(offset, reader.size), record.size);
  if (!isRecord(bytes, record)) throw new ArchiveError('corrupt', `No ZIP record at offset ${offset}`);
  return bytes;
}

async function locateDirectory(reader: RangeReader): Promise<{ size: number; offset: number }> {
  const tailSize = Math.min(reader.size, ZIP64_LOCATOR.size + END_RECORD.size + MAX_COMMENT_SIZE);
  const tail = await reader.readRange(reader.size - tailSize, tailSize);
  const endOffset = strFromU8(tail, true).lastIndexOf(END_RECORD.signature, tail.length - END_RECORD.size);
  if (endOffset < 0) {
    const isZip = LOCAL_HEADER.signature.startsWith(strFromU8(await reader.readRange(0, 4), true));
    throw new ArchiveError(isZip ? 'truncated' : 'foreign', 'No end of central directory record');
  }
  const locator = tail.subarray(Math.max(0, endOffset - ZIP64_LOCATOR.size), endOffset);
  if (!isRecord(locator, ZIP64_LOCATOR))
    return { size: readUint(tail, endOffset + 12, 4), offset: readUint(tail, endOffset + 16, 4) };
  const endRecord = await readRecord(reader, readUint(locator, 8, 8), ZIP64_END_RECORD);
  return { size: readUint(endRecord, 40, 8), offset: readUint(endRecord, 48, 8) };
}

function findZip64Values(extraFields: Uint8Array): Uint8Array {
  let offset = 0;
  while (readUint(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) offset += 4 + readUint(extraFields, offset + 2, 2);
  return extraFields.subarray(offset + 4);
}

function parseCentralHeader(bytes: Uint8Array): { entry: ZipEntry; headerSize: number } {
  if (!isRecord(bytes, CENTRAL_HEADER)) throw new ArchiveError('corrupt', 'Invalid central directory header');
  const nameEnd = CENTRAL_HEADER.size + readUint(bytes, 28, 2);
  const extraFieldsEnd = nameEnd + readUint(bytes, 30, 2);
  let zip64ValueCount = 0;
  const readExtensibleField = (offset: number): number => {
    const value = readUint(bytes, offset, 4);
    if (value !== ZIP64_MARKER) return value;
    return readUint(findZip64Values(bytes.subarray(nameEnd, extraFieldsEnd)), 8 * zip64ValueCount++, 8);
  };
  return {
    entry: {
      name: strFromU8(bytes.subarray(CENTRAL_HEADER.size, nameEnd), true).replaceAll('\\', '/'),
      isEncrypted: (readUint(bytes, 8, 2) & 1) === 1,
      compressionMethod: readUint(bytes, 10, 2),
      crc: readUint(bytes, 16, 4),
      // ZIP64 values are stored in this order.
      size: readExtensibleField(24),
      compressedSize: readExtensibleField(20),
      headerOffset: readExtensibleField(42),
    },
    headerSize: extraFieldsEnd + readUint(bytes, 32, 2),
  };
}

export async function readZipDirectory(reader: RangeReader): Promise<ZipEntry[]> {
  const { size, offset } = await locateDirectory(reader);
  if (size > MAX_DIRECTORY_SIZE || offset + size > reader.size)
    throw new ArchiveError('corrupt', `Invalid central directory of ${size} bytes at offset ${offset}`);
  const entries: ZipEntry[] = [];
  let remainingBytes = await reader.readRange(offset, size);
  while (remainingBytes.length > 0) {
    const { entry, headerSize } = parseCentralHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerSize);
  }
  return entries;
}

export async function readDataOffset(reader: RangeReader, entry: ZipEntry): Promise<number> {
  const header = await readRecord(reader, entry.headerOffset, LOCAL_HEADER);
  const offset = entry.headerOffset + LOCAL_HEADER.size + readUint(header, 26, 2) + readUint(header, 28, 2);
  if (offset + entry.compressedSize > reader.size)
    throw new ArchiveError('corrupt', `Entry ${entry.name} extends past the end of the archive`);
  return offset;
}
