const { firebaseFiles, hasCrashlytics } = require('./firebase.config');

const BUNDLE_ID = process.env.APP_BUNDLE_ID ?? 'org.localchess.app';
const RASPBERRY = '#C2185B';

const LOCATION_REASON =
  'Your rough position finds your city and the chess near you. It is never stored.';

// Firebase's plugins stop a build that lacks the project files, so they join only with them.
const crashlyticsPlugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static' } }],
];

module.exports = {
  name: 'Local Chess',
  slug: 'local-chess',
  version: require('./package.json').version,
  scheme: 'localchess',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_ID,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: BUNDLE_ID,
    googleServicesFile: firebaseFiles.android,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: RASPBERRY,
    },
    // Libraries ask for these by default. The app rounds its position to a kilometre anyway.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-localization',
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: RASPBERRY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_REASON,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F8F9FA',
        dark: { backgroundColor: '#121212' },
      },
    ],
    ...(hasCrashlytics ? crashlyticsPlugins : []),
  ],
  extra: { hasCrashlytics },
};
