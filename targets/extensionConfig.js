const {
  createConfig,
} = require('react-native-device-activity/config-plugin/createExpoTargetConfig');

// The default is iOS 18. An older phone would run the app without its extensions, and so would
// unlock and never relock.
const APP_DEPLOYMENT_TARGET = '16.4';

module.exports = (type) => (config) => ({
  ...createConfig(type)(config),
  deploymentTarget: APP_DEPLOYMENT_TARGET,
});
