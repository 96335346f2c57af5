import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { Fade } from '../components/Fade';
import { Label } from '../components/Label';
import { prepare } from '../store/lifecycle';
import { save } from '../store/persistence';
import { useUi, type StorageTrouble } from '../store/ui';
import { useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';

const SHOWN_MS = 5000;
/** Clears Home's dock and a page's main button. */
const ABOVE_CONTROLS = 88;

const TROUBLES: Record<StorageTrouble, { text: string; retry?: () => void }> = {
  partlyRead: {
    text: "Part of your setup couldn't be read, so defaults stand in for it. Nothing was erased.",
  },
  notRead: {
    text: "Your setup couldn't be read. Until it can be, changes won't be saved.",
    retry: prepare,
  },
  notWritten: {
    text: "Your latest changes couldn't be saved. They last until the launcher restarts.",
    retry: save,
  },
};

function Notice({ text, children }: { text: string; children?: ReactNode }): ReactElement {
  const theme = useTheme();
  return (
    <Fade
      rise={space.sm}
      style={[styles.notice, { backgroundColor: theme.text }, !children && styles.inert]}
    >
      <Label variant="subhead" role="alert" aria-live="assertive" color={theme.page}>
        {text}
      </Label>
      {children}
    </Fade>
  );
}

/** Messages over whatever screen is showing. */
export function Notices(): ReactElement | null {
  const notice = useUi((ui) => ui.notice);
  const trouble = useUi((ui) => ui.storageTrouble && TROUBLES[ui.storageTrouble]);
  const colors = { text: useTheme().page };
  const marginBottom = useSafeAreaInsets().bottom + ABOVE_CONTROLS;
  useEffect(() => {
    if (!notice) return undefined;
    const timer = setTimeout(() => useUi.setState({ notice: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <View style={[styles.stack, { marginBottom }]}>
        {notice && <Notice text={notice.text} />}
        {trouble && (
          <Notice text={trouble.text}>
            <View style={styles.buttons}>
              <Button
                title="Dismiss"
                colors={colors}
                onPress={() => useUi.setState({ storageTrouble: null })}
              />
              {trouble.retry && (
                <Button title="Retry" colors={colors} onPress={() => trouble.retry?.()} />
              )}
            </View>
          </Notice>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none', position: 'absolute' },
  stack: { gap: space.sm, marginHorizontal: space.md, pointerEvents: 'box-none' },
  notice: { borderRadius: radius.lg, padding: space.md },
  inert: { pointerEvents: 'none' },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    margin: -space.sm,
    marginTop: 0,
  },
});
