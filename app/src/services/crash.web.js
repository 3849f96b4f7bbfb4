// Crashlytics has no browser SDK, and React already logs a caught error to the console.
export function startCrashReports() {}
export function reportError() {}
