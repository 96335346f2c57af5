import * as fc from 'fast-check';

import { expect, test } from './support/test.mjs';
import { stepsFor } from './support/walk.mjs';

/** WALKS=40 goes much further than a test run has time for. */
const WALKS = Number(process.env.WALKS ?? 3);
const OUTINGS = 8;
const STEPS = 14;
const SETUP = ['modes', 'folders', 'appPrefs', 'widgets', 'settings'];
const STARTS = [
  'Modes',
  'Wallpaper',
  'Folders',
  'Widgets',
  'Gestures',
  'Mindful Open',
  'Timers',
  'Backup and restore',
];

function randomFrom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 20 * OUTINGS * STEPS });
  return () => numbers.pop() / 10_000;
}

const stored = (page, names) =>
  page.evaluate((all) => all.map((name) => JSON.parse(localStorage[`launcher:v1:${name}`])), names);

const homeOf = async (phone) => ({
  mode: await phone.id('mode-chip').textContent(),
  items: await phone.appsIn('home-items').allTextContents(),
  ink: await phone.id('home-clock').evaluate((node) => getComputedStyle(node).color),
});

for (let seed = 1; seed <= WALKS; seed++) {
  test(`random walk ${seed} never crashes, strands the owner or loses setup`, async ({ phone }) => {
    test.slow();
    const { page } = phone;
    const random = randomFrom(seed);
    const nextStep = await stepsFor(phone, random);
    const failure = phone.text(/Something went wrong|setup couldn't be read|couldn't be saved/);
    const trail = [];

    for (let outing = 0; outing < OUTINGS; outing++) {
      // Left to chance, few walks would reach the screens behind Settings.
      const start = STARTS[Math.floor(random() * STARTS.length * 2)];
      if (start) await phone.settings(start);
      trail.push(`from ${start ?? 'Home'}`);
      for (let count = 0; count < STEPS; count++) {
        const { edits, take } = nextStep();
        if (!edits) await expect(page.getByRole('progressbar')).toHaveCount(0);
        const before = await stored(page, SETUP);
        trail.push(await take());
        const story = trail.slice(-STEPS).join(' → ');
        await expect(failure, story).toHaveCount(0);
        if (!edits) expect(await stored(page, SETUP), story).toEqual(before);
      }

      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await phone.home();
      const story = trail.slice(-STEPS).join(' → ');
      await phone.id('mode-chip').tap({ trial: true });
      const before = await homeOf(phone);
      await phone.restart();
      await expect.poll(() => homeOf(phone), story).toEqual(before);
      const used = JSON.stringify(await stored(page, [...SETUP, 'snapshot'])).match(
        /photo:[\w-]+/g,
      );
      await expect
        .poll(async () => new Set((await phone.keptPhotos()).map((id) => `photo:${id}`)), story)
        .toEqual(new Set(used));
    }
    await test.info().attach('steps', { body: trail.join('\n') });
  });
}
