import { changeDay } from './days';
import { formatMinutes } from './format';
import { KEEP_DAYS } from './limits';
import { DAY, MINUTE, splitByDay, type Moment } from './time';
import type { ActiveState, ModeId, StoredState } from './types';

export const MODE_NAMES: Record<ModeId, string> = {
  personal: 'Personal',
  work: 'Work',
  study: 'Study',
  sleep: 'Sleep',
  detox: 'Detox',
  travel: 'Travel',
};

/** In minutes; null lasts until it is ended. */
export const DETOX_DURATIONS = [30, 60, 120, 240, null];

type Timeline = Pick<StoredState, 'active' | 'days'>;

function book({ active, days }: Timeline, { now, zone }: Moment): Timeline {
  const from = Math.max(active.bookedUntil, now - KEEP_DAYS.summaries * DAY);
  for (const { day, ms } of splitByDay(from, now, zone)) {
    days = changeDay(days, day, ({ modeMs }) => ({
      modeMs: { ...modeMs, [active.modeId]: (modeMs[active.modeId] ?? 0) + ms },
    }));
  }
  return { active: { ...active, bookedUntil: Math.max(active.bookedUntil, now) }, days };
}

function enter(timeline: Timeline, modeId: ModeId, moment: Moment): Timeline {
  const { active, days } = book(timeline, moment);
  if (modeId === active.modeId) return { active, days };
  const entered = { modeId, previousModeId: active.modeId, switchedAt: moment.now };
  return { active: { ...active, ...entered, detoxEndsAt: null }, days };
}

export const modeAfterDetox = ({ previousModeId }: ActiveState): ModeId =>
  previousModeId === null || previousModeId === 'detox' ? 'personal' : previousModeId;

export const isDetoxOver = ({ detoxEndsAt }: ActiveState, now: number): boolean =>
  detoxEndsAt !== null && detoxEndsAt <= now;

/** Books mode time up to now, and ends a Detox at its deadline if that has passed. */
export function catchUp(timeline: Timeline, moment: Moment): Timeline {
  const { active } = timeline;
  if (!isDetoxOver(active, moment.now)) return book(timeline, moment);
  const deadline = { ...moment, now: active.detoxEndsAt ?? moment.now };
  const ended = enter(timeline, modeAfterDetox(active), deadline);
  return book({ ...ended, active: { ...ended.active, detoxEndsAt: null } }, moment);
}

/** Choosing Detox during Detox moves only its end. */
export function switchTo(
  timeline: Timeline,
  modeId: ModeId,
  moment: Moment,
  detoxMinutes: number | null = null,
): Timeline {
  const { active, days } = enter(catchUp(timeline, moment), modeId, moment);
  const timed = modeId === 'detox' && detoxMinutes !== null;
  const detoxEndsAt = timed ? moment.now + detoxMinutes * MINUTE : null;
  return { active: { ...active, detoxEndsAt }, days };
}

export function detoxStatus(
  { detoxEndsAt, switchedAt }: Pick<ActiveState, 'detoxEndsAt' | 'switchedAt'>,
  now: number,
): string {
  return detoxEndsAt === null
    ? `${formatMinutes(Math.max(0, Math.floor((now - switchedAt) / MINUTE)))} so far`
    : `${formatMinutes(Math.max(0, Math.ceil((detoxEndsAt - now) / MINUTE)))} left`;
}
