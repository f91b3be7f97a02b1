const { hasFirebase } = require('./plugins/firebase');

const unlinked = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: {
    // Only there to keep the photo folder out of iCloud.
    '@dr.pogodin/react-native-fs': { platforms: { android: null } },
    ...(!hasFirebase && {
      '@react-native-firebase/app': unlinked,
      '@react-native-firebase/crashlytics': unlinked,
    }),
  },
};
