// Exports both Hermes bundles, and fails if one contains development code or is too large.
// Usage: npm run check:bundles
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTE_COUNT = 10_400_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|testing|e2e|scripts|server)\//;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { path: string }[] }>;
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

const exportArguments = [
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
];
// The Hermes compiler has no Linux build for Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportArguments.push('--no-bytecode');
execFileSync('npx', ['expo', 'export', ...exportArguments], { stdio: 'inherit' });

const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/src/App.tsx'))
    throw new Error(`The ${platform} source map does not list /src/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  console.log(
    `${platform}: ${(byteCount / 1_000_000).toFixed(2)} MB of bytecode and assets, no development code`,
  );
  if (byteCount > MAX_BYTE_COUNT)
    throw new Error(`The ${platform} export has ${byteCount} bytes, expected at most ${MAX_BYTE_COUNT}`);
}
