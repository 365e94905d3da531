const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

// The `file` domain is the document directory, and `path` is PHOTO_DIRECTORY of src/domain/storedFiles.ts.
const EXCLUDE_RULE = '<exclude domain="file" path="photos" />';

const XML_RESOURCES = [
  {
    // Android 12 and later. Without a `device-transfer` section, a direct transfer to a new phone keeps the photos.
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    content: `<data-extraction-rules><cloud-backup>${EXCLUDE_RULE}</cloud-backup></data-extraction-rules>`,
  },
  {
    // Android 11 and earlier.
    attribute: 'android:fullBackupContent',
    name: 'full_backup_content',
    content: `<full-backup-content>${EXCLUDE_RULE}</full-backup-content>`,
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, name } of XML_RESOURCES) application.$[attribute] = `@xml/${name}`;
  return config;
}

async function writeXmlResources(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const { name, content } of XML_RESOURCES) {
    await writeFile(
      path.join(outputDirectory, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${content}\n`,
    );
  }
  return config;
}

/**
 * Excludes the photo directory from Android's cloud backup. Everything else, including the database, stays in it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withPhotoBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, addManifestAttributes), ['android', writeXmlResources]);
};
