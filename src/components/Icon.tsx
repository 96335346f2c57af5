import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
