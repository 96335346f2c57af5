const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const { getMainApplicationOrThrow, writeAndroidManifestAsync } = AndroidConfig.Manifest;

/** The development build needs these to reach Metro, so app.json cannot block them outright. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** A build type's manifest outranks the main one and every library's. */
function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const root = mod.modRequest.platformProjectRoot;
      await writeAndroidManifestAsync(path.join(root, 'app/src/release/AndroidManifest.xml'), {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
        },
      });
      return mod;
    },
  ]);
}

function withoutDeviceTransfer(config) {
  return withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    // The rules are a resource of the device-apps module.
    application.$['android:dataExtractionRules'] = '@xml/keep_data_on_phone';
    return mod;
  });
}

/** Leaves the owner's own export as the only way for data to leave the phone. */
function withDataOnPhone(config) {
  return withoutDeviceTransfer(withOfflineRelease(config));
}

module.exports = { withDataOnPhone };
