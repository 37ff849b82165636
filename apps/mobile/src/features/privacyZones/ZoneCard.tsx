import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import type { PrivacyZone } from '../../services/useLocationPrivacy';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatRadius } from './formatRadius';
import { ZoneMap } from './ZoneMap';

export const ZONE_CARD_MAP_HEIGHT = 124;

export function ZoneCard({ zone, onPress }: { zone: PrivacyZone; onPress: () => void }) {
  const styles = useStyles();
  const radius = `${formatRadius(zone.radiusMeters)} radius`;
  return (
    <Touchable aria-label={`${zone.name}, ${radius}`} onPress={() => onPress()} style={styles.card}>
      <View aria-hidden style={styles.map}>
        <ZoneMap circle={zone} />
      </View>
      <View style={styles.footer}>
        <View style={styles.texts}>
          <Text variant="heading">{zone.name}</Text>
          <Text variant="caption" color="textSecondary">
            {radius}
          </Text>
        </View>
        <Icon icon={Pencil} size={18} color="textSecondary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  map: { height: ZONE_CARD_MAP_HEIGHT, pointerEvents: 'none' },
  footer: { paddingHorizontal: 14, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
}));
