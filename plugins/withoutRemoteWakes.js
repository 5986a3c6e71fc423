const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/** expo-notifications adds a push entitlement and expo-task-manager adds background fetch. We use neither. */
module.exports = function withoutRemoteWakes(config) {
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withInfoPlist(withoutPush, (mod) => {
    mod.modResults.UIBackgroundModes = ['location'];
    return mod;
  });
};
