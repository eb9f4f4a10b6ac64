const { withAndroidManifest } = require('expo/config-plugins');

/** Limits WRITE_EXTERNAL_STORAGE to API 28 and lower, where expo-image-picker needs it to open the camera. */
module.exports = function withLegacyCameraStorage(config) {
  return withAndroidManifest(config, (mod) => {
    const permission = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    permission.$['android:maxSdkVersion'] = '28';
    permission.$['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });
};
