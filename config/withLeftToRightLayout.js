const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Keeps Android from mirroring the layout under a right-to-left system language. The app is in
 * English, and tokens are positioned from the left edge of the court.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

module.exports = withLeftToRightLayout;
