const { withInfoPlist } = require('expo/config-plugins');

/**
 * Removes the iOS background mode `fetch`, which expo-task-manager always adds. The app runs a
 * task only on Android, and App Review rejects a background mode that is not used.
 */
module.exports = function withNoBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes?.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
