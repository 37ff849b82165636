import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../services/ServicesContext';
import { useAppConfig } from '../services/useAppConfig';
import { useLoadFailure } from '../services/useLoadFailure';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';

const COLOUR_LOGO_SCALE = 0.72;

function useLogo(brandId: string): { logoUrl: string | null; isColour: boolean } {
  const { apiUrl } = useAdapters();
  const { monochrome, colour } = useAppConfig().brandIdsByLogoStyle;
  const isColour = colour.includes(brandId);
  const hasLogo = isColour || monochrome.includes(brandId);
  return { logoUrl: hasLogo ? `${apiUrl}/v1/brands/${brandId}/logo.png` : null, isColour };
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
  const { logoUrl, isColour } = useLogo(brandId);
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
