const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

/**
 * Reminders are local, but expo-notifications also prepares both platforms for push.
 * List this plugin first: the first one listed has the last word.
 */
module.exports = function withoutPush(config) {
  const withoutEntitlement = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

  return withAndroidManifest(withoutEntitlement, (mod) => {
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });
};
