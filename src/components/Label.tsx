import type { ReactElement, Ref } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { typography, type TextVariant } from '../theme/typography';

export interface LabelProps extends TextProps {
  variant?: TextVariant;
  tone?: 'text' | 'secondary' | 'accent' | 'danger';
  /** Takes the place of `tone`, off the theme's own surfaces. */
  color?: string;
  ref?: Ref<Text>;
}

export function Label({
  variant = 'body',
  tone = 'text',
  color,
  style,
  ...props
}: LabelProps): ReactElement {
  const theme = useTheme();
  return <Text style={[typography[variant], { color: color ?? theme[tone] }, style]} {...props} />;
}
