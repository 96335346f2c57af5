/** The files that app.json builds into the Android app, by family. */
const FILES: Record<string, string> = {
  Inter_300Light: require('@expo-google-fonts/inter/300Light/Inter_300Light.ttf'),
  Inter_400Regular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  Inter_600SemiBold: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  Ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
};

export const loadFonts = (): Promise<unknown> =>
  Promise.all(
    Object.entries(FILES).map(([family, address]) => {
      const face = new FontFace(family, `url("${address}")`);
      document.fonts.add(face);
      return face.load();
    }),
  );
