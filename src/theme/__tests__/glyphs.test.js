import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import { GLYPHS } from '../glyphs';

test('each glyph is the one that the installed font has under that name', () => {
  expect(ionicons).toMatchObject(GLYPHS);
});
