import { getBrandName } from '@carspotting/domain/catalog/catalog';
import { POPULAR_BRAND_IDS } from '@carspotting/domain/catalog/typeAhead';
import { BrandLogo } from '../../components/BrandLogo';
import { ScrollingRow } from '../../ui/ScrollingRow';
import { createStylesHook, fixedColors, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface PopularBrandsProps {
  selectedBrandId: string | undefined;
  /** Receives undefined when the selected brand is tapped again. */
  onSelect: (brandId: string | undefined) => void;
}

export function PopularBrands({ selectedBrandId, onSelect }: PopularBrandsProps) {
  const styles = useStyles();
  return (
    <ScrollingRow>
      {POPULAR_BRAND_IDS.map((brandId) => {
        const isSelected = brandId === selectedBrandId;
        return (
          <Touchable
            key={brandId}
            aria-label={`Filter by ${getBrandName(brandId)}`}
            accessibilityState={{ selected: isSelected }}
            onPress={() => onSelect(isSelected ? undefined : brandId)}
            style={[styles.disc, isSelected && styles.selectedDisc]}
          >
            <BrandLogo brandId={brandId} size={32} tintColor={isSelected ? fixedColors.onAccent : undefined} />
          </Touchable>
        );
      })}
    </ScrollingRow>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedDisc: { backgroundColor: colors.accent },
}));
