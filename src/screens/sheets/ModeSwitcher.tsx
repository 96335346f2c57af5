import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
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
import { useStateAtOpening } from '../../hooks/useStateAtOpening';
import { switchMode } from '../../store/modes';
import { closeSheet, closing, openSheet } from '../../store/ui';
import { useTheme } from '../../theme/ThemeProvider';
import { useTileBasis } from '../../theme/tiles';
import { radius, space } from '../../theme/tokens';

export function ModeSwitcher(): ReactElement {
  const theme = useTheme();
  const navigation = useNavigation();
  const state = useStateAtOpening();
  const flexBasis = useTileBasis();

  function choose(modeId: ModeId): void {
    if (modeId === 'detox') return openSheet({ kind: 'detox' });
    closeSheet();
    switchMode(modeId);
  }

  return (
    <>
      <Heading title="Switch mode" />
      <View style={styles.tiles}>
        {MODE_IDS.map((modeId) => {
          const isActive = modeId === state.active.modeId;
          const count = countOf(appsOf(state, modeId).length, 'app');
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
