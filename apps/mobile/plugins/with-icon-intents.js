const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Choosing another icon on Android switches the main activity off and an alias on. Each alias gets
 * the main activity's intent filters, or links from widgets and notifications would then lead nowhere.
 *
 * List it above the plugins that add aliases or filters: they run in the reverse of their order.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const activity = getMainActivityOrThrow(mod.modResults);
    for (const alias of getMainApplicationOrThrow(mod.modResults)["activity-alias"] ?? [])
      if (alias.$["android:icon"]) alias["intent-filter"] = activity["intent-filter"];
    return mod;
  });
