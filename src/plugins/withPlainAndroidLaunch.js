const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/** Launches on the icon's background colour, in place of the template's stretched sample logo. */
module.exports = function withPlainAndroidLaunch(config) {
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: { name: 'Theme.App.SplashScreen', parent: 'AppTheme' },
      name: 'android:windowBackground',
      value: '@color/iconBackground',
    });
    return mod;
  });
};
