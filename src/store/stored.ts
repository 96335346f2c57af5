import { create } from 'zustand';

import { freshState } from '../domain/defaults';
import type { StoredState } from '../domain/types';
import { present } from '../services/device';
import { DEFAULT_ACCENT } from '../theme/palettes';

export const defaultState = (): StoredState => freshState(present(), DEFAULT_ACCENT);

/** Everything that outlives the process. Each change is written by `persistence`. */
export const useStored = create<StoredState>(defaultState);
