import { Image } from 'expo-image';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';

const CORNER_SHARE = 0.24;

export const tileStyle = (
  size: number,
): { width: number; height: number; borderRadius: number } => ({
  width: size,
  height: size,
  borderRadius: size * CORNER_SHARE,
});

export const AppIcon = memo(function AppIcon({
  uri,
  size = 32,
}: {
  uri: string | null;
  size?: number;
}): ReactElement {
  const theme = useTheme();
  const [brokenUri, setBrokenUri] = useState<string | null>(null);
  return uri === null || uri === brokenUri ? (
    <View style={[styles.blank, tileStyle(size), { backgroundColor: theme.pressed }]}>
      <Icon name="apps-outline" size={size / 2} color={theme.secondary} />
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
