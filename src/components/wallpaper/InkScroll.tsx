import {
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SurveyorContext } from './useAreas';
import { ScrollerContext } from './useMark';

interface Props {
  contentStyle: StyleProp<ViewStyle>;
  /** It goes back to its top when this changes. */
  scrollKey: string;
  onOverflow?: (overflows: boolean) => void;
  children: ReactNode;
}

/** Scrolls only if it must. What is inside is made readable over all of its travel. */
export function InkScroll({ contentStyle, scrollKey, onOverflow, children }: Props): ReactElement {
  const viewport = useRef<View>(null);
  const content = useRef<View>(null);
  const scroller = useMemo(() => ({ viewport, content }), []);
  const { measure } = use(SurveyorContext);
  const [overflows, setOverflows] = useState(false);
  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    if (overflows) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [scrollKey, overflows]);

  function onLayout(): void {
    const [outer, inner] = [viewport, content].map(
      (node) => node.current?.getBoundingClientRect().height,
    );
    if (!outer || !inner) return;
    setOverflows(inner > outer + 1);
    onOverflow?.(inner > outer + 1);
    measure();
  }

  return (
    <View ref={viewport} onLayout={onLayout} style={styles.viewport}>
      <ScrollView
        ref={scroll}
        scrollEnabled={overflows}
        showsVerticalScrollIndicator={false}
        style={overflows && styles.scrolling}
      >
        <View ref={content} onLayout={onLayout} style={contentStyle}>
          <ScrollerContext value={scroller}>{children}</ScrollerContext>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  // A browser keeps sideways swipes for itself unless it is told that only vertical ones scroll.
  scrolling: { touchAction: 'pan-y' } as ViewStyle,
});
