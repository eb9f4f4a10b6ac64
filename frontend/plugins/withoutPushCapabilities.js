const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * Removes remote push and Live Activities, which expo-notifications and expo-widgets always declare.
 * Mods run in reverse order of the `plugins` array, so this plugin must be listed before those two.
 */
module.exports = function withoutPushCapabilities(config) {
  config = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });
};
