import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';

export function StepMarks({ index, count }: { index: number; count: number }): ReactElement {
  const { accent, separator } = useTheme();
  return (
    <View style={styles.dots} accessible role="img" aria-label={`Step ${index + 1} of ${count}`}>
      {Array.from({ length: count }, (_, page) => (
        <View
          key={page}
          style={[styles.dot, { backgroundColor: page === index ? accent : separator }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: space.sm, justifyContent: 'center' },
  dot: { borderRadius: radius.pill, height: 8, width: 8 },
});
