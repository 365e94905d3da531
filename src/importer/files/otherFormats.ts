import { MANIFEST_PATH } from '../../domain/backup/archivePaths';
import otherFormats from '../data/otherFormats.json';
import { ImportError } from '../importError';

const SIGNATURE_BYTE_COUNT = 64;

export function createFormatError(formatName: string): ImportError {
  return new ImportError(
    'otherFormat',
    `The file is ${formatName}; expected a CSV file, an .xlsx workbook or a ZIP of CSV files`,
    formatName,
  );
}

/** Throws for the first format with a pattern that matches the start of one of `texts`. */
function assertNoMatch(patternsByFormat: Record<string, string[]>, texts: string[]): void {
  for (const [formatName, patterns] of Object.entries(patternsByFormat)) {
    const pattern = new RegExp(`^(${patterns.join('|')})`, 'i');
    if (texts.some((text) => pattern.test(text))) throw createFormatError(formatName);
  }
}

/** Throws an `ImportError` that names the format when `bytes` start like a file that the importer cannot read. */
export function assertSupportedSignature(bytes: Uint8Array): void {
  const leadingBytes = [...bytes.subarray(0, SIGNATURE_BYTE_COUNT)];
  assertNoMatch(otherFormats.signatures, [
    leadingBytes.map((byte) => byte.toString(16).padStart(2, '0')).join(''),
  ]);
  // Text can start with a byte order mark and white space.
  assertNoMatch(otherFormats.textPatterns, [String.fromCharCode(...leadingBytes).replace(/^[^!-~]+/, '')]);
}

/** Throws an `ImportError` that names the format when a ZIP file with these `paths` is another kind of document. */
export function assertSupportedZipPaths(paths: string[]): void {
  if (paths.includes(MANIFEST_PATH))
    throw new ImportError('dashkeepExport', 'The file is a Dashkeep export, which must be restored');
  assertNoMatch(otherFormats.zipPaths, paths);
}
