const {
  AndroidConfig,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Manifest, Styles } = AndroidConfig;

/** expo-system-ui fills this colour from `backgroundColor` in app.json, for light mode only. */
const BACKGROUND = 'activityBackground';
const START_THEME = { name: 'Theme.App.QuietStart', parent: 'AppTheme' };

const START_ITEMS = [
  { name: 'android:windowBackground', value: `@color/${BACKGROUND}` },
  // From Android 12 the system draws the app's icon on every cold start, unless given another.
  {
    name: 'android:windowSplashScreenAnimatedIcon',
    value: '@android:color/transparent',
    targetApi: '31',
  },
];

/** Shows the page colour, light or dark, in place of a splash screen until Home has drawn. */
function withQuietStart(config, { darkBackgroundColor }) {
  config = withAndroidColorsNight(config, (mod) => {
    Colors.assignColorValue(mod.modResults, { name: BACKGROUND, value: darkBackgroundColor });
    return mod;
  });
  config = withAndroidStyles(config, (mod) => {
    for (const item of START_ITEMS) {
      Styles.assignStylesValue(mod.modResults, { ...item, add: true, parent: START_THEME });
    }
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    const activity = Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:theme'] = `@style/${START_THEME.name}`;
    return mod;
  });
}

module.exports = { withQuietStart };
