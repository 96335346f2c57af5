import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme/tokens';
import { Label } from './Label';

/** The top of a sheet or an empty page: a title, and perhaps a sentence. */
export function Heading({ title, children }: { title: string; children?: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Label variant="heading" role="heading" numberOfLines={3}>
        {title}
      </Label>
      {children !== undefined && (
        <Label variant="subhead" tone="secondary">
          {children}
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xs, paddingHorizontal: space.sm } });
