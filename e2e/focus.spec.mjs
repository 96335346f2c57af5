import { expect, test } from './support/test.mjs';

const MAPS = 'com.example.maps';

test('5: "Not now" opens nothing and counts a pause, from Home and the Drawer', async ({
  phone,
}) => {
  await phone.menu('maps', 'distracting');
  await phone.app('maps').tap();
  await phone.text('Not now').tap();
  await phone.drawer();
  await phone.app('maps', 'drawer-list').tap();
  await expect(phone.id('pause')).toBeVisible();
  await phone.back();
  expect(await phone.standIn('launches')).toEqual([]);
  await phone.swipe('left');
  await expect(phone.id('reflection-pauses')).toHaveText('2');
  await expect(phone.id('reflection-saved')).toHaveText('10');
});

test('6: a timer can be extended three times, from Home and the Drawer', async ({ phone }) => {
  await phone.menu('maps', 'timer');
  await phone.id('timer-minutes').fill('4');
  await phone.tap('timer-save');
  await expect(phone.text(/from 5 to 480/)).toBeVisible();
  await phone.id('timer-minutes').fill('5');
  await phone.tap('timer-save');
  for (const used of [5, 10, 15]) {
    await phone.standIn('setUsage', MAPS, used);
    if (used === 10) await phone.drawer();
    await phone.app('maps', used === 10 ? 'drawer-list' : 'home-items').tap();
    await expect(
      phone.text(`Today's limit for this app is used (${used} of 5 min).`),
    ).toBeVisible();
    await phone.text('5 more minutes').tap();
    await phone.home();
  }
  await phone.standIn('setUsage', MAPS, 20);
  await phone.app('maps').tap();
  await expect(phone.text(/resets at midnight/)).toBeVisible();
  await expect(phone.text('5 more minutes')).toHaveCount(0);
  expect(await phone.standIn('launches')).toEqual([MAPS, MAPS, MAPS]);
});

test('without usage access, Reflection shows only its own counts', async ({ phone }) => {
  await phone.standIn('setPermissions', { usage: false });
  await phone.app('maps').tap();
  await phone.reflection();
  await expect(phone.id('reflection-opens')).toHaveText('1');
  await expect(phone.text('Needs usage access')).toBeVisible();
  await expect(phone.id('reflection-screen')).toHaveCount(0);
});
