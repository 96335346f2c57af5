import { changeDay, cleanStreak } from '../days';
import { changeFrom } from '../reflection';
import { extend, extensionsLeft, isUsedUp, noteTrip } from '../timers';

const used = (usedMin) => ({ appId: 'video', limitMin: 30, usedMin });

describe('a timer', () => {
  test('runs out at its limit', () => {
    expect([isUsedUp([], used(29.9)), isUsedUp([], used(30))]).toEqual([false, true]);
  });

  test('is extended from the usage at that moment', () => {
    const timers = extend([], used(50));
    expect([isUsedUp(timers, used(54.9)), isUsedUp(timers, used(55))]).toEqual([false, true]);
  });

  test('has three extensions for each app', () => {
    const timers = [30, 35, 40].map(used).reduce(extend, []);
    expect([extensionsLeft(timers, 'video'), extensionsLeft(timers, 'chat')]).toEqual([0, 3]);
  });

  test('trips once for each limit or extension that runs out', () => {
    const tripped = noteTrip([], used(31));
    expect(tripped[0].trippedAtMin).toBe(30);
    expect(noteTrip(tripped, used(40))).toBe(tripped);
    const extended = extend(tripped, used(40));
    expect(noteTrip(extended, used(44))).toBe(extended);
    expect(noteTrip(extended, used(45))[0].trippedAtMin).toBe(45);
  });
});

test.each([
  ['counts from the first run', '2026-05-10', {}, 10],
  ['allows three distracting opens', '2026-05-07', { distractingOpens: 3 }, 10],
  ['restarts after a fourth', '2026-05-07', { distractingOpens: 4 }, 3],
  ['restarts after an extension', '2026-05-09', { timers: extend([], used(30)) }, 1],
  ['survives a limit that was respected', '2026-05-09', { timers: noteTrip([], used(30)) }, 10],
  ['leaves out a today that is not clean', '2026-05-10', { distractingOpens: 4 }, 9],
])('the streak %s', (_, day, summary, streak) => {
  const days = changeDay({}, day, () => summary);
  expect(cleanStreak({ days, cleanSince: '2026-05-01' }, '2026-05-10')).toBe(streak);
});

test.each([
  [0, 0, 'no change'],
  [10.2, 9.8, 'no change'],
  [0, 5, 'new'],
  [40, 50, '↑ 25%'],
  [40, 0, '↓ 100%'],
  [1000, 1001, '↑ 1%'],
])('from %d to %d reads "%s"', (yesterday, today, text) => {
  expect(changeFrom(yesterday, today)).toBe(text);
});
