import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useViewerId } from '../../../services/session/sessionHooks';
import { formatSpotCount } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { Thumbnail } from '../Thumbnail';

export type PublicGarage = Schemas['PublicGarage'];

/** A garage's newest spot beside the two before it, above its owner. */
export function GarageCard({ garage }: { garage: PublicGarage }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { owner } = garage;
  const [newestSpot, ...olderSpots] = garage.spots;
  const isOwnGarage = useViewerId() === owner.id;
  const countText = formatSpotCount(garage);

  function openGarage(): void {
    if (isOwnGarage) navigation.popTo('Tabs', { screen: 'Garage' });
    else navigation.navigate('UserGarage', { userId: owner.id, handle: owner.handle });
  }

  return (
    <Touchable aria-label={`Garage of @${owner.handle}, ${countText}`} onPress={openGarage} style={styles.card}>
      <View style={styles.photos}>
        <View style={styles.mainColumn}>{newestSpot && <Thumbnail source={newestSpot} />}</View>
        <View style={styles.sideColumn}>
          {olderSpots.map((spot) => (
            <Thumbnail key={spot.id} source={spot} />
          ))}
        </View>
      </View>
      <View style={styles.footer}>
        <Avatar user={owner} size={28} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.handle}>
          @{owner.handle}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  photos: { flexDirection: 'row', gap: 2 },
  // The extra 3 points make the large photo as tall as two small ones and their 2-point gap.
  mainColumn: { flexGrow: 2, flexBasis: 3 },
  sideColumn: { flexGrow: 1, flexBasis: 0, gap: 2 },
  footer: { paddingHorizontal: 12, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 8 },
  handle: { flex: 1 },
}));
