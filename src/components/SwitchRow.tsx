import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { radius } from '../theme/tokens';
import { Row, type RowProps } from './Row';

interface Props extends Omit<RowProps, 'onPress' | 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...props }: Props): ReactElement {
  const theme = useTheme();
  const track = { backgroundColor: isOn ? theme.accent : theme.separator };
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, track, isOn && styles.on]}>
          <View style={[styles.thumb, { backgroundColor: theme.switchThumb }]} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, padding: 3, width: 48 },
  on: { alignItems: 'flex-end' },
  thumb: { borderRadius: radius.pill, height: 24, width: 24 },
});
