import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { StyleSheet } from 'react-native';

export const fontAssets = { BarlowCondensed_600SemiBold, Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

/** Each weight is its own family: Android does not select among loaded fonts by `fontWeight`. */
export const fontFamilies = {
  condensed: 'BarlowCondensed_600SemiBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof fontAssets>;

export const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamilies.condensed, fontSize: 52, lineHeight: 56 },
  title: { fontFamily: fontFamilies.condensed, fontSize: 38, lineHeight: 44 },
  figure: { fontFamily: fontFamilies.condensed, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.condensed, fontSize: 24, lineHeight: 30 },
  tileTitle: { fontFamily: fontFamilies.condensed, fontSize: 19, lineHeight: 23 },
  navigationTitle: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof textStyles;
