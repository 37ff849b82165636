import type { CatalogModel } from '@carspotting/domain/catalog/catalog';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { RarityDiamonds } from '../../../components/RarityDiamonds';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii, useTheme } from '../../../ui/theme';

const SILHOUETTE_PATH =
  'M2 17c0-3 2-4 7-5l11-2c5-5 9-7 16-7s14 3 21 8c4 1 5 3 5 6v2h-6a6 6 0 0 0-12 0H20a6 6 0 0 0-12 0H2z';

/** Stands for a catalog model that has not been spotted. */
export function EmptySlot({ model }: { model: CatalogModel }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible aria-label={`${model.name}, ${model.tier}, not spotted yet`} style={styles.slot}>
      <Svg width={64} height={25} viewBox="0 0 64 25">
        <Path d={SILHOUETTE_PATH} fill={colors.border} />
        <Circle cx={14} cy={19} r={4.6} fill={colors.border} />
        <Circle cx={50} cy={19} r={4.6} fill={colors.border} />
      </Svg>
      <Text variant="tileTitle" color="textSecondary" align="center" maxFontSizeMultiplier={1.2} numberOfLines={2}>
        {model.name}
      </Text>
      <RarityDiamonds rarity={model.tier} size={8} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  slot: {
    flexGrow: 1,
    paddingHorizontal: 4,
    paddingVertical: 12,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.tile,
    borderColor: colors.border,
  },
}));
