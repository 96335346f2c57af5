import { expect, test } from './support/test.mjs';

const NINE = 'bank books browser calculator calendar camera chatter clips clock'.split(' ');

test.beforeEach(async ({ phone }) => {
  await phone.page.evaluate(() => localStorage.clear());
  await phone.page.reload();
});

test('onboarding takes no fewer than 3 apps and no more than 8', async ({ phone }) => {
  await phone.tap('onboarding-next', 'onboarding-next', 'onboarding-next');
  await phone.pick(NINE.slice(0, 2));
  await phone.tap('onboarding-next');
  await expect(phone.text('Choose at least 3 apps.')).toBeVisible();
  await phone.pick(NINE.slice(2));
  await expect(phone.text(/8 at most/)).toBeVisible();
  await phone.tap('onboarding-next');
  await expect(phone.appsIn('home-items')).toHaveCount(8);
});

test('Back turns a page back, and a restart stays on the page', async ({ phone }) => {
  await phone.tap('onboarding-next', 'onboarding-next', 'onboarding-next');
  await phone.pick(['bank']);
  await phone.back();
  await phone.tap('onboarding-next');
  await expect(phone.text(/1 chosen/)).toBeVisible();
  await phone.back();
  await phone.page.reload();
  await expect(phone.text('Two optional extras')).toBeVisible();
});

test('at 200% on a small screen, there is room to pick apps', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.scaleText(200);
  await phone.tap('onboarding-next', 'onboarding-next', 'onboarding-next');
  await expect(phone.app('browser', 'picker-list')).toBeInViewport({ ratio: 0.9 });
});
