import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius, TOUCH_TARGET } from '../theme/tokens';
import { Label } from './Label';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'label'> {
  title: string;
  /** For a screen reader, where the title alone would not say enough. */
  label?: string;
  kind?: 'filled' | 'tinted' | 'plain';
  /** Takes the place of `kind`, off the theme's own surfaces. */
  colors?: { fill?: string; text: string };
}

export function Button({
  title,
  label = title,
  kind = 'filled',
  colors,
  style,
  ...props
}: Props): ReactElement {
  const theme = useTheme();
  const { fill, text } =
    colors ??
    {
      filled: { fill: theme.accent, text: theme.onAccent },
      tinted: { fill: theme.pressed, text: theme.accent },
      plain: { fill: undefined, text: theme.accent },
    }[kind];
  return (
    <Touchable label={label} style={[styles.button, { backgroundColor: fill }, style]} {...props}>
      <Label variant="bodyStrong" color={text} style={styles.title}>
        {title}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.pill,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 20,
    paddingVertical: 12,
  },
  title: { alignSelf: 'center', textAlign: 'center' },
});
