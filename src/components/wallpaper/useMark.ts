import { createContext, use, useLayoutEffect, useRef, type RefObject } from 'react';

import type { AreaKind } from '../../theme/ink';
import { SurveyorContext, type Measurable, type Scroller } from './useAreas';

export const ScrollerContext = createContext<Scroller | null>(null);

/** Puts the element that takes the returned ref among those that the wallpaper must make readable. */
export function useMark<Node extends Measurable>(
  area: string,
  kind: AreaKind,
): RefObject<Node | null> {
  const node = useRef<Node>(null);
  const { marks } = use(SurveyorContext);
  const scroller = use(ScrollerContext);
  useLayoutEffect(() => {
    const mark = { node, area, kind, scroller };
    marks.add(mark);
    return () => void marks.delete(mark);
  }, [marks, area, kind, scroller]);
  return node;
}
