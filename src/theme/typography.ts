// Plus Jakarta Sans, bundled. Phones can't derive one face from another, so each is a family.

import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_400Regular_Italic } from '@expo-google-fonts/plus-jakarta-sans/400Regular_Italic';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';

export const fonts = {
  regular: 'Jakarta400',
  italic: 'Jakarta400Italic',
  semibold: 'Jakarta600',
  bold: 'Jakarta700',
};

export const fontFiles = {
  [fonts.regular]: PlusJakartaSans_400Regular,
  [fonts.italic]: PlusJakartaSans_400Regular_Italic,
  [fonts.semibold]: PlusJakartaSans_600SemiBold,
  [fonts.bold]: PlusJakartaSans_700Bold,
};

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: face(fonts.bold, 28, 36),
  title: face(fonts.bold, 22, 29),
  section: face(fonts.bold, 18, 24),
  row: face(fonts.semibold, 15, 21),
  label: face(fonts.semibold, 14, 20),
  reading: face(fonts.regular, 16, 25),
  body: face(fonts.regular, 14, 21),
  caption: face(fonts.regular, 12, 17),
  tag: face(fonts.semibold, 12, 17),
};

export type TextVariant = keyof typeof typography;
