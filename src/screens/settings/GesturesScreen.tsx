import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choices } from '../../components/Choices';
import { Group } from '../../components/Group';
import { Page } from '../../components/Page';
import type { GestureAction, GestureName } from '../../domain/types';
import { usePhone } from '../../store/phone';
import { changeSettings } from '../../store/setup';
import { useStored } from '../../store/stored';
import { openSheet } from '../../store/ui';

const GESTURES: [GestureName, string][] = [
  ['swipeUp', 'Swipe up'],
  ['swipeDown', 'Swipe down'],
  ['swipeLeft', 'Swipe left'],
  ['doubleTap', 'Double-tap'],
];

const ACTION_NAMES: Record<GestureAction, string> = {
  drawer: 'All apps',
  modes: 'Modes',
  reflection: 'Reflection',
  settings: 'Settings',
  lock: 'Lock',
  none: 'Nothing',
};

export function GesturesScreen(): ReactElement {
  const gestures = useStored((state) => state.settings.gestures);
  const canLock = usePhone((phone) => phone.access.lock);

  function choose(gesture: GestureName, action: GestureAction): void {
    changeSettings({ gestures: { ...gestures, [gesture]: action } });
    if (action === 'lock' && !canLock) openSheet({ kind: 'lock' });
  }

  return (
    <Page title="Gestures">
      {GESTURES.map(([gesture, title]) => (
        <Group key={gesture} title={title}>
          <View style={styles.choices}>
            <Choices
              label={title}
              names={ACTION_NAMES}
              chosen={gestures[gesture]}
              onChoose={(action) => choose(gesture, action)}
            />
          </View>
        </Group>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({ choices: { padding: 12 } });
