import { Platform, type ViewStyle } from 'react-native';

const PROPERTY = Platform.OS === 'web' ? 'backgroundImage' : 'experimental_backgroundImage';

/** Draws a CSS gradient as a view's background, in the same frame as the view. */
export const gradientStyle = (gradient: string): ViewStyle => ({ [PROPERTY]: gradient });

export const verticalFill = (colors: string[]): ViewStyle => ({
  backgroundColor: colors[0],
  ...(colors.length > 1 && gradientStyle(`linear-gradient(to bottom, ${colors.join(', ')})`)),
});
