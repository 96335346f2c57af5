import { modeOf } from '../items';
import type { ModeId, Setup, WallpaperTarget } from '../types';

type Wallpapers = Pick<Setup, 'modes' | 'settings'>;

export const photoUri = (photoId: string): string => `photo:${photoId}`;

export const photoIdOf = (uri: string | null): string | undefined =>
  uri?.startsWith('photo:') ? uri.slice('photo:'.length) : undefined;

export const wallpaperOf = (setup: Wallpapers, target: WallpaperTarget): string | null =>
  target === 'global' ? setup.settings.globalWallpaperUri : modeOf(setup, target).wallpaperUri;

/** The mode's own, then the global one. Null leaves the theme's background. */
export const wallpaperInUse = (
  setup: Wallpapers,
  modeId: ModeId,
  hasPhoto: (photoId: string) => boolean,
): string | null =>
  [wallpaperOf(setup, modeId), wallpaperOf(setup, 'global')].find((uri) => {
    const photoId = photoIdOf(uri);
    return photoId === undefined ? uri !== null : hasPhoto(photoId);
  }) ?? null;

export const photoIdsIn = ({ modes, settings }: Wallpapers): string[] => [
  ...new Set(
    [settings.globalWallpaperUri, ...modes.map((mode) => mode.wallpaperUri)].flatMap(
      (uri) => photoIdOf(uri) ?? [],
    ),
  ),
];

/** Points each photo wallpaper at its new id, or clears it if it has none. */
export function renamePhotos(setup: Setup, newIds: Map<string, string>): Setup {
  const rename = (uri: string | null): string | null => {
    const photoId = photoIdOf(uri);
    if (photoId === undefined) return uri;
    const newId = newIds.get(photoId);
    return newId === undefined ? null : photoUri(newId);
  };
  return {
    ...setup,
    modes: setup.modes.map((mode) => ({ ...mode, wallpaperUri: rename(mode.wallpaperUri) })),
    settings: { ...setup.settings, globalWallpaperUri: rename(setup.settings.globalWallpaperUri) },
  };
}
