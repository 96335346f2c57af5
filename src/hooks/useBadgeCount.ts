import { usePhone } from '../store/phone';

export const useBadgeCount = (appIds: string[]): number =>
  usePhone(({ badges }) => appIds.reduce((sum, id) => sum + (badges.get(id) ?? 0), 0));
