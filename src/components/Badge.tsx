import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius } from '../theme/tokens';
import { Label } from './Label';

interface Props {
  count: number;
  fill: string;
  text: string;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, fill, text, style }: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      <Label variant="badge" color={text}>
        {count > 99 ? '99+' : count}
      </Label>
    </View>
  );
}

export const withBadge = (name: string, count: number): string =>
  count > 0 ? `${name}, ${count} new` : name;

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radius.sm + 1,
    justifyContent: 'center',
    minHeight: 18,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 2,
  },
});
