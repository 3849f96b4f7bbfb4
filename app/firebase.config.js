const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

// Both or neither: the plugins configure the two platforms together.
const hasCrashlytics = Object.values(FILES).every((file) => existsSync(join(__dirname, file)));

module.exports = { hasCrashlytics, firebaseFiles: hasCrashlytics ? FILES : {} };
