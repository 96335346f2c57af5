import { useMemo } from 'react';

import type { ModeId } from '../domain/types';
import { photoIdOf, wallpaperInUse } from '../domain/wallpaper/choice';
import { CENTRED } from '../domain/wallpaper/geometry';
import { unpackSample } from '../domain/wallpaper/sample';
import { usePhone } from '../store/phone';
import { useStored } from '../store/stored';
import { useTheme } from '../theme/ThemeProvider';
import { builtInColors, gradientBackdrop, photoBackdrop, type Backdrop } from '../theme/wallpapers';

/** What lies behind a mode's Home: its own wallpaper, the global one, or the theme's background. */
export function useBackdrop(modeId: ModeId): Backdrop {
  const { home } = useTheme();
  const sources = usePhone((phone) => phone.photoSources);
  const uri = useStored((state) =>
    wallpaperInUse(state, modeId, (id) => sources.has(id) && id in state.photos),
  );
  const photoId = photoIdOf(uri) ?? '';
  const sample = useStored((state) => state.photos[photoId]);
  const source = sources.get(photoId);
  return useMemo(
    () =>
      source && sample
        ? photoBackdrop(source, unpackSample(sample), CENTRED)
        : gradientBackdrop(uri ? builtInColors(uri) : home),
    [uri, source, sample, home],
  );
}
