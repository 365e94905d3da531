import { compileModsAsync, XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo as appConfig } from '../../app.json';
import { PHOTO_DIRECTORY } from '../../src/domain/common/storedFiles';
import withPhotoBackupRules from '../withPhotoBackupRules';

// An `include` rule would remove every other file, such as the database, from the backup.
const EXPECTED_RULES = { exclude: [{ $: { domain: 'file', path: PHOTO_DIRECTORY } }] };

describe('the generated Android project', () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'dashkeep-'));
  const sourceDirectory = path.join(projectRoot, 'android/app/src/main');
  const manifestPath = path.join(sourceDirectory, 'AndroidManifest.xml');

  beforeAll(async () => {
    mkdirSync(sourceDirectory, { recursive: true });
    writeFileSync(manifestPath, '<manifest><application android:name=".MainApplication" /></manifest>');
    const config = withPhotoBackupRules({ name: appConfig.name, slug: appConfig.slug });
    await compileModsAsync(config, { projectRoot, platforms: ['android'] });
  });

  afterAll(() => rmSync(projectRoot, { recursive: true }));

  /** Parses the XML resource that an attribute of the manifest's `application` element refers to. */
  async function readReferencedResource(attribute: string) {
    const { manifest } = await XML.readXMLAsync({ path: manifestPath });
    const resourceName = manifest.application[0].$[attribute].replace('@', '');
    return XML.readXMLAsync({ path: path.join(sourceDirectory, 'res', `${resourceName}.xml`) });
  }

  it('uses the plugin', () => {
    expect(appConfig.plugins).toContain('./plugins/withPhotoBackupRules.js');
  });

  it('excludes only the photos from the cloud backup of Android 12 and later', async () => {
    expect(await readReferencedResource('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': { 'cloud-backup': [EXPECTED_RULES] },
    });
  });

  it('excludes only the photos from the backup of Android 11 and earlier', async () => {
    expect(await readReferencedResource('android:fullBackupContent')).toEqual({
      'full-backup-content': EXPECTED_RULES,
    });
  });
});

it('links the backup exclusion module into the iOS app', () => {
  const output = execFileSync(
    'npx',
    ['--no', 'expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
    { cwd: path.join(__dirname, '../..'), encoding: 'utf8' },
  );

  expect(JSON.parse(output).modules).toContainEqual(
    expect.objectContaining({
      pods: [expect.objectContaining({ podName: 'BackupExclusion' })],
      modules: [expect.objectContaining({ class: 'BackupExclusionModule' })],
    }),
  );
});
