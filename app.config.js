const {
  AndroidConfig,
  withAndroidManifest,
  withAndroidStyles,
  withEntitlementsPlist,
} = require('expo/config-plugins');
const firebase = require('./firebase.config');

/** expo-notifications sets an app up for push notifications, but this app's are all local. */
function withoutPushNotifications(config) {
  const configWithoutApns = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
  return withAndroidManifest(configWithoutApns, (mod) => {
    const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;
    const application = getMainApplicationOrThrow(mod.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return mod;
  });
}

/** Android's date, time and option pickers are teal unless the theme has an accent colour. */
function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return mod;
  });
}

function withFirebase(config) {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: firebase.androidFile },
    ios: { ...config.ios, googleServicesFile: firebase.iosFile },
    plugins: [
      ...config.plugins,
      '@react-native-firebase/app',
      '@react-native-firebase/crashlytics',
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    ],
    extra: { ...config.extra, hasFirebase: true },
  };
}

module.exports = ({ config }) =>
  withAndroidAccentColor(
    withoutPushNotifications(firebase.hasFirebase ? withFirebase(config) : config),
  );
