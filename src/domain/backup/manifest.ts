import { z } from 'zod';
import { ArchiveError } from './archiveError';
import { assertArchiveLimits } from './archiveLimits';
import { assertStoredFilePath } from './archivePaths';

/** The version of the archive's layout. A change to the tables raises `schemaVersion` instead. */
export const FORMAT_VERSION = 1;

// Every later format must keep these two properties, so that this release can recognize it as newer.
const versionsSchema = z.object({ formatVersion: z.int().positive(), schemaVersion: z.int().positive() });

const digestSchema = z.object({ size: z.int().nonnegative(), crc32: z.uint32() });

const manifestSchema = versionsSchema.extend({
  exportedAt: z.iso.datetime(),
  // The digest of the snapshot. The released format fixes this property's name.
  records: digestSchema,
  files: z.array(digestSchema.extend({ path: z.string() })),
  // Archives of release 1.0 lack this property, and always include the photos.
  omitsPhotos: z.boolean().default(false),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type ManifestFile = Manifest['files'][number];

function parseWithSchema<Output>(schema: z.ZodType<Output>, json: unknown): Output {
  const result = schema.safeParse(json);
  if (!result.success) throw new ArchiveError('corrupt', 'The manifest is invalid', { cause: result.error });
  return result.data;
}

/** Validates the manifest's versions, structure, sizes and paths. */
export function parseManifest(json: unknown, maxSchemaVersion: number): Manifest {
  const { formatVersion, schemaVersion } = parseWithSchema(versionsSchema, json);
  if (formatVersion > FORMAT_VERSION || schemaVersion > maxSchemaVersion) {
    throw new ArchiveError(
      'newerVersion',
      `formatVersion is ${formatVersion} and schemaVersion is ${schemaVersion}, ` +
        `expected at most ${FORMAT_VERSION} and ${maxSchemaVersion}`,
    );
  }

  const manifest = parseWithSchema(manifestSchema, json);
  assertArchiveLimits(manifest.records.size, manifest.files);
  for (const { path } of manifest.files) assertStoredFilePath(path);
  return manifest;
}
