import { use, useLayoutEffect, useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';

import { Label, type LabelProps } from '../Label';
import { useTextColor } from './inkContext';
import { SurveyorContext } from './useAreas';
import { useMark } from './useMark';

interface Props extends Omit<LabelProps, 'tone' | 'color' | 'ref'> {
  /** Texts with the same area share one veil. */
  area: string;
  children: string;
}

/** Text that lies straight on the wallpaper. */
export function InkText({ area, children, ...props }: Props): ReactElement {
  const node = useMark<Text>(area, 'text');
  const { measure } = use(SurveyorContext);
  const measured = useRef(children);
  // The clock changes without the surface rendering, and may change its width as it does.
  useLayoutEffect(() => {
    if (measured.current !== children) measure();
    measured.current = children;
  }, [children, measure]);
  return (
    <Label ref={node} color={useTextColor()} {...props}>
      {children}
    </Label>
  );
}
