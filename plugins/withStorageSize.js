const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** 100 vehicles of 900 KB, and room for SQLite's own pages. Android's default is 6. */
const MEGABYTES = 128;

module.exports = function withStorageSize(config) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: String(MEGABYTES) },
    ];
    return mod;
  });
};
