import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { Label } from '../components/Label';
import { scanApps } from '../store/apps';
import { usePhone } from '../store/phone';
import { space } from '../theme/tokens';

interface Props {
  query: string;
  hasListing: boolean;
  color: string;
  /** The list is cut down to the essentials of a Detox. */
  isDetox?: boolean;
}

/** Says why a list of apps is empty, and what to do about it. */
export function NoApps({ query, hasListing, color, isDetox }: Props): ReactElement {
  const scanFailed = usePhone((phone) => phone.scanFailed);
  const message = !hasListing
    ? "Your apps couldn't be listed. Your setup is safe."
    : query.trim() === ''
      ? 'No apps to show. Hidden apps are in Settings.'
      : isDetox
        ? 'During Detox, search finds only your essential apps.'
        : 'No app has that name.';
  return (
    <View style={styles.empty}>
      {hasListing || scanFailed ? (
        <Label color={color} style={styles.message}>
          {message}
        </Label>
      ) : (
        <ActivityIndicator color={color} aria-label="Looking for your apps" />
      )}
      {!hasListing && scanFailed && <Button title="Try again" onPress={scanApps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, padding: space.xl },
  message: { textAlign: 'center' },
});
