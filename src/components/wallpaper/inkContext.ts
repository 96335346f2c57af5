import { createContext, use } from 'react';

import type { Ink } from '../../theme/ink';

export const InkContext = createContext<Ink | null>(null);

/** Apart from the rest of the ink, because it does not change with the layout. */
export const TextColorContext = createContext('');

/** The colours of the WallpaperSurface that the caller is on. */
export const useInk = (): Ink => use(InkContext)!;

export const useTextColor = (): string => use(TextColorContext);
