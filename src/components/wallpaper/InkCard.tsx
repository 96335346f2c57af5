import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { AreaKind } from '../../theme/ink';
import { radius } from '../../theme/tokens';
import { useInk } from './inkContext';
import { useMark } from './useMark';

interface Props extends ViewProps {
  /** Cards with the same area share one fill. */
  area: string;
  kind?: AreaKind;
}

/** A translucent surface, dense enough for the ink's text colour wherever it lies. */
export function InkCard({ area, kind = 'card', style, ...props }: Props): ReactElement {
  const { fills, edge, outline } = useInk();
  const node = useMark<View>(area, kind);
  const rim = kind === 'card' && [styles.card, { borderColor: outline, borderTopColor: edge }];
  return <View ref={node} style={[rim, { backgroundColor: fills[area] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.xl, borderWidth: StyleSheet.hairlineWidth },
});
