import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { InkText } from '../../components/wallpaper/InkText';
import { formatClock, formatDate } from '../../domain/format';
import { useClock } from '../../store/clock';
import { useLiveId } from './controls';

export const Clock = memo(function Clock({ isCentred }: { isCentred: boolean }): ReactElement {
  const { wall, uses24HourClock } = useClock();
  const { width, height } = useSafeAreaFrame();
  const size = Math.round(Math.min(96, width * 0.24, height * 0.115));
  return (
    <View style={isCentred ? styles.centred : styles.leading}>
      <InkText
        area="clock"
        variant="clock"
        testID={useLiveId('home-clock')}
        allowFontScaling={false}
        style={{
          fontSize: size,
          lineHeight: size + 8,
          letterSpacing: -size / 24,
          marginLeft: -size / 24,
        }}
      >
        {formatClock(wall, uses24HourClock)}
      </InkText>
      <InkText area="clock" style={isCentred && styles.centredText}>
        {formatDate(wall)}
      </InkText>
    </View>
  );
});

const styles = StyleSheet.create({
  leading: { alignItems: 'flex-start' },
  centred: { alignItems: 'center' },
  centredText: { textAlign: 'center' },
});
