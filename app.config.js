// The store app's configuration. `npm run dev` uses dev/app.config.js.
const { baseAppConfig } = require('./config/baseAppConfig');
const { parseApiBaseUrl } = require('./config/parseApiBaseUrl');

const APPLICATION_ID = 'app.pindown.coach';
/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;
/** The background of assets/icon.svg. */
const ICON_BACKGROUND_COLOUR = '#10233f';
const ICON_FOREGROUND_PATH = './assets/icon-foreground.png';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...baseAppConfig,
  // The viewer's "Save a copy" button opens pindown://p/<id> or pindown://c/<id>.
  scheme: 'pindown',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    ...baseAppConfig.ios,
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // Otherwise Android copies players' names to Google Drive without asking.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: ICON_FOREGROUND_PATH,
      monochromeImage: ICON_FOREGROUND_PATH,
      backgroundColor: ICON_BACKGROUND_COLOUR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-iap',
    // An app that is built with the iOS 27 SDK and has no scene manifest crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: ICON_FOREGROUND_PATH, imageWidth: 240, backgroundColor: ICON_BACKGROUND_COLOUR },
    ],
    ['./config/withAsyncStorageSize', { sizeMb: 128 }],
    './config/withDeviceTransfer',
    './config/withLeftToRightLayout',
  ],
  extra: { apiBaseUrl: parseApiBaseUrl(process.env.API_BASE_URL) },
};
