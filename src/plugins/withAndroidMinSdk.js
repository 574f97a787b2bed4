const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'android.minSdkVersion';

/** Expo's Gradle plugin reads this property for the app and for every library. */
module.exports = function withAndroidMinSdk(config, version) {
  return withGradleProperties(config, (mod) => {
    mod.modResults = [
      ...mod.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: String(version) },
    ];
    return mod;
  });
};
