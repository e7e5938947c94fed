import { copyFile } from "node:fs/promises";
import { join } from "node:path";

import { type ConfigPlugin, withDangerousMod, withInfoPlist } from "expo/config-plugins";

/** The generated widget is blank until the app's first launch, and has its name in one language. */
const withWidgetSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await copyFile(
        join(projectRoot, "plugins/widget/TunerWidget.swift"),
        join(platformProjectRoot, "ExpoWidgetsTarget/TunerWidget.swift"),
      );
      return modConfig;
    },
  ]);

const withoutLiveActivities: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

/** Edits the output of expo-widgets. Mods run in reverse order, so list this plugin before that one. */
const withTunerWidget: ConfigPlugin = (config) => withoutLiveActivities(withWidgetSource(config));

export default withTunerWidget;
