import {
  memo,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Easing, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modalize } from 'react-native-modalize';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, springs } from '../theme/motion';
import { useReducedMotion, useTheme } from '../theme/ThemeProvider';
import { radius, space } from '../theme/tokens';
import { Fade } from './Fade';

interface Props {
  /** A sheet opens once. Mount a new one to open it again. */
  isOpen: boolean;
  onClose: () => void;
  /** It has left the screen and can be unmounted. */
  onGone: () => void;
  children: ReactNode;
}

interface PanelProps extends Omit<Props, 'isOpen'> {
  ref: Ref<Modalize>;
  /** It starts to slide away, whether the owner dragged it or it was told to. */
  onLeave: () => void;
}

/** Does not render as it closes, which leaves that frame to whatever the sheet has changed. */
const Panel = memo(function Panel({
  ref,
  onClose,
  onLeave,
  onGone,
  children,
}: PanelProps): ReactElement {
  const theme = useTheme();
  const isReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const outsideFrame = useWindowDimensions().height - frame.height;
  const maxHeight = frame.height - insets.top - space.xxl;
  const [overflows, setOverflows] = useState(false);
  const scroll = useRef<ScrollView>(null);
  const timing = (duration: number): { duration: number; easing: (t: number) => number } => ({
    duration: isReduced ? durations.reduced : duration,
    easing: Easing.out(Easing.ease),
  });

  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <Modalize
        ref={ref}
        adjustToContentHeight
        withOverlay={false}
        // Content that overflows takes the drag for its scrolling.
        panGestureEnabled={!overflows}
        handlePosition="inside"
        modalTopOffset={outsideFrame + insets.top + space.lg}
        modalStyle={[styles.sheet, { backgroundColor: theme.page, borderColor: theme.separator }]}
        handleStyle={{ backgroundColor: theme.separator }}
        openAnimationConfig={{
          timing: timing(durations.enter),
          ...(!isReduced && { spring: springs.sheet }),
        }}
        closeAnimationConfig={{ timing: timing(durations.leave) }}
        onClose={onLeave}
        onClosed={onGone}
        onBackButtonPress={() => {
          onClose();
          return true;
        }}
      >
        <ScrollView
          ref={scroll}
          scrollEnabled={overflows}
          nestedScrollEnabled
          // One question gives way to the next in the same sheet, and is read from its top.
          onContentSizeChange={(_, height) => {
            if (overflows) scroll.current?.scrollTo({ y: 0, animated: false });
            setOverflows(height > maxHeight);
          }}
          style={{ maxHeight }}
        >
          <View role="dialog" style={[styles.content, { paddingBottom: insets.bottom + space.md }]}>
            {children}
          </View>
        </ScrollView>
      </Modalize>
    </View>
  );
});

/** The only user of react-native-modalize. */
export function Sheet({ isOpen, ...panel }: Props): ReactElement {
  const { onClose } = panel;
  const { scrim } = useTheme();
  const modal = useRef<Modalize>(null);
  const openedAt = useRef(0);
  const isLeaving = useRef(false);

  useEffect(() => {
    if (isOpen) {
      openedAt.current = performance.now();
      modal.current?.open();
    } else if (!isLeaving.current) {
      isLeaving.current = true;
      modal.current?.close();
    }
  }, [isOpen]);
  const onLeave = useCallback(() => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    onClose();
  }, [onClose]);

  return (
    <View style={[StyleSheet.absoluteFill, !isOpen && styles.leaving]} aria-hidden={!isOpen}>
      <Fade isVisible={isOpen} style={[styles.scrim, { backgroundColor: scrim }]}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          style={styles.scrim}
          // The second half of a double tap must not close what the first half opened.
          onPress={() => performance.now() - openedAt.current > durations.enter && onClose()}
        />
      </Fade>
      <Panel ref={modal} onLeave={onLeave} {...panel} />
    </View>
  );
}

const styles = StyleSheet.create({
  leaving: { pointerEvents: 'none' },
  passThrough: { pointerEvents: 'box-none' },
  scrim: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  content: { gap: space.md, paddingHorizontal: space.md, paddingTop: space.xl },
});
