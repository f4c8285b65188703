const { copyFileSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");

const plist = require("@expo/plist").default;
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET = "ExpoWidgetsTarget";

/**
 * Gives the widget extension the receipts' typeface, since it cannot read the app's own bundle.
 * List it above expo-widgets, which makes the target: plugins run in the reverse of their order.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const source = join(mod.modRequest.projectRoot, "assets/widgets");
    const folder = join(mod.modRequest.platformProjectRoot, TARGET);
    const fonts = readdirSync(source).filter((name) => name.endsWith(".ttf"));
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);

    if (!target.buildPhases.some(({ comment }) => comment === "Resources"))
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    for (const font of fonts) {
      copyFileSync(join(source, font), join(folder, font));
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: font,
        groupName: TARGET,
        project,
        targetUuid,
        isBuildFile: true,
      });
    }

    const infoPath = join(folder, "Info.plist");
    writeFileSync(
      infoPath,
      plist.build({ ...plist.parse(readFileSync(infoPath, "utf8")), UIAppFonts: fonts }),
    );
    return mod;
  });
