import Ionicons from '@expo/vector-icons/Ionicons';

/** Inter is built into the app, so only the icons have to load. */
export const loadFonts = (): Promise<void> => Ionicons.loadFont();
