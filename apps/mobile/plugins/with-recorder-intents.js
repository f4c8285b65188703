const { readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const { IOSConfig, withDangerousMod } = require("expo/config-plugins");

const LAST_WIDGET = "WidgetLiveActivity()";

const readSwift = (name) =>
  readFileSync(require.resolve(`./recorder-intents/${name}.swift`), "utf8");

const withAppSource = (config, name) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: `${name}.swift`,
    contents: readSwift(name),
    overwrite: true,
  });

const withControl = (config) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      const path = join(mod.modRequest.platformProjectRoot, "ExpoWidgetsTarget/index.swift");
      const bundle = readFileSync(path, "utf8");
      if (!bundle.includes(LAST_WIDGET))
        throw new Error(`The recorder's control goes after ${LAST_WIDGET}, which ${path} lacks.`);

      const withEntry = bundle.replace(
        LAST_WIDGET,
        `${LAST_WIDGET}\n    if #available(iOS 18.0, *) {\n      RecorderControl()\n    }`,
      );
      const sources = ["OpenRecorderIntent", "RecorderControl"].map(readSwift);
      writeFileSync(path, [withEntry, ...sources].join("\n\n"));
      return mod;
    },
  ]);

/**
 * Adds the Siri shortcut to the app, and the Control Center control to the widget extension.
 * List it above expo-widgets, which writes the extension: plugins run in the reverse of their order.
 */
module.exports = (config) =>
  withControl(["OpenRecorderIntent", "RecorderShortcuts"].reduce(withAppSource, config));
