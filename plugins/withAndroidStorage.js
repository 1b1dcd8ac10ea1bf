const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
} = require('expo/config-plugins');

/** The default is 6 MB, and one attendee roster of 5,000 rows can exceed 1 MB. */
const ASYNC_STORAGE_SIZE_MB = 100;

const RULES_NAME = 'data_extraction_rules';
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

/** From Android 12 on, `allowBackup: false` does not prevent a transfer to another phone. */
function withoutDeviceTransfer(config) {
  const configWithRules = withDangerousMod(config, [
    'android',
    async (fileConfig) => {
      const directory = path.join(
        fileConfig.modRequest.platformProjectRoot,
        'app/src/main/res/xml',
      );
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, `${RULES_NAME}.xml`), RULES_XML);
      return fileConfig;
    },
  ]);
  return withAndroidManifest(configWithRules, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return manifestConfig;
  });
}

module.exports = function withAndroidStorage(config) {
  return withoutDeviceTransfer(withAsyncStorageSize(config));
};
