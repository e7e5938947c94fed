import { type ConfigPlugin, withGradleProperties } from "expo/config-plugins";

const PROPERTY_NAME = "AsyncStorage_db_size_in_MB";

/** Android's backup skips an app with over 25 MB of data. */
export const STORAGE_LIMIT_MB = 20;

/** Raises AsyncStorage's limit on Android from its default of 6 MB. */
const withStorageLimit: ConfigPlugin = (config) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = [
      ...modConfig.modResults.filter(
        (item) => item.type !== "property" || item.key !== PROPERTY_NAME,
      ),
      { type: "property", key: PROPERTY_NAME, value: String(STORAGE_LIMIT_MB) },
    ];
    return modConfig;
  });

export default withStorageLimit;
