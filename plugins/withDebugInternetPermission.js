const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

/**
 * app.json blocks INTERNET in the main manifest. Debug builds need it to reach Metro, so their own
 * manifests, which take priority in the merge, declare it again.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const { platformProjectRoot } = modConfig.modRequest;
        const manifestPath = path.join(platformProjectRoot, 'app/src', sourceSet, 'AndroidManifest.xml');
        const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        AndroidConfig.Permissions.removePermissions(manifest, [INTERNET_PERMISSION]);
        manifest.manifest['uses-permission'].push({
          $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
        });
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
};
