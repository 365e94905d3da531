import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import FontAwesome5_Solid from '@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = { Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold, FontAwesome5_Solid };

/** Each weight is its own family: on Android, `fontWeight` replaces a loaded font with the system font. */
export const FONT_FAMILIES = {
  medium: 'Barlow_500Medium',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  icons: 'FontAwesome5_Solid',
};

export const MAX_FONT_SCALE = 2;
/** Large text scales less than body text, as in both platforms' own type scales. */
export const MAX_DISPLAY_FONT_SCALE = 1.3;

export const TEXT_VARIANTS = StyleSheet.create({
  hero: { fontFamily: FONT_FAMILIES.bold, fontSize: 34, lineHeight: 39 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 27 },
  subheading: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, lineHeight: 23 },
  emphasis: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22 },
  amount: { fontFamily: FONT_FAMILIES.bold, fontSize: 17, lineHeight: 22, fontVariant: ['tabular-nums'] },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 18 },
  /** Nested in a larger text, whose line height it inherits. */
  unit: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14 },
  small: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_VARIANTS;
