import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../components/Button';
import { Heading } from '../components/Heading';
import { openSystemPage } from '../store/access';
import { closeEverything } from '../store/ui';
import { useTheme } from '../theme/ThemeProvider';
import { space } from '../theme/tokens';

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const theme = useTheme();
  return (
    <ScrollView style={{ backgroundColor: theme.page }} contentContainerStyle={styles.page}>
      <Heading title="Something went wrong">Your setup is safe.</Heading>
      <Button
        title="Back to Home"
        onPress={() => {
          closeEverything();
          onRetry();
        }}
      />
      <Button
        kind="tinted"
        title="Choose another launcher"
        onPress={() => openSystemPage('home')}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.md, justifyContent: 'center', padding: space.lg },
});
