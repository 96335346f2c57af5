import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, space, TOUCH_TARGET } from '../theme/tokens';
import { Label } from './Label';

interface Props {
  name: string;
  isChosen: boolean;
  onPress: () => void;
  /** A dot has no caption. */
  shape: 'dot' | 'screen';
  fill?: StyleProp<ViewStyle>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A sample of a colour, theme or wallpaper, ringed while it is the chosen one. */
export function Swatch({
  name,
  isChosen,
  onPress,
  shape,
  fill,
  style,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const isDot = shape === 'dot';
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={isChosen}
      onPress={onPress}
      style={({ pressed }) => [styles.swatch, pressed && styles.pressed, style]}
    >
      <View
        style={[styles.ring, isDot && styles.dotRing, isChosen && { borderColor: theme.accent }]}
      >
        <View style={[styles.sample, styles[shape], { borderColor: theme.separator }, fill]}>
          {children}
        </View>
      </View>
      {!isDot && (
        <Label variant="footnote" tone={isChosen ? 'accent' : 'secondary'} style={styles.name}>
          {name}
        </Label>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  swatch: { gap: space.xs, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  ring: { borderColor: 'transparent', borderRadius: radius.lg, borderWidth: 2, padding: 2 },
  dotRing: { borderRadius: radius.pill, padding: 4 },
  sample: { borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
  dot: { borderRadius: radius.pill, height: 36, width: 36 },
  screen: { aspectRatio: 0.72, borderRadius: radius.md },
  name: { paddingHorizontal: space.xs, textAlign: 'center' },
});
