import { KEEP_DAYS } from './limits';
import { addDays, daysBetween, type Day } from './time';
import type { Days, DaySummary, StoredState } from './types';

const MAX_CLEAN_DISTRACTIONS = 3;

const EMPTY_DAY: DaySummary = {
  opens: 0,
  distractingOpens: 0,
  pauses: 0,
  focusMinSaved: 0,
  screenMin: 0,
  modeMs: {},
  timers: [],
};

export const summaryOf = (days: Days, day: Day): DaySummary => days[day] ?? EMPTY_DAY;

export function changeDay(
  days: Days,
  day: Day,
  change: (summary: DaySummary) => Partial<DaySummary>,
): Days {
  const summary = summaryOf(days, day);
  return { ...days, [day]: { ...summary, ...change(summary) } };
}

export const isClean = ({ distractingOpens, timers }: DaySummary): boolean =>
  distractingOpens <= MAX_CLEAN_DISTRACTIONS && timers.every((timer) => timer.extensions === 0);

type History = Pick<StoredState, 'days' | 'usage' | 'cleanSince'>;

/** The first day of the clean run that lasts until just before `end`. */
function runStart({ days, cleanSince }: History, end: Day): Day {
  let start = cleanSince;
  for (const [day, summary] of Object.entries(days)) {
    if (day >= start && day < end && !isClean(summary)) start = addDays(day, 1);
  }
  return start;
}

/** Consecutive clean days ending yesterday, plus today if it is clean so far. */
export function cleanStreak(history: History, today: Day): number {
  const before = Math.max(0, daysBetween(runStart(history, today), today));
  return before + (isClean(summaryOf(history.days, today)) ? 1 : 0);
}

export const firstDayKept = (today: Day, kind: keyof typeof KEEP_DAYS): Day =>
  addDays(today, 1 - KEEP_DAYS[kind]);

function keepFrom<Value>(byDay: Record<Day, Value>, first: Day): Record<Day, Value> {
  if (Object.keys(byDay).every((day) => day >= first)) return byDay;
  return Object.fromEntries(Object.entries(byDay).filter(([day]) => day >= first));
}

/** Drops what is past its retention. `cleanSince` lets a streak outlive its summaries. */
export function pruneHistory(history: History, today: Day): History {
  const first = firstDayKept(today, 'summaries');
  return {
    days: keepFrom(history.days, first),
    usage: keepFrom(history.usage, firstDayKept(today, 'usage')),
    cleanSince: runStart(history, first),
  };
}
