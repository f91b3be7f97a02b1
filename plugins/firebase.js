const fs = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** The one condition for Firebase's config plugins, its autolinking and its use at run time. */
const hasFirebase = Object.values(FIREBASE_FILES).every((file) =>
  fs.existsSync(path.join(__dirname, '..', file)),
);

module.exports = { FIREBASE_FILES, hasFirebase };
