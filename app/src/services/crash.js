import Constants from 'expo-constants';

let reporter;

// Without Firebase files the native module is not linked, and importing it would throw.
function loadReporter() {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return null;
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, error);
}

/** Loading Crashlytics is what installs its handler for uncaught JavaScript errors. */
export function startCrashReports() {
  reporter ??= loadReporter();
}

/** Sends the error alone: no player id, address or position goes with it. */
export function reportError(error) {
  reporter?.(error instanceof Error ? error : new Error(String(error)));
}
