import * as fc from 'fast-check';
import * as v from 'valibot';

import { readBackup, writeBackup } from '../../domain/backup';
import { freshState } from '../../domain/defaults';
import { deleteFolder, saveFolder } from '../../domain/folders';
import { addApp } from '../../domain/items';
import { changePrefs, setupOf } from '../../domain/prefs';
import { Refusal } from '../../domain/Refusal';
import { MODE_IDS, setupSchema, THEME_IDS } from '../../domain/schema';
import FILE from './fixtures/backup-v1.json';

const TEXT = JSON.stringify(FILE, null, 2);
const UNREADABLE = "This backup can't be read";

function edited(path, value) {
  const file = JSON.parse(TEXT);
  const keys = path.split('.');
  keys.slice(0, -1).reduce((part, key) => part[key], file)[keys.at(-1)] = value;
  return JSON.stringify(file);
}

const pathsIn = (part) =>
  part && typeof part === 'object'
    ? Object.keys(part).flatMap((key) => [
        key,
        ...pathsIn(part[key]).map((rest) => `${key}.${rest}`),
      ])
    : [];

function outcomeOf(text) {
  try {
    return v.is(setupSchema, readBackup(text).setup) ? 'valid' : 'invalid';
  } catch (error) {
    return error instanceof Refusal ? error.message : error;
  }
}

test('a version 1 backup opens whole, with its widgets unbound', () => {
  const widgets = FILE.widgets.map((widget) => ({ ...widget, systemWidgetId: null }));
  expect(readBackup(TEXT)).toEqual({ setup: setupOf({ ...FILE, widgets }), photos: FILE.photos });
});

test('any setup that edits can reach comes back the same', () => {
  const appId = fc.integer({ min: 1, max: 30 }).map((number) => `com.example.app${number}`);
  const modeId = fc.constantFrom(...MODE_IDS.slice(0, 2));
  const name = fc.string({ unit: 'binary', maxLength: 23 }).map((text) => `F${text}`);
  const edit = fc.oneof(
    fc.tuple(modeId, appId).map((args) => (setup) => addApp(setup, ...args)),
    fc.tuple(modeId, fc.nat(5), name, fc.uniqueArray(appId)).map(
      ([mode, number, text, packageNames]) =>
        (setup) =>
          saveFolder(setup, { id: mode + number, modeId: mode, name: text, packageNames }),
    ),
    fc.constant((setup) => setup.folders[0] && deleteFolder(setup, setup.folders[0])),
    fc
      .tuple(
        appId,
        fc.record({
          distracting: fc.boolean(),
          dailyLimitMin: fc.option(fc.integer({ min: 5, max: 480 })),
        }),
      )
      .map((args) => (setup) => ({ appPrefs: changePrefs(setup.appPrefs, ...args) })),
    fc
      .constantFrom(...THEME_IDS)
      .map((theme) => (setup) => ({ settings: { ...setup.settings, theme } })),
  );
  const apply = (setup, change) => {
    try {
      return { ...setup, ...change(setup) };
    } catch (error) {
      if (error instanceof Refusal) return setup;
      throw error;
    }
  };
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 80, size: 'max' }), (edits) => {
      const setup = edits.reduce(apply, setupOf(freshState({ now: 0, zone: () => 0 }, '#336699')));
      expect(readBackup(writeBackup({ setup, photos: [] }, 0))).toEqual({ setup, photos: [] });
    }),
    { seed: 2 },
  );
});

test('a backup saved again by an editor reads the same', () => {
  const reorder = (_, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).reverse())
      : value;
  const text = `\ufeff${JSON.stringify(FILE, reorder, '\t').replaceAll('\n', '\r\n')}\r\n`;
  expect(readBackup(text)).toEqual(readBackup(TEXT));
});

test('a backup cut short is refused', () => {
  for (let end = 0; end < TEXT.length; end += 7)
    expect(outcomeOf(TEXT.slice(0, end))).toBe(UNREADABLE);
});

test.each([
  ['schemaVersion', 2],
  ['modes', FILE.modes.slice(1)],
  ['modes.1.id', 'personal'],
  ['modes.0.appIds.1', 'com.example.browser'],
  ['modes.0.wallpaperUri', 'file:///sdcard/photo.jpg'],
  ['settings.globalWallpaperUri', 'https://example.invalid/photo.jpg'],
  ['settings.pauseSeconds', 16],
  ['settings.pauseSeconds', '5'],
  ['appPrefs.0.dailyLimitMin', 4],
  ['appPrefs.0.dailyLimitMin', 481],
  ['folders.0.name', ' '],
  ['folders.0.packageNames.0', 'com.example.browser'],
  ['widgets.1', FILE.widgets[0]],
  ['widgets.0.heightCells', 7],
  ['photos', []],
  ['photos.1', FILE.photos[0]],
])('a bad %s is refused (case %#)', (path, value) => {
  expect(outcomeOf(edited(path, value))).toBe(UNREADABLE);
});

test('any value in any place is refused or gives a valid setup', () => {
  for (const path of pathsIn(FILE)) {
    for (const value of [undefined, null, true, -1, 0.5, 1e300, '', '__proto__', [], [null], {}]) {
      expect(['valid', UNREADABLE]).toContain(outcomeOf(edited(path, value)));
    }
  }
});

test('deep nesting and oversized text are refused', () => {
  const nested = '['.repeat(100_000) + ']'.repeat(100_000);
  expect(outcomeOf(edited('folders', 'HERE').replace('"HERE"', nested))).toBe(UNREADABLE);
  expect(outcomeOf(TEXT + ' '.repeat(32 * 1024 * 1024))).toBe(UNREADABLE);
});

test('a __proto__ key is ignored', () => {
  const backup = readBackup(TEXT.replaceAll('{', '{"__proto__":{"polluted":true},'));
  expect(backup).toEqual(readBackup(TEXT));
  expect(backup.setup.settings.polluted).toBeUndefined();
});
