import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIALER_ID, SYSTEM_SETTINGS_ID } from '../../modules/device-apps/src/appIds';
import type { App } from '../domain/types';
import { useTheme } from '../theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

const CORNER_SHARE = 0.24;

/** What an empty Detox offers is not an installed app, and has no icon of its own. */
const OWN_GLYPHS = new Map<string, IconName>([
  [DIALER_ID, 'call-outline'],
  [SYSTEM_SETTINGS_ID, 'settings-outline'],
]);

export const tileStyle = (
  size: number,
): { width: number; height: number; borderRadius: number } => ({
  width: size,
  height: size,
  borderRadius: size * CORNER_SHARE,
});

export const AppIcon = memo(function AppIcon({
  app: { id, iconUri: uri },
  size = 32,
}: {
  app: App;
  size?: number;
}): ReactElement {
  const theme = useTheme();
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  return uri === null || uri === brokenUri ? (
    <View style={[styles.blank, tileStyle(size), { backgroundColor: theme.pressed }]}>
      <Icon name={OWN_GLYPHS.get(id) ?? 'apps-outline'} size={size / 2} color={theme.secondary} />
    </View>
  ) : (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      accessibilityLabel=""
      accessible={false}
      draggable={false}
      onError={() => setBrokenUri(uri)}
      style={tileStyle(size)}
    />
  );
});

const styles = StyleSheet.create({ blank: { alignItems: 'center', justifyContent: 'center' } });
