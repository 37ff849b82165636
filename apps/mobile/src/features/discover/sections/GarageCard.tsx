import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { HandleText } from '../../../components/HandleText';
import { PhotoMosaic } from '../../../components/tiles/PhotoMosaic';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useViewerId } from '../../../services/session/sessionHooks';
import { formatSpotCount } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

export type PublicGarage = Schemas['PublicGarage'];

/** A garage's newest spot beside the two before it, above its owner. */
export function GarageCard({ garage }: { garage: PublicGarage }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { owner } = garage;
  const isOwnGarage = useViewerId() === owner.id;
  const countText = formatSpotCount(garage);

  function openGarage(): void {
    if (isOwnGarage) navigation.popTo('Tabs', { screen: 'Garage' });
    else navigation.navigate('UserGarage', { userId: owner.id, handle: owner.handle });
  }

  return (
    <Touchable aria-label={`Garage of @${owner.handle}, ${countText}`} onPress={openGarage} style={styles.card}>
      <PhotoMosaic spots={garage.spots} />
      <View style={styles.footer}>
        <Avatar user={owner} size={34} />
        <View style={styles.texts}>
          <HandleText handle={owner.handle} variant="bodyStrong" maxFontSizeMultiplier={1.4} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {countText}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  footer: { paddingHorizontal: 12, paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
}));
