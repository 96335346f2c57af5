import { changeMode } from '../domain/items';
import type { StoredState, WallpaperTarget } from '../domain/types';
import { packSample } from '../domain/wallpaper/sample';
import type { KeptPhoto } from '../services/photos';
import { usePhone } from './phone';
import { changeSetup } from './setup';
import { Telemetry } from './telemetry';

/** Call it in the same step as the change that uses the photos, or the clean-up will take them. */
export function adoptPhotos(state: StoredState, kept: KeptPhoto[]): StoredState['photos'] {
  usePhone.setState(({ photoSources }) => ({
    photoSources: new Map([
      ...photoSources,
      ...kept.map(({ id, source }) => [id, source] as const),
    ]),
  }));
  return {
    ...state.photos,
    ...Object.fromEntries(kept.map(({ id, sample }) => [id, packSample(sample)])),
  };
}

export function setWallpaper(
  target: WallpaperTarget,
  uri: string | null,
  kept: KeptPhoto[] = [],
): void {
  changeSetup((state) => ({
    photos: adoptPhotos(state, kept),
    ...(target === 'global'
      ? { settings: { ...state.settings, globalWallpaperUri: uri } }
      : { modes: changeMode(state.modes, target, { wallpaperUri: uri }) }),
  }));
  Telemetry.track('wallpaperSet');
}

/** A kept photo that will not draw falls back down the order, like one that is missing. */
export function reportBrokenPhoto(source: string): void {
  usePhone.setState(({ photoSources }) => ({
    photoSources: new Map([...photoSources].filter(([, other]) => other !== source)),
  }));
}
