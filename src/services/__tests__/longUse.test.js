import AsyncStorage from '@react-native-async-storage/async-storage';

import { zoneOf } from '../../domain/__tests__/zones';
import { changeDay, cleanStreak, firstDayKept, pruneHistory } from '../../domain/days';
import { freshState } from '../../domain/defaults';
import { catchUp } from '../../domain/modes';
import { DAY, HOUR, todayOf } from '../../domain/time';
import { stageEvent, stageLogPruning } from '../eventLog';
import { loadState, stageChanges } from '../stateStorage';
import { flush } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const START = Date.parse('2026-01-01T08:00Z');
const [DAYS, OPENS] = [400, 300];
/** Only these last days log every open, since the log keeps 30; earlier ones log one. */
const FULLY_LOGGED_DAYS = 35;
const UNCLEAN_DAYS = [3, 20];
/** Berlin, then a move to New York in August. */
const zone = zoneOf(1, {
  '2026-03-29T01:00Z': 2,
  '2026-08-10T12:00Z': -4,
  '2026-11-01T06:00Z': -5,
});

test('400 days of 300 opens keep true totals and streak, in bounded storage', async () => {
  const defaults = freshState({ now: START, zone }, '#336699');
  let { state } = await loadState(defaults);
  const counted = new Map();
  let moment;

  for (let index = 0; index < DAYS; index++) {
    let days = Object.fromEntries(Object.entries(state.days).slice(-2));
    for (let open = 0; open < OPENS; open++) {
      const now = START + index * DAY + (open * DAY) / OPENS;
      moment = { now, zone };
      const distracting = open < (UNCLEAN_DAYS.includes(index) ? 4 : 3) ? 1 : 0;
      const today = todayOf(moment);
      days = changeDay(days, today, ({ opens, distractingOpens }) => ({
        opens: opens + 1,
        distractingOpens: distractingOpens + distracting,
      }));
      if (open === 0 || index >= DAYS - FULLY_LOGGED_DAYS) {
        const packageName = 'com.example.an.app.with.a.rather.long.name';
        await stageEvent(today, {
          id: String(now).padEnd(16, 'x'),
          ts: now,
          type: 'distractingOpen',
          packageName,
          modeId: 'personal',
        });
      }
      const dayNumber = Math.floor((now + zone(now)) / DAY);
      const [opens, distractions] = counted.get(dayNumber) ?? [0, 0];
      counted.set(dayNumber, [opens + 1, distractions + distracting]);
    }
    const booked = { ...state, ...catchUp({ ...state, days: { ...state.days, ...days } }, moment) };
    const next = { ...booked, ...pruneHistory(booked, todayOf(moment)) };
    stageLogPruning(firstDayKept(todayOf(moment), 'events'));
    stageChanges(next, state);
    expect(await flush()).toBe(true);
    state = index % 50 === 49 ? (await loadState(defaults)).state : next;
  }

  const expected = [...counted.values()];
  const kept = Object.keys(state.days)
    .sort()
    .map((day) => state.days[day]);
  expect(kept.map((day) => [day.opens, day.distractingOpens])).toEqual(expected.slice(-365));
  const hours = kept.slice(0, -1).map(({ modeMs }) => modeMs.personal / HOUR);
  expect(hours.filter((length) => length !== 24)).toEqual([23, 30, 25]);
  const streak =
    expected.length - 1 - expected.findLastIndex(([, distractions]) => distractions > 3);
  expect(streak).toBeGreaterThan(365);
  expect(cleanStreak(state, todayOf(moment))).toBe(streak);

  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const sizes = rows.map(([key, text]) => key.length + text.length);
  expect(rows.filter(([key]) => key.includes(':events:'))).toHaveLength(30);
  expect(Math.max(...sizes)).toBeLessThan(2e6);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(6e6);
}, 120_000);
