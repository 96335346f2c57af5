import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Group } from '../../components/Group';
import { Label } from '../../components/Label';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Swatch } from '../../components/Swatch';
import { MODE_NAMES } from '../../domain/modes';
import type { WallpaperTarget } from '../../domain/types';
import { wallpaperOf } from '../../domain/wallpaper/choice';
import { useStored } from '../../store/stored';
import { setWallpaper } from '../../store/wallpaper';
import { choosePhoto, setCandidate, useDraft } from '../../store/wallpaperDraft';
import { verticalFill } from '../../theme/gradientStyle';
import { useTheme } from '../../theme/ThemeProvider';
import { space } from '../../theme/tokens';
import { COLOR_CHOICES, GRADIENT_CHOICES } from '../../theme/wallpapers';

const SHELVES = { Gradients: GRADIENT_CHOICES, Colours: COLOR_CHOICES };

export function WallpaperChoiceScreen({
  route,
}: StaticScreenProps<{ target: WallpaperTarget }>): ReactElement {
  const { target } = route.params;
  const theme = useTheme();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const screen = useSafeAreaFrame();
  const current = useStored((state) => wallpaperOf(state, target));
  const { candidate, isWorking, error } = useDraft();
  const isGlobal = target === 'global';

  useEffect(() => {
    if (candidate) navigation.navigate('WallpaperPreview', { target });
  }, [candidate, navigation, target]);
  useEffect(() => () => setCandidate(null), []);
  const isBusy = isWorking && isFocused;

  return (
    <Page title={isGlobal ? 'Wallpaper' : `${MODE_NAMES[target]} wallpaper`}>
      <Group
        note={
          isGlobal
            ? 'Shown in every mode that has no wallpaper of its own. Text adapts to stay readable.'
            : undefined
        }
      >
        <Row
          testID="wallpaper-choose-photo"
          icon="images-outline"
          title={isBusy ? 'Preparing your photo…' : 'Choose a photo'}
          trailing={isBusy && <ActivityIndicator color={theme.accent} />}
          disabled={isBusy}
          onPress={() => choosePhoto(target, screen)}
        />
        {current !== null && (
          <Row
            testID="wallpaper-remove"
            icon="close-circle-outline"
            title={isGlobal ? 'Remove wallpaper' : 'Use the global wallpaper'}
            onPress={() => setWallpaper(target, null)}
          />
        )}
      </Group>
      {error !== null && (
        <Label
          testID="wallpaper-error"
          variant="subhead"
          tone="danger"
          role="alert"
          style={styles.error}
        >
          {error}
        </Label>
      )}
      {Object.entries(SHELVES).map(([title, choices]) => (
        <Group key={title} title={title}>
          <View role="radiogroup" aria-label={title} style={styles.shelf}>
            {choices.map(({ uri, name, colors }) => (
              <Swatch
                key={uri}
                shape="screen"
                name={name}
                isChosen={uri === current}
                onPress={() => setCandidate(uri)}
                fill={verticalFill(colors)}
                style={styles.swatch}
              />
            ))}
          </View>
        </Group>
      ))}
    </Page>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: space.md },
  shelf: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    padding: 12,
    rowGap: 12,
  },
  swatch: { width: '32%' },
});
