const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** expo-speech shuts its engine down for good when the activity is destroyed, as these changes would do. */
const HANDLED_CHANGES = [
  'colorMode',
  'density',
  'fontScale',
  'fontWeightAdjustment',
  'grammaticalGender',
  'layoutDirection',
  'locale',
  'navigation',
  'smallestScreenSize',
  'touchscreen',
  // A traveller's new SIM.
  'mcc',
  'mnc',
];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set([...activity['android:configChanges'].split('|'), ...HANDLED_CHANGES]);
    activity['android:configChanges'] = [...changes].join('|');
    return mod;
  });
