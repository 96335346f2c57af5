import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';

export const loadFonts = (): Promise<void> =>
  loadAsync({ Inter_300Light, Inter_400Regular, Inter_600SemiBold, ...Ionicons.font });
