const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');
const unusedPermissions = require('./unusedPermissions');

const EXCLUDE_EVERYTHING = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

// From Android 12, `allowBackup="false"` no longer stops a device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

// Only a debug build needs the network, to load its code. Purchases go
// through the Play Store app.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

const withAndroidSource = (config, { file, contents }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { platformProjectRoot } = mod.modRequest;
      const target = path.join(platformProjectRoot, 'app/src', file);
      await mkdir(path.dirname(target), { recursive: true });
      await writeFile(target, contents);
      return mod;
    },
  ]);

const withDataExtractionRules = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      mod.modResults
    );
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** List it first: the first plugin has the last word on each native file. */
const withPrivacy = (config) =>
  withPlugins(config, [
    withoutPushEntitlement,
    withDataExtractionRules,
    [AndroidConfig.Permissions.withBlockedPermissions, unusedPermissions],
    [
      withAndroidSource,
      {
        file: 'main/res/xml/data_extraction_rules.xml',
        contents: DATA_EXTRACTION_RULES,
      },
    ],
    [
      withAndroidSource,
      { file: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST },
    ],
  ]);

module.exports = withPrivacy;
