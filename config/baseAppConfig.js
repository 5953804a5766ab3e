const { version } = require('../package.json');

/**
 * What the store app and the dev entry share.
 *
 * @type {import('expo/config').ExpoConfig}
 */
const baseAppConfig = {
  name: 'Pindown',
  slug: 'pindown',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  ios: { supportsTablet: true },
};

module.exports = { baseAppConfig };
