import { create } from 'zustand';

import type { Access } from '../../modules/device-apps/src';
import type { App } from '../domain/types';

interface PhoneState {
  /** Sorted by name. Null until the first scan succeeds. */
  apps: App[] | null;
  scanFailed: boolean;
  badges: Map<string, number>;
  access: Access;
  isDefaultHome: boolean;
  /** Whether each bound widget's provider exists, by system id. Null until it is known. */
  boundWidgets: Map<number, boolean> | null;
  /** Where to draw each photo from, by id. A photo that has gone missing is not here. */
  photoSources: Map<string, string>;
  reducedMotion: boolean;
}

/** What the phone last reported. It starts hopeful, so that no prompt flashes at start-up. */
export const usePhone = create<PhoneState>(() => ({
  apps: null,
  scanFailed: false,
  badges: new Map(),
  access: { usage: true, notifications: true, lock: true },
  isDefaultHome: true,
  boundWidgets: null,
  photoSources: new Map(),
  reducedMotion: false,
}));
