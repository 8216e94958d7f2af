import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

const REGULAR = 'Inter_400Regular';
const MEDIUM = 'Inter_500Medium';
const SEMIBOLD = 'Inter_600SemiBold';
const BOLD = 'Inter_700Bold';

export const typography = {
  figure: { fontFamily: BOLD, fontSize: 64, lineHeight: 68, letterSpacing: -2.4 },
  figureCompact: { fontFamily: BOLD, fontSize: 38, lineHeight: 46, letterSpacing: -1.4 },
  heading: { fontFamily: SEMIBOLD, fontSize: 32, lineHeight: 37, letterSpacing: -1 },
  title: { fontFamily: SEMIBOLD, fontSize: 22, lineHeight: 27, letterSpacing: -0.5 },
  subtitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 22 },
  labelStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  // No line height: iOS misaligns the text of a single-line TextInput that has one.
  input: { fontFamily: REGULAR, fontSize: 15 },
} as const;

export type TextVariant = keyof typeof typography;
