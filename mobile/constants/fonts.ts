import type { FontSource } from 'expo-font';
import { fontFamilies } from './theme';

export const fonts: Record<string, FontSource> = {
  [fontFamilies.regular]: require('../assets/fonts/Mukta-Regular.ttf'),
  [fontFamilies.semiBold]: require('../assets/fonts/Mukta-SemiBold.ttf'),
  [fontFamilies.bold]: require('../assets/fonts/Mukta-Bold.ttf'),
};
