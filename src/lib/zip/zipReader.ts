// Reads a ZIP file through its central directory. Offsets follow PKWARE's APPNOTE.TXT, section 4.3.
// fflate's `unzipSync` needs the whole file in memory, and its streaming `Unzip` ends a stored entry at the
// first four bytes that equal the data descriptor's signature.
import { Inflate, strFromU8 } from 'fflate';
import { readChunks, type RandomAccessReader } from '../randomAccessReader';
import { ZipError } from './zipError';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_HEADER = { signature: 0x06054b50, size: 22 };
const ZIP64_END_HEADER = { signature: 0x06064b50, size: 56 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };

const MAX_COMMENT_SIZE = 0xffff;
/** A 32-bit field with this value has its real value in a ZIP64 structure. Some tools write it for small files too. */
const ZIP64_MARKER = 0xffffffff;
const ZIP64_EXTRA_FIELD_ID = 1;
const MAX_DIRECTORY_SIZE = 25_000_000;
const ENCRYPTED_FLAG = 1;
const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
// Repetitive text inflates to a hundred times its size, and that output must take less than one time slice.
const INFLATE_INPUT_SIZE = 2048;

export interface ZipEntry {
  path: string;
  /** The size of the uncompressed content. */
  size: number;
  crc32: number;
  isEncrypted: boolean;
  method: number;
  compressedSize: number;
  headerOffset: number;
}

/** Returns the unsigned little-endian integer of `byteCount` bytes at `offset`. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4 | 8): number {
  const field = bytes.subarray(offset, offset + byteCount);
  if (field.length < byteCount) throw new ZipError('corrupt', `The field at ${offset} is out of range`);
  return field.reduceRight((value, byte) => value * 256 + byte, 0);
}

function assertRange(reader: RandomAccessReader, offset: number, length: number): void {
  if (offset < 0 || offset + length > reader.size) {
    throw new ZipError('corrupt', `${length} bytes at ${offset} exceed the file size ${reader.size}`);
  }
}

function readRange(reader: RandomAccessReader, offset: number, length: number): Uint8Array {
  assertRange(reader, offset, length);
  return reader.readBytes(offset, length);
}

function assertSignature(header: Uint8Array, signature: number): void {
  if (readInteger(header, 0, 4) !== signature) {
    throw new ZipError('corrupt', `A header lacks the signature 0x${signature.toString(16)}`);
  }
}

function readHeader(
  reader: RandomAccessReader,
  offset: number,
  { signature, size }: typeof END_HEADER,
): Uint8Array {
  const header = readRange(reader, offset, size);
  assertSignature(header, signature);
  return header;
}

function findEndHeaderOffset(reader: RandomAccessReader): number {
  const tailOffset = Math.max(0, reader.size - END_HEADER.size - MAX_COMMENT_SIZE);
  const tail = readRange(reader, tailOffset, reader.size - tailOffset);
  for (let index = tail.length - END_HEADER.size; index >= 0; index -= 1) {
    if (readInteger(tail, index, 4) === END_HEADER.signature) return tailOffset + index;
  }
  const isZipPrefix =
    reader.size < 4 || readInteger(readRange(reader, 0, 4), 0, 4) === LOCAL_HEADER.signature;
  throw new ZipError(isZipPrefix ? 'truncated' : 'notZip', 'The end of central directory header is missing');
}

function locateDirectory(reader: RandomAccessReader): { size: number; offset: number } {
  const endOffset = findEndHeaderOffset(reader);
  const endHeader = readHeader(reader, endOffset, END_HEADER);
  const size = readInteger(endHeader, 12, 4);
  const offset = readInteger(endHeader, 16, 4);
  if (size !== ZIP64_MARKER && offset !== ZIP64_MARKER) return { size, offset };

  const locator = readHeader(reader, endOffset - ZIP64_LOCATOR.size, ZIP64_LOCATOR);
  const zip64Header = readHeader(reader, readInteger(locator, 8, 8), ZIP64_END_HEADER);
  return { size: readInteger(zip64Header, 40, 8), offset: readInteger(zip64Header, 48, 8) };
}

function findZip64ValuesOffset(extraFields: Uint8Array): number {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += 4 + readInteger(extraFields, offset + 2, 2);
  }
  return offset + 4;
}

/** The ZIP64 extra field holds only the marked values, in this order. */
function resolveZip64Values(entry: ZipEntry, extraFields: Uint8Array): ZipEntry {
  const resolvedEntry = { ...entry };
  const markedKeys = (['size', 'compressedSize', 'headerOffset'] as const).filter(
    (key) => entry[key] === ZIP64_MARKER,
  );
  markedKeys.forEach((key, index) => {
    resolvedEntry[key] = readInteger(extraFields, findZip64ValuesOffset(extraFields) + index * 8, 8);
  });
  return resolvedEntry;
}

function parseDirectoryHeader(header: Uint8Array): { entry: ZipEntry; headerSize: number } {
  assertSignature(header, DIRECTORY_HEADER.signature);
  const nameEnd = DIRECTORY_HEADER.size + readInteger(header, 28, 2);
  const extraFieldsEnd = nameEnd + readInteger(header, 30, 2);
  const entry: ZipEntry = {
    // Some Windows tools write backslashes.
    path: strFromU8(header.subarray(DIRECTORY_HEADER.size, nameEnd)).replaceAll('\\', '/'),
    isEncrypted: (readInteger(header, 8, 2) & ENCRYPTED_FLAG) !== 0,
    method: readInteger(header, 10, 2),
    crc32: readInteger(header, 16, 4),
    compressedSize: readInteger(header, 20, 4),
    size: readInteger(header, 24, 4),
    headerOffset: readInteger(header, 42, 4),
  };
  return {
    entry: resolveZip64Values(entry, header.subarray(nameEnd, extraFieldsEnd)),
    headerSize: extraFieldsEnd + readInteger(header, 32, 2),
  };
}

function assertMaxSize(name: string, size: number, maxSize: number): void {
  if (size > maxSize)
    throw new ZipError('limitExceeded', `${name} has ${size} bytes, expected at most ${maxSize}`);
}

/** Parses one header for each iteration, so that the caller can yield to the event loop between entries. */
export function* iterateZipEntries(reader: RandomAccessReader): Generator<ZipEntry> {
  const { size, offset } = locateDirectory(reader);
  assertMaxSize('The central directory', size, MAX_DIRECTORY_SIZE);
  let remainingHeaders = readRange(reader, offset, size);
  while (remainingHeaders.length > 0) {
    const { entry, headerSize } = parseDirectoryHeader(remainingHeaders);
    yield entry;
    remainingHeaders = remainingHeaders.subarray(headerSize);
  }
}

export function listZipEntries(reader: RandomAccessReader): ZipEntry[] {
  return [...iterateZipEntries(reader)];
}

function* inflateChunks(
  compressedChunks: Iterable<Uint8Array>,
  { path, size }: ZipEntry,
): Generator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  let outputSize = 0;
  const inflater = new Inflate((chunk) => {
    outputSize += chunk.length;
    if (chunk.length > 0) outputChunks.push(chunk);
  });

  for (const chunk of compressedChunks) {
    for (let offset = 0; offset < chunk.length; offset += INFLATE_INPUT_SIZE) {
      try {
        inflater.push(chunk.subarray(offset, offset + INFLATE_INPUT_SIZE));
      } catch (cause) {
        throw new ZipError('corrupt', `${path} is not a valid DEFLATE stream`, { cause });
      }
      if (outputSize > size) throw new ZipError('corrupt', `${path} exceeds its declared size ${size}`);
      yield* outputChunks.splice(0);
    }
  }
  if (outputSize < size) throw new ZipError('corrupt', `${path} has ${outputSize} bytes, expected ${size}`);
}

/** Returns the uncompressed content as chunks that are read on demand. It does not verify the checksum. */
export function readZipEntryChunks(
  reader: RandomAccessReader,
  entry: ZipEntry,
  maxSize: number,
): Iterable<Uint8Array> {
  const { path, method, size, compressedSize, headerOffset } = entry;
  if (entry.isEncrypted) throw new ZipError('encrypted', `${path} is encrypted`);
  if (method !== STORE_METHOD && method !== DEFLATE_METHOD) {
    throw new ZipError('unsupportedCompression', `${path} has the compression method ${method}`);
  }
  assertMaxSize(path, Math.max(size, compressedSize), maxSize);

  const header = readHeader(reader, headerOffset, LOCAL_HEADER);
  const dataOffset =
    headerOffset + LOCAL_HEADER.size + readInteger(header, 26, 2) + readInteger(header, 28, 2);
  const dataSize = method === STORE_METHOD ? size : compressedSize;
  assertRange(reader, dataOffset, dataSize);
  const chunks = readChunks(reader, dataOffset, dataSize);
  return method === STORE_METHOD ? chunks : inflateChunks(chunks, entry);
}
