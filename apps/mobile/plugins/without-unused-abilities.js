const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/** expo-notifications and expo-widgets both claim push, and every notification here is local. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

/** expo-task-manager claims background fetch, and the only task here follows the location. */
const withoutFetch = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes;
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return mod;
  });

/** List it first: plugins run in the reverse of their order. */
module.exports = (config) => withoutFetch(withoutPush(config));
