import { copyFile } from "node:fs/promises";
import { join } from "node:path";

import {
  type ConfigPlugin,
  IOSConfig,
  withDangerousMod,
  withInfoPlist,
  withXcodeProject,
} from "expo/config-plugins";

const TARGET_NAME = "ExpoWidgetsTarget";

/** The generated widget is blank until the app's first launch, and has its name in one language. */
const withWidgetSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await copyFile(
        join(projectRoot, "plugins/widget/TunerWidget.swift"),
        join(platformProjectRoot, TARGET_NAME, "TunerWidget.swift"),
      );
      return modConfig;
    },
  ]);

/** The extension is its own bundle, so it needs its own copy of the app's privacy manifest. */
const withPrivacyManifest: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    // Relative to the extension's directory.
    const filepath = `../${modConfig.modRequest.projectName}/PrivacyInfo.xcprivacy`;
    if (project.hasFile(filepath)) return modConfig;

    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      filepath,
      groupName: TARGET_NAME,
      isBuildFile: true,
    });
    return modConfig;
  });

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

/** Edits the output of expo-widgets. Mods run in reverse order, so list this plugin before that one. */
const withTunerWidget: ConfigPlugin = (config) =>
  withoutLiveActivities(withPrivacyManifest(withWidgetSource(config)));

export default withTunerWidget;
