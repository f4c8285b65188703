const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications and expo-widgets both claim the push entitlement, and every notification here is local.
 * Plugins edit a file in the reverse of their order, so this one is listed before those.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
