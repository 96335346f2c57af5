import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { flush, openStorage, readValues, stage } from '../storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('a change whose key and spare are both damaged is reported as not saved', async () => {
  const damaged = [
    ['launcher:v1:folders', '[{'],
    ['launcher:v1:folders~spare', '[{'],
  ];
  await AsyncStorage.multiSet(damaged);
  await openStorage();
  await readValues([['folders', v.array(v.unknown())]]);
  stage('folders', []);
  expect(await flush()).toBe(false);
  expect(await AsyncStorage.multiGet(damaged.map(([key]) => key))).toEqual(damaged);
});
