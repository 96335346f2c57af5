import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Label } from '../../components/Label';
import { Touchable } from '../../components/Touchable';
import { InkCard } from '../../components/wallpaper/InkCard';
import { useInk } from '../../components/wallpaper/inkContext';
import { MODE_NAMES } from '../../domain/modes';
import type { ModeId } from '../../domain/types';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { useLiveId, useRunAction } from './controls';

/** The mode chip, and a way to each place that the gestures lead, whatever they are set to. */
export const Dock = memo(function Dock({ modeId }: { modeId: ModeId }): ReactElement {
  const { text, accentOnCard } = useInk();
  const run = useRunAction();
  const name = MODE_NAMES[modeId];
  return (
    <View style={styles.dock}>
      <Touchable
        testID={useLiveId('mode-chip')}
        label={`${name} mode. Switch mode`}
        onPress={() => run('modes')}
      >
        <InkCard area="dock" style={[styles.pill, styles.chip]}>
          <View style={[styles.dot, { backgroundColor: accentOnCard }]} />
          <Label variant="subheadStrong" color={text}>
            {name}
          </Label>
        </InkCard>
      </Touchable>
      <InkCard area="dock" style={styles.pill}>
        <IconButton
          label="All apps"
          icon="search-outline"
          color={text}
          onPress={() => run('drawer')}
        />
        <IconButton
          label="Reflection"
          icon="pulse-outline"
          color={text}
          onPress={() => run('reflection')}
        />
        <IconButton
          label="Launcher settings"
          icon="options-outline"
          color={text}
          onPress={() => run('settings')}
        />
      </InkCard>
    </View>
  );
});

const styles = StyleSheet.create({
  dock: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    justifyContent: 'space-between',
    paddingBottom: space.md,
    paddingHorizontal: 20,
    paddingTop: space.sm,
  },
  pill: { alignItems: 'center', borderRadius: radius.pill, flexDirection: 'row' },
  chip: { gap: space.sm, minHeight: TOUCH_TARGET + 2, paddingHorizontal: 18 },
  dot: { borderRadius: radius.pill, height: 8, width: 8 },
});
