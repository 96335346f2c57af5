import { useWindowDimensions } from 'react-native';

/** A size that follows the system's text setting. Android scales font sizes by itself. */
export const scalable = (size: number): number => size;

export const useTextScale = (): number => useWindowDimensions().fontScale;
