import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { View } from 'react-native';

import { App } from '../../../App';
import { activity } from '../../../modules/device-apps/src/__tests__/fakeNative';
import STORED from '../../services/__tests__/fixtures/storage-v1.json';
import { prepare } from '../../store/lifecycle';
import { usePhone } from '../../store/phone';
import { useUi } from '../../store/ui';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const fake = require('../../../modules/device-apps/src/__tests__/fakeNative').createFakeNative();
  const native = { ...fake.native, fake };
  return {
    ...expo,
    requireNativeModule: (name) =>
      name === 'DeviceApps' ? native : expo.requireNativeModule(name),
    requireNativeView: (name) => name,
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Jest reports React Native 1000.0, which modalize takes for a release before 0.65.
jest.mock('react-native-modalize/lib/utils/libraries', () => ({
  isBelowRN65: false,
  isRNGH2: () => true,
}));

// Jest's views have no layout, so veils are judged in the browser tests.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 });

export const native = requireNativeModule('DeviceApps');
export const { phone } = native.fake;

const NOW = '2026-05-10T12:00:30Z';
const APPS = ['Browser', 'Meteo', 'Bank', 'Calculator', 'Calendar', 'Books'];

export const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Sends an event from the Kotlin module. */
export async function emit(name, body) {
  await act(async () => native.fake.emit(name, body));
  await wait();
}

/**
 * Starts the Android app, over faked native replies, on the storage that version 1 wrote.
 * `changes` has fields to lay over the stored objects, by name.
 */
export async function renderLauncher(changes = {}) {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  jest.spyOn(native, 'utcOffsetAt').mockReturnValue(0);
  phone.activities = APPS.map((label) => activity(`com.example.${label.toLowerCase()}`, { label }));
  Object.assign(phone, { started: [], uses24HourClock: true });
  phone.access.defaultHome = true;
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(
    Object.entries({ ...STORED, 'launcher:v1:pickingFor': null }).map(([key, value]) => {
      const change = changes[key.replace('launcher:v1:', '')];
      return [key, JSON.stringify(change ? { ...value, ...change } : value)];
    }),
  );
  for (const store of [useUi, usePhone]) store.setState(store.getInitialState());
  await prepare();
  render(<App />);
  await wait();
}
