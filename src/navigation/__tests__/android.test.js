import { fireEvent, screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { emit, native, phone, renderLauncher, wait } from './renderLauncher';

const PERSONAL = { active: { modeId: 'personal', detoxEndsAt: null } };

// The first test pays for compiling the whole app.
jest.setTimeout(120_000);
afterEach(() => jest.restoreAllMocks());

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait();
}

/** Each library follows the last of its components to mount. */
const bars = () =>
  [StatusBar, NavigationBar].map((bar) => screen.UNSAFE_getAllByType(bar).at(-1).props.style);

test('version 1 storage opens on the mode after its Detox, and a tap starts the activity', async () => {
  await renderLauncher();
  await press('Work mode. Switch mode');
  await press(/^Personal, 4 apps/);
  await press('Meteo');
  expect(phone.started).toEqual([
    { packageName: 'com.example.meteo', className: 'com.example.meteo.Main', profile: null },
  ]);
});

test('the system bars follow the wallpaper on Home, and the theme on a page', async () => {
  await renderLauncher();
  expect(bars()).toEqual(['dark', 'dark']);
  await press('Launcher settings');
  expect(bars()).toEqual(['light', 'light']);
  await emit('homePressed');
  expect(bars()).toEqual(['dark', 'dark']);
  await press(/Switch mode/);
  await press(/^Sleep/);
  expect(bars()).toEqual(['light', 'light']);
});

test('each bar follows its own end of a photo, and a missing photo falls back', async () => {
  const whiteOverBlack = { mean: '/wA=', lightest: '/wA=', darkest: '/wA=' };
  const changes = {
    ...PERSONAL,
    'photos:lake': whiteOverBlack,
    settings: { globalWallpaperUri: 'color:#FFFFFF' },
  };
  const folder = new Directory(Paths.document, 'wallpapers');
  folder.create();
  new File(folder, 'lake.jpg').write('jpeg');
  await renderLauncher(changes);
  expect(bars()).toEqual(['dark', 'light']);

  screen.unmount();
  folder.delete();
  await renderLauncher(changes);
  expect(bars()).toEqual(['dark', 'dark']);
  expect(screen.getByTestId('home-clock')).toHaveStyle({ color: '#101010' });
});

test('the clock turns over on the minute, and follows the 12/24-hour setting', async () => {
  await renderLauncher();
  await wait(59_999 - (Date.now() % 60_000));
  expect(screen.getByTestId('home-clock')).toHaveTextContent('12:00');
  await wait(1);
  expect(screen.getByTestId('home-clock')).toHaveTextContent('12:01');
  await wait(3_600_000);
  expect(screen.getByTestId('home-clock')).toHaveTextContent('13:01');
  phone.uses24HourClock = false;
  await emit('clockChanged');
  expect(screen.getByTestId('home-clock')).toHaveTextContent('1:01');
});

test("a screen reader's long press opens an app's menu", async () => {
  await renderLauncher(PERSONAL);
  fireEvent(screen.getByRole('button', { name: 'Meteo' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  await wait();
  await press('Remove from Personal');
  expect(screen.queryByRole('button', { name: 'Meteo' })).toBeNull();
});

test('app updates behind another app cost one scan, on the way back', async () => {
  await renderLauncher(PERSONAL);
  const scan = jest.spyOn(native, 'scanActivities');
  await emit('paused');
  phone.activities[1].label = 'Weather';
  await emit('appsChanged');
  await emit('appsChanged');
  expect(scan).not.toHaveBeenCalled();
  await emit('resumed');
  await emit('resumed');
  expect(scan).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Weather' })).toBeOnTheScreen();
});

test('the usage check ticks only while a timer is set', async () => {
  await renderLauncher();
  expect(phone.ticking).toBe(true);
  await press('Launcher settings');
  await press('Timers');
  await press(/^Browser/);
  await press('Remove timer');
  expect(phone.ticking).toBe(false);
});

test.each([
  'Modes',
  'Wallpaper',
  'Folders',
  'Widgets',
  'Gestures',
  'Mindful Open',
  'Hidden apps',
  'Backup and restore',
  'About',
])('Settings leads to %s', async (name) => {
  await renderLauncher();
  await press('Launcher settings');
  await press(new RegExp(`^${name}`));
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
