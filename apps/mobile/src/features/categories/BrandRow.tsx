import type { CatalogBrand } from '@carspotting/domain/catalog/catalog';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { BrandLogo } from '../../components/BrandLogo';
import { Icon } from '../../ui/Icon';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const LOGO_SIZE = 40;
const SKELETON_ROW_COUNT = 8;

interface BrandRowProps {
  brand: CatalogBrand;
  countText: string | undefined;
  /** The rows of one letter form a panel, whose first and last row have its corners. */
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

export function BrandRow({ brand, countText, isFirst, isLast, onPress }: BrandRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={countText ? `${brand.name}, ${countText}` : brand.name}
      onPress={() => onPress()}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <BrandLogo brandId={brand.id} size={LOGO_SIZE} />
      <View style={[styles.content, !isLast && styles.divider]}>
        <View style={styles.texts}>
          <Text variant="tileTitle" maxFontSizeMultiplier={1.5} style={styles.name}>
            {brand.name}
          </Text>
          {countText && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
              {countText}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} size={16} color="textSecondary" />
      </View>
    </Touchable>
  );
}

export function BrandRowsSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={LOGO_SIZE} height={LOGO_SIZE} radius={radii.pill} />
          <View style={styles.content}>
            <SkeletonBlock width="55%" height={16} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingLeft: 14, flexDirection: 'row', alignItems: 'center', gap: 14, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  lastRow: { borderBottomLeftRadius: radii.panel, borderBottomRightRadius: radii.panel },
  content: {
    flex: 1,
    minHeight: 60,
    paddingVertical: 8,
    paddingRight: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  divider: { borderBottomWidth: 1, borderColor: colors.border },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  name: { flexGrow: 1, flexShrink: 1 },
  skeleton: { marginTop: 14, overflow: 'hidden', borderRadius: radii.panel },
}));
