import { png } from './support/images.mjs';
import { toneOf } from './support/pixels.mjs';
import { expect, FIRST_APPS, test } from './support/test.mjs';

const clockTone = (phone) => expect.poll(() => toneOf(phone.id('home-clock')));

async function exportBackup(phone) {
  await phone.settings('Backup and restore');
  const download = phone.page.waitForEvent('download');
  await phone.tap('backup-export');
  const path = await (await download).path();
  await phone.home();
  return path;
}

async function importBackup(phone, file, message) {
  await phone.settings('Backup and restore');
  await phone.giveFile('backup-import', file);
  await expect(phone.text(message)).toBeVisible();
  await phone.restart();
}

test('9: deleting a folder returns its apps to the mode', async ({ phone }) => {
  await phone.menu('camera', 'folder');
  await phone.id('folder-name').fill('Tools');
  await phone.pick(['maps']);
  await phone.tap('folder-save');
  await expect(phone.appsIn('home-items')).toHaveText(['Calendar', /^Tools/, 'Messages']);
  await phone.text('Tools').tap();
  await phone.button('Edit folder').tap();
  await phone.button('Delete folder').tap();
  await expect(phone.appsIn('home-items')).toHaveText(FIRST_APPS);
});

test('10: undoing a restore brings back the changed theme, after a restart', async ({ phone }) => {
  const backup = await exportBackup(phone);
  await phone.choose('Dark Calm');
  await importBackup(phone, backup, 'Backup restored');
  await clockTone(phone).toBe('dark');
  await phone.text('Undo restore').tap();
  await clockTone(phone).toBe('light');
});

test('11: a malformed backup is refused and changes nothing', async ({ phone }) => {
  const file = {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from('{"modes":'),
  };
  await importBackup(phone, file, "This backup can't be read");
  await expect(phone.appsIn('home-items')).toHaveText(FIRST_APPS);
});

test('a backup gives a fresh install the same Home, wallpaper included', async ({ phone }) => {
  await phone.setWallpaper(await png(() => 10));
  const backup = await exportBackup(phone);
  await phone.page.evaluate(() => localStorage.clear());
  await phone.page.reload();
  await phone.standIn('uninstall', 'com.example.maps');
  await phone.onboard(['bank', 'books', 'browser']);
  await importBackup(phone, backup, /Skipped 1 app/);
  await expect(phone.appsIn('home-items')).toHaveText(['Calendar', 'Camera', 'Messages']);
  await clockTone(phone).toBe('light');
  await phone.standIn('advanceClock', 24 * 60 + 1);
  await expect(phone.text('Undo restore')).toHaveCount(0);
});

test('a widget is placed, and removed by a long press', async ({ phone }) => {
  await phone.settings('Widgets');
  await phone.button('Add Forecast').tap();
  await phone.home();
  await phone.hold(phone.text('Forecast'));
  await phone.button('Remove widget').tap();
  await expect(phone.text('Forecast')).toHaveCount(0);
});

test('a failed write keeps the change and offers a retry', async ({ phone }) => {
  await phone.page.evaluate(() => {
    localStorage.setItem('isFull', 'yes');
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (...args) {
      if (this.isFull) throw new DOMException('Full', 'QuotaExceededError');
      setItem.apply(this, args);
    };
  });
  await phone.menu('maps', 'remove');
  await expect(phone.text(/couldn't be saved/)).toBeVisible();
  await phone.page.evaluate(() => localStorage.removeItem('isFull'));
  await phone.button('Retry').tap();
  await phone.restart();
  await expect(phone.appsIn('home-items')).toHaveText(['Calendar', 'Camera', 'Messages']);
});
