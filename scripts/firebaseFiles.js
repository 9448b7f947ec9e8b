// The one condition for crash reports. It is CommonJS because the app's config and autolinking both load it.
/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

const missing = Object.values(FIREBASE_FILES).filter((file) => !existsSync(join(__dirname, '..', file)));
if (missing.length === 1) throw new Error(`Crash reports need both Firebase files, and ${missing[0]} is missing.`);

module.exports = { FIREBASE_FILES, hasFirebase: missing.length === 0 };
