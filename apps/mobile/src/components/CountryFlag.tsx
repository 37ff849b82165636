import * as flagSvgs from 'country-flag-icons/string/3x2';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

const flagSvgsByCode: Record<string, string | undefined> = { ...flagSvgs };

export const CountryFlag = memo(function CountryFlag({
  countryCode,
  height = 12,
}: {
  countryCode: string;
  height?: number;
}) {
  const svg = flagSvgsByCode[countryCode];
  if (!svg) return null;
  return (
    <View aria-hidden style={{ borderRadius: height / 6, overflow: 'hidden' }}>
      <SvgXml xml={svg} width={height * 1.5} height={height} />
      <View style={[styles.outline, { borderRadius: height / 6 }]} />
    </View>
  );
});

// Separates a black or white stripe from the background.
const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'rgba(128, 128, 128, 0.45)',
  },
});
