import { createContext, useLayoutEffect, useState, type RefObject } from 'react';

import { sweep, type Box } from '../../domain/wallpaper/geometry';
import type { Area, AreaKind } from '../../theme/ink';

export interface Measurable {
  getBoundingClientRect(): Box;
}

export type NodeRef = RefObject<Measurable | null>;

export interface Scroller {
  viewport: NodeRef;
  content: NodeRef;
}

export interface Mark {
  node: NodeRef;
  area: string;
  kind: AreaKind;
  scroller: Scroller | null;
}

export interface Surveyor {
  /** Everything on the wallpaper that has to be readable. */
  marks: Set<Mark>;
  measure: () => void;
}

export const SurveyorContext = createContext<Surveyor>({ marks: new Set(), measure: () => {} });

function boxOf(node: NodeRef, origin: Box): Box {
  const { x, y, width, height } = node.current?.getBoundingClientRect() ?? origin;
  const whole = Math.round;
  return {
    x: whole(x - origin.x),
    y: whole(y - origin.y),
    width: whole(width),
    height: whole(height),
  };
}

/** Everywhere that a mark can be drawn, wherever its scroller happens to stand now. */
function reachOf({ node, scroller }: Mark, origin: Box): Box {
  const box = boxOf(node, origin);
  if (!scroller) return box;
  const [viewport, content] = [boxOf(scroller.viewport, origin), boxOf(scroller.content, origin)];
  const atRest = { ...box, y: box.y - content.y + viewport.y };
  return sweep(atRest, viewport, Math.max(0, content.height - viewport.height));
}

/**
 * Measures where the layout has really put each mark. It runs after every render of its caller and
 * before the paint, so no frame shows text without its veil.
 */
export function useAreas(root: NodeRef): [Record<string, Area>, Surveyor] {
  const [areas, setAreas] = useState<Record<string, Area>>({});
  const [surveyor] = useState((): Surveyor => {
    const marks = new Set<Mark>();
    let last = '{}';
    const measure = (): void => {
      const origin = root.current?.getBoundingClientRect();
      // Behind another screen there may be no layout; the last one still holds.
      if (!origin?.width) return;
      const next: Record<string, Area> = {};
      for (const mark of marks) {
        (next[mark.area] ??= { kind: mark.kind, boxes: [] }).boxes.push(reachOf(mark, origin));
      }
      if (last === (last = JSON.stringify(next))) return;
      setAreas(next);
    };
    return { marks, measure };
  });
  useLayoutEffect(() => surveyor.measure());
  return [areas, surveyor];
}
