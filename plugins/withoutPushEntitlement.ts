import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Trufa's notifications are local, but expo-notifications always adds the push entitlement.
 * Mods run in reverse order, so this plugin must be listed before expo-notifications.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
