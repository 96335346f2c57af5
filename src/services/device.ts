import { deviceApps } from '../../modules/device-apps/src';
import type { Moment } from '../domain/time';

export { deviceApps as device };

export const present = (): Moment => ({
  now: deviceApps.now(),
  zone: (instant) => deviceApps.utcOffsetAt(instant),
});

export const newId = (): string =>
  deviceApps.now().toString(36) + Math.random().toString(36).slice(2, 10);
