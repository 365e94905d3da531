import { buf as computeCrc32 } from 'crc-32';
import { strFromU8 } from 'fflate';
import { MIGRATIONS } from '../../db/migrations/migrations';
import { ArchiveError } from '../../domain/backup/archiveError';
import { MAX_FILE_SIZE, MAX_SNAPSHOT_SIZE } from '../../domain/backup/archiveLimits';
import { findRootPrefix, MANIFEST_PATH, SNAPSHOT_PATH } from '../../domain/backup/archivePaths';
import { parseManifest, type Digest, type Manifest, type ManifestFile } from '../../domain/backup/manifest';
import type { RandomAccessReader } from '../../lib/randomAccessReader';
import { listZipEntries, readZipEntry, type ZipEntry } from '../../lib/zip/zipReader';

/** Both functions verify the content against its digest in the manifest. */
export interface ArchiveReader {
  manifest: Manifest;
  readSnapshotJson: () => unknown;
  readFile: (file: ManifestFile) => Uint8Array;
}

export function matchesDigest(bytes: Uint8Array, { size, crc32 }: Digest): boolean {
  return bytes.length === size && computeCrc32(bytes) >>> 0 === crc32;
}

/** Reads and validates the manifest. Entries that it does not list, such as `.DS_Store`, are never read. */
export function createArchiveReader(reader: RandomAccessReader): ArchiveReader {
  const entriesByPath = new Map(listZipEntries(reader).map((entry) => [entry.path, entry]));
  const rootPrefix = findRootPrefix([...entriesByPath.keys()]);

  function getEntry(path: string): ZipEntry {
    const entry = entriesByPath.get(rootPrefix + path);
    if (!entry) throw new ArchiveError('missingEntry', `The archive has no entry ${path}`);
    return entry;
  }

  function readVerifiedBytes(path: string, digest: Digest, maxSize: number): Uint8Array {
    const bytes = readZipEntry(reader, getEntry(path), maxSize);
    if (!matchesDigest(bytes, digest)) {
      throw new ArchiveError(
        'checksumMismatch',
        `${path} does not have size ${digest.size} and CRC-32 ${digest.crc32}`,
      );
    }
    return bytes;
  }

  function readJson(path: string, digest: Digest, maxSize: number): unknown {
    const text = strFromU8(readVerifiedBytes(path, digest, maxSize));
    try {
      return JSON.parse(text);
    } catch (cause) {
      throw new ArchiveError('corrupt', `${path} is not valid JSON`, { cause });
    }
  }

  const manifestJson = readJson(MANIFEST_PATH, getEntry(MANIFEST_PATH), MAX_FILE_SIZE);
  const manifest = parseManifest(manifestJson, MIGRATIONS.length);
  return {
    manifest,
    readSnapshotJson: () => readJson(SNAPSHOT_PATH, manifest.records, MAX_SNAPSHOT_SIZE),
    readFile: (file) => readVerifiedBytes(file.path, file, MAX_FILE_SIZE),
  };
}
