import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import type { HomeModel } from '../../hooks/useHomeModel';
import { useTextScale } from '../../theme/textScale';
import { grid } from '../../theme/tokens';
import { useLiveId } from './controls';
import { HomeItem } from './HomeItem';

export function HomeItems({ entries, style }: Pick<HomeModel, 'entries' | 'style'>): ReactElement {
  const { width } = useSafeAreaFrame();
  const scale = useTextScale();
  const margin = Math.round(width * grid.marginShare);
  // Larger text needs wider cells, or most names would be cut short.
  const columns = scale > 1.6 ? 2 : scale > 1.2 ? 3 : 4;
  const cell = {
    width: Math.floor((width - 2 * margin) / columns),
    iconSize: Math.round(Math.min(72, width * grid.iconShare)),
  };
  return (
    <View testID={useLiveId('home-items')} style={style === 'icons' && styles.grid}>
      {entries.map((entry) => (
        <HomeItem key={entry.id} entry={entry} cell={style === 'icons' ? cell : undefined} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
