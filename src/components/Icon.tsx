import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { GLYPHS } from '../theme/glyphs';
import { fonts } from '../theme/typography';

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/**
 * Always decoration: the control around it carries the label. The font is built into the app,
 * since the library's own component draws nothing until it has loaded one.
 */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{ color, fontFamily: fonts.icons, fontSize: size }}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}
