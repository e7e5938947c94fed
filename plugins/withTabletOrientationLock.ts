import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

const PROPERTY_NAME = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";

/**
 * Android 16 ignores orientation locks on a screen of 600 dp or more, and the neck camera needs
 * landscape. This property restores the locks, up to `targetSdkVersion` 36.
 */
const withTabletOrientationLock: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    Object.assign(activity, {
      property: [{ $: { "android:name": PROPERTY_NAME, "android:value": "true" } }],
    });
    return modConfig;
  });

export default withTabletOrientationLock;
