import { indexApps } from '../domain/search';
import { prefsOf } from '../domain/prefs';
import type { App, AppPrefs } from '../domain/types';
import { findApp } from '../store/apps';
import { useStored } from '../store/stored';

/** The apps whose preferences pass a test, by name. */
export function useAppsWith(test: (prefs: AppPrefs) => boolean): { app: App; prefs: AppPrefs }[] {
  const appPrefs = useStored((state) => state.appPrefs);
  const knownApps = useStored((state) => state.knownApps);
  const apps = appPrefs.filter(test).map(({ packageName }) => findApp(packageName, knownApps));
  return indexApps(apps).map((app) => ({ app, prefs: prefsOf(appPrefs, app.id) }));
}
