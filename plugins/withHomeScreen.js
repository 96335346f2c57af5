const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { getMainActivityOrThrow, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const ENTRY_ACTIVITY = 'expo.modules.deviceapps.EntryActivity';
const LAUNCHER = 'android.intent.category.LAUNCHER';
const HOME = 'android.intent.category.HOME';

const named = (name) => ({ $: { 'android:name': name } });
const nameOf = (element) => element.$['android:name'];
const mainFilter = (...categories) => ({
  action: [named('android.intent.action.MAIN')],
  category: categories.map(named),
});

function makeHome(activity) {
  Object.assign(activity.$, {
    'android:launchMode': 'singleTask',
    'android:excludeFromRecents': 'true',
    'android:stateNotNeeded': 'true',
  });
  const otherFilters = (activity['intent-filter'] ?? []).filter(
    (filter) => !filter.category?.some((category) => [LAUNCHER, HOME].includes(nameOf(category))),
  );
  activity['intent-filter'] = [
    mainFilter(HOME, 'android.intent.category.DEFAULT'),
    ...otherFilters,
  ];
}

/** The app's icon opens this activity, which forwards to the one live home screen. */
function addEntry(application) {
  application.activity = [
    ...application.activity.filter((activity) => nameOf(activity) !== ENTRY_ACTIVITY),
    {
      $: {
        'android:name': ENTRY_ACTIVITY,
        'android:exported': 'true',
        'android:excludeFromRecents': 'true',
        'android:taskAffinity': '',
        'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
      },
      'intent-filter': [mainFilter(LAUNCHER)],
    },
  ];
}

/** Makes the main activity a home screen. */
function withHomeScreen(config) {
  return withAndroidManifest(config, (mod) => {
    makeHome(getMainActivityOrThrow(mod.modResults));
    addEntry(getMainApplicationOrThrow(mod.modResults));
    return mod;
  });
}

module.exports = { withHomeScreen };
