import Constants from 'expo-constants';

let reporter;

/**
 * An error's type and stack alone. Its text may quote anything that the app was handling, such as
 * an address, a token, a position or a message, and no pattern could find them all.
 */
function withoutText(error) {
  const isError = error instanceof Error;
  const bare = new Error(isError ? error.name : 'A value that is not an error was thrown');
  const stack = isError ? String(error.stack).replace(error.message, '') : '';
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  bare.stack = [bare.message, ...frames].join('\n');
  return bare;
}

// Without Firebase files the native module is not linked, and importing it would throw.
function loadReporter() {
  if (!Constants.expoConfig?.extra?.hasCrashlytics) return null;
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // A debug build collects nothing, and its developer needs the text.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const { ErrorUtils } = globalThis;
    const reportUncaught = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaught(withoutText(error), isFatal));
  }
  return (error) => recordError(crashlytics, withoutText(error));
}

/** Loading Crashlytics is what installs its handler for uncaught JavaScript errors. */
export function startCrashReports() {
  reporter ??= loadReporter();
}

export function reportError(error) {
  reporter?.(error);
}
