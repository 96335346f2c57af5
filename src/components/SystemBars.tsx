import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { Tone } from '../domain/wallpaper/cover';
import { useTheme } from '../theme/ThemeProvider';

/** Sets the colour of the bars' icons, by default for the theme's page. The last mounted wins. */
export function SystemBars({
  status,
  navigation,
}: {
  status?: Tone;
  navigation?: Tone;
}): ReactElement {
  const onPage = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={status ?? onPage} />
      <NavigationBar style={navigation ?? onPage} />
    </>
  );
}

/** The library skips a style that it has sent before, though a new activity has never had it. */
export function resendNavigationBarStyle(): void {
  if (Platform.OS !== 'android') return;
  NavigationBar.setStyle('dark');
  NavigationBar.setStyle('light');
}
