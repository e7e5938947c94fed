import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/**
 * Removes the `aps-environment` entitlement, which expo-notifications adds even when its plugin is
 * not listed. The app receives no remote notifications.
 *
 * Mods run in reverse order, so this plugin must be the first entry of `plugins` in app.json.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

export default withoutPushEntitlement;
