import AsyncStorage from '@react-native-async-storage/async-storage';

import { freshState } from '../../domain/defaults';
import { stageEvent } from '../eventLog';
import { loadState, stageChanges } from '../stateStorage';
import { flush } from '../storage';
import STORED from './fixtures/storage-v1.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const PREFIX = 'launcher:v1:';
const DEFAULTS = freshState({ now: 0, zone: () => 0 }, '#000000');
const SINGLES = Object.keys(DEFAULTS).filter((name) => PREFIX + name in STORED);
const WHOLE = {
  ...Object.fromEntries(SINGLES.map((name) => [name, STORED[PREFIX + name]])),
  days: { '2026-05-09': STORED[`${PREFIX}days:2026-05-09`] },
  usage: { '2026-05-09': STORED[`${PREFIX}usage:2026-05-09`] },
  photos: { lake: STORED[`${PREFIX}photos:lake`] },
};

beforeEach(async () => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries(STORED).map(([key, value]) => [key, JSON.stringify(value)]),
  );
});

test('version 1 storage opens whole', async () => {
  expect(await loadState(DEFAULTS)).toEqual({ state: WHOLE, unreadable: [] });
});

test('a version 1 event log is added to', async () => {
  const key = `${PREFIX}events:2026-05-09`;
  const event = { ...STORED[key][0], id: 'e3' };
  await loadState(DEFAULTS);
  await stageEvent('2026-05-09', event);
  await flush();
  expect(JSON.parse(await AsyncStorage.getItem(key))).toEqual([...STORED[key], event]);
});

describe.each(['{"cut', '42'])('a key that holds %s', (damage) => {
  test.each(SINGLES)('%s costs no other key and is never written over', async (name) => {
    await AsyncStorage.setItem(PREFIX + name, damage);
    const { state, unreadable } = await loadState(DEFAULTS);
    expect(unreadable).toEqual([name]);
    expect(state).toEqual({ ...WHOLE, [name]: DEFAULTS[name] });

    stageChanges(WHOLE, state);
    await flush();
    expect(await AsyncStorage.getItem(PREFIX + name)).toBe(damage);
    expect((await loadState(DEFAULTS)).state).toEqual(WHOLE);
  });
});
