import type { DimensionValue } from 'react-native';

import { useTextScale } from './textScale';

/** The width of tiles that wrap: three to a row, and fewer as text grows. */
export function useTileBasis(): DimensionValue {
  const scale = useTextScale();
  return scale > 1.6 ? '100%' : scale > 1.1 ? '45%' : '30%';
}
