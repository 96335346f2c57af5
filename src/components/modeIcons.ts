import type { ModeId } from '../domain/types';
import type { IconName } from './Icon';

export const MODE_ICONS: Record<ModeId, IconName> = {
  personal: 'sunny-outline',
  work: 'briefcase-outline',
  study: 'book-outline',
  sleep: 'moon-outline',
  detox: 'leaf-outline',
  travel: 'airplane-outline',
};
