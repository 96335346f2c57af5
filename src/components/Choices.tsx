import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { useTileBasis } from '../theme/tiles';
import { radius, space, TOUCH_TARGET } from '../theme/tokens';
import { Label } from './Label';

interface Props<Value extends string> {
  label: string;
  /** The name of each value, in order. */
  names: Record<Value, string>;
  chosen: Value;
  onChoose: (value: Value) => void;
}

/** A few pills, of which one is chosen. */
export function Choices<Value extends string>({
  label,
  names,
  chosen,
  onChoose,
}: Props<Value>): ReactElement {
  const theme = useTheme();
  const flexBasis = useTileBasis();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      {(Object.keys(names) as Value[]).map((value) => (
        <Pressable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={({ pressed }) => [
            styles.choice,
            {
              flexBasis,
              backgroundColor:
                value === chosen ? theme.accent : pressed ? theme.separator : theme.pressed,
            },
          ]}
        >
          <Label variant="subhead" color={value === chosen ? theme.onAccent : theme.text}>
            {names[value]}
          </Label>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: {
    alignItems: 'center',
    borderRadius: radius.pill,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
  },
});
