import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getData } from '../api/apiClient';
import type { Brand } from '../api/types';
import { useApi } from '../services/ServicesContext';
import { useLoadFailure } from '../services/useLoadFailure';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

const BRANDS_STALE_TIME_MS = 24 * 60 * 60 * 1000;
const COLOUR_LOGO_SCALE = 0.72;

function useBrand(brandId: string): Brand | undefined {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['brands'],
    queryFn: () => getData(api.GET('/v1/brands')),
    // `static` ignores invalidation, which follows each start and most writes.
    staleTime: ({ state }) => (Date.now() - state.dataUpdatedAt < BRANDS_STALE_TIME_MS ? 'static' : 0),
  });
  return data?.items.find((brand) => brand.id === brandId);
}

interface BrandLogoProps {
  brandId: string;
  size?: number;
  /** Colour of a monochrome logo; defaults to the theme's text colour. */
  tintColor?: string;
}

/** The brand's logo, or its monogram when there is none or it cannot be loaded. */
export function BrandLogo({ brandId, size = 24, tintColor }: BrandLogoProps) {
  const { colors } = useTheme();
  const brand = useBrand(brandId);
  const logoUrl = brand?.logoUrl;
  const { hasFailed, reportFailure } = useLoadFailure(logoUrl);
  const discStyle = { width: size, height: size, borderRadius: size / 2 };

  if (!logoUrl || hasFailed) {
    const color = tintColor ?? colors.text;
    return (
      <View aria-hidden style={[styles.frame, discStyle, styles.monogram, { borderColor: color }]}>
        <Text
          variant="heading"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.58, lineHeight: size * 0.7 }}
        >
          {getBrandName(brandId).charAt(0).toUpperCase()}
        </Text>
      </View>
    );
  }

  const isColour = brand.logoStyle === 'colour';
  const imageSize = isColour ? size * COLOUR_LOGO_SCALE : size;
  return (
    <View aria-hidden style={[styles.frame, discStyle, isColour && { backgroundColor: colors.onPhoto }]}>
      <Image
        key={logoUrl}
        accessibilityLabel=""
        source={logoUrl}
        contentFit="contain"
        cachePolicy="memory-disk"
        tintColor={isColour ? undefined : (tintColor ?? colors.text)}
        onError={reportFailure}
        style={{ width: imageSize, height: imageSize }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  monogram: { borderWidth: 1.5 },
});
