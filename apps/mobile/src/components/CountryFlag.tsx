import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../services/ServicesContext';
import { useLoadFailure } from '../services/useLoadFailure';

/** Shows only its outline until the image has loaded for the first time. */
export function CountryFlag({ countryCode, height = 12 }: { countryCode: string; height?: number }) {
  const flagUrl = `${useAdapters().apiUrl}/v1/countries/${countryCode}/flag.png`;
  const { retryCount, reportFailure } = useLoadFailure(flagUrl);
  return (
    <View aria-hidden style={{ borderRadius: height / 6, overflow: 'hidden' }}>
      <Image
        key={retryCount}
        recyclingKey={flagUrl}
        accessibilityLabel=""
        source={flagUrl}
        cachePolicy="memory-disk"
        onError={reportFailure}
        style={{ width: height * 1.5, height }}
      />
      <View style={[styles.outline, { borderRadius: height / 6 }]} />
    </View>
  );
}

// Separates a black or white stripe from the background.
const styles = StyleSheet.create({
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'rgba(128, 128, 128, 0.45)',
  },
});
