import { MIGRATIONS } from '../../db/migrations/migrations';
import { ArchiveError } from '../../domain/backup/archiveError';
import { MAX_FILE_SIZE, MAX_SNAPSHOT_SIZE } from '../../domain/backup/archiveLimits';
import { findRootPrefix, MANIFEST_PATH, SNAPSHOT_PATH } from '../../domain/backup/archivePaths';
import { parseManifest, type Manifest, type ManifestFile } from '../../domain/backup/manifest';
import type { RandomAccessReader } from '../../lib/randomAccessReader';
import { createTimeSlicer } from '../../lib/taskMonitor';
import { areDigestsEqual, EMPTY_DIGEST, extendDigest } from '../../lib/zip/digest';
import { iterateZipEntries, readZipEntryChunks, type ZipEntry } from '../../lib/zip/zipReader';

/** Both functions read on demand, and throw after the last chunk if the content differs from the manifest's digest. */
export interface ArchiveReader {
  manifest: Manifest;
  readSnapshotChunks: () => Iterable<string>;
  readFileChunks: (file: ManifestFile) => Iterable<Uint8Array>;
}

function* verifyChunks(chunks: Iterable<Uint8Array>, file: ManifestFile): Generator<Uint8Array> {
  let digest = EMPTY_DIGEST;
  for (const chunk of chunks) {
    digest = extendDigest(digest, chunk);
    yield chunk;
  }
  if (!areDigestsEqual(digest, file)) {
    throw new ArchiveError(
      'checksumMismatch',
      `${file.path} does not have size ${file.size} and CRC-32 ${file.crc32}`,
    );
  }
}

function* decodeChunks(chunks: Iterable<Uint8Array>): Generator<string> {
  const decoder = new TextDecoder();
  for (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
}

function parseManifestJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ArchiveError('corrupt', `${MANIFEST_PATH} is not valid JSON`, { cause });
  }
}

/** Reads and validates the manifest. Entries that it does not list, such as `.DS_Store`, are never read. */
export async function openArchiveReader(reader: RandomAccessReader): Promise<ArchiveReader> {
  const yieldIfDue = createTimeSlicer();
  const entriesByPath = new Map<string, ZipEntry>();
  for (const entry of iterateZipEntries(reader)) {
    entriesByPath.set(entry.path, entry);
    await yieldIfDue();
  }
  const rootPrefix = findRootPrefix([...entriesByPath.keys()]);

  function getEntry(path: string): ZipEntry {
    const entry = entriesByPath.get(rootPrefix + path);
    if (!entry) throw new ArchiveError('missingEntry', `The archive has no entry ${path}`);
    return entry;
  }

  function readVerifiedChunks(file: ManifestFile, maxSize: number): Iterable<Uint8Array> {
    return verifyChunks(readZipEntryChunks(reader, getEntry(file.path), maxSize), file);
  }

  const manifestFile = { ...getEntry(MANIFEST_PATH), path: MANIFEST_PATH };
  let manifestText = '';
  for (const chunk of decodeChunks(readVerifiedChunks(manifestFile, MAX_FILE_SIZE))) {
    manifestText += chunk;
    await yieldIfDue();
  }
  const manifest = parseManifest(parseManifestJson(manifestText), MIGRATIONS.length);
  const snapshotFile = { ...manifest.records, path: SNAPSHOT_PATH };
  return {
    manifest,
    readSnapshotChunks: () => decodeChunks(readVerifiedChunks(snapshotFile, MAX_SNAPSHOT_SIZE)),
    readFileChunks: (file) => readVerifiedChunks(file, MAX_FILE_SIZE),
  };
}
