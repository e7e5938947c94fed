import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/**
 * A pedal is a keyboard with arrow keys, so each connection changes Android's `navigation`
 * configuration. Unless the activity declares that change, Android recreates it and Stage Mode closes.
 */
const withPedalConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const configChanges = new Set(attributes["android:configChanges"]?.split("|"));
    configChanges.add("navigation");
    attributes["android:configChanges"] = [...configChanges].join("|");
    return modConfig;
  });

export default withPedalConfigChanges;
