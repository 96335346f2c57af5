import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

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
