import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Heading } from '../../components/Heading';
import { Icon } from '../../components/Icon';
import { Label } from '../../components/Label';
import { MODE_ICONS } from '../../components/modeIcons';
import { Touchable } from '../../components/Touchable';
import { countOf } from '../../domain/format';
import { appsOf } from '../../domain/items';
import { MODE_NAMES } from '../../domain/modes';
import { MODE_IDS } from '../../domain/schema';
import type { ModeId } from '../../domain/types';
import { useLayout } from '../../hooks/useLayout';
import { switchMode } from '../../store/modes';
import { useStored } from '../../store/stored';
import { closeSheet, closing } from '../../store/ui';
import { useTextScale } from '../../theme/textScale';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { DetoxDurations } from './DetoxDurations';

export function ModeSwitcher(): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const layout = useLayout();
  // The sheet slides away as it was, and leaves the frame to the Home that is arriving.
  const [activeId] = useState(useStored.getState().active.modeId);
  const [asksDuration, setAsksDuration] = useState(false);
  const scale = useTextScale();
  const flexBasis = scale > 1.6 ? '100%' : scale > 1.1 ? '45%' : '30%';
  if (asksDuration) return <DetoxDurations />;

  function choose(modeId: ModeId): void {
    if (modeId === 'detox') return setAsksDuration(true);
    closeSheet();
    switchMode(modeId);
  }

  return (
    <>
      <Heading title="Switch mode" />
      <View style={styles.tiles}>
        {MODE_IDS.map((modeId) => {
          const isActive = modeId === activeId;
          const count = countOf(appsOf(layout, modeId).length, 'app');
          return (
            <Touchable
              key={modeId}
              testID={`mode-tile:${modeId}`}
              label={`${MODE_NAMES[modeId]}, ${count}`}
              aria-selected={isActive}
              onPress={() => choose(modeId)}
              style={[
                styles.tile,
                { backgroundColor: isActive ? theme.accent : theme.card, flexBasis },
              ]}
            >
              <Icon
                name={MODE_ICONS[modeId]}
                size={26}
                color={isActive ? theme.onAccent : theme.accent}
              />
              <View>
                <Label variant="bodyStrong" color={isActive ? theme.onAccent : theme.text}>
                  {MODE_NAMES[modeId]}
                </Label>
                <Label variant="footnote" color={isActive ? theme.onAccent : theme.secondary}>
                  {count}
                </Label>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Button
        kind="plain"
        title="Edit modes"
        onPress={closing(() => navigation.navigate('Modes'))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { borderRadius: radius.lg, flexGrow: 1, gap: 20, padding: 14 },
});
