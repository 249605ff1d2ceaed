const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function buildRulesXml() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...['cloud-backup', 'device-transfer'].flatMap((tag) => [`  <${tag}>`, ...exclusions, `  </${tag}>`]),
    '</data-extraction-rules>',
    '',
  ].join('\n');
}

async function writeRulesResource(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await fs.mkdir(outputDirectory, { recursive: true });
  await fs.writeFile(path.join(outputDirectory, `${RESOURCE_NAME}.xml`), buildRulesXml());
  return config;
}

function referenceRulesResource(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` disables cloud backup but not device-to-device transfer. */
module.exports = function withDeviceTransferDisabled(config) {
  return withAndroidManifest(
    withDangerousMod(config, ['android', writeRulesResource]),
    referenceRulesResource,
  );
};
