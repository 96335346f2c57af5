import type { StoredState } from './types';

const DEFAULT_SESSION_MIN = 5;
const TOP_APPS = 5;

type UsageHistory = StoredState['usage'];

/** Over the usage that is kept, which is the last seven days. */
export function averageSessionMin(usage: UsageHistory, packageName: string): number {
  let minutes = 0;
  let opens = 0;
  for (const { apps } of Object.values(usage)) {
    minutes += apps[packageName]?.foregroundMin ?? 0;
    opens += apps[packageName]?.opens ?? 0;
  }
  return minutes > 0 && opens > 0 ? minutes / opens : DEFAULT_SESSION_MIN;
}

export function topApps(
  usage: UsageHistory[string] | undefined,
): { packageName: string; minutes: number }[] {
  return Object.entries(usage?.apps ?? {})
    .map(([packageName, { foregroundMin }]) => ({ packageName, minutes: foregroundMin }))
    .filter(({ minutes }) => Math.round(minutes) > 0)
    .sort((a, b) => b.minutes - a.minutes)
    .slice(0, TOP_APPS);
}

/** Compares the figures as they are shown, in whole numbers. */
export function changeFrom(yesterday: number, today: number): string {
  const [before, after] = [Math.round(yesterday), Math.round(today)];
  if (before === after) return 'no change';
  if (before === 0) return 'new';
  const percent = Math.max(1, Math.round((Math.abs(after - before) / before) * 100));
  return `${after > before ? '↑' : '↓'} ${percent}%`;
}
