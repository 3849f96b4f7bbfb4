const { hasCrashlytics } = require('./firebase.config');

// Linked without its project files, Firebase would crash the app at launch.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasCrashlytics
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
