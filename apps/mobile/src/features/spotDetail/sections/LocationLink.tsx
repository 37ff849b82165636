import { normalizeCoordinates } from '@carspotting/domain/coordinates';
import { getCountryName } from '@carspotting/domain/countries';
import { StyleSheet, View } from 'react-native';
import { CountryFlag } from '../../../components/CountryFlag';
import { openRoute } from '../../../navigation/openRoute';
import type { AppRoute } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useViewerId } from '../../../services/session/sessionHooks';
import { useQueuedSpot } from '../../../services/uploadQueue/useQueuedSpots';
import { FirstLineAdornment } from '../../../ui/FirstLineAdornment';
import { DETAIL_SEPARATOR, joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import type { DisplayedSpot } from '../displayedSpot';

/** Returns the map that has a pin for the published `spot`. Another user's followers-only spot is on neither map. */
function findMapRoute(spot: DisplayedSpot, viewerId: string): AppRoute | null {
  const coordinates = normalizeCoordinates(spot.lat, spot.lng);
  if (!coordinates) return null;
  if (spot.ownerId === viewerId) return { name: 'GarageMap', params: { focus: { spotId: spot.id, coordinates } } };
  return spot.visibility === 'public' ? { name: 'DiscoverMap', params: { focus: coordinates } } : null;
}

/** The spot's flag and town followed by `details`. It opens the map at the spot when that has its pin. */
export function LocationLink({ spot, details }: { spot: DisplayedSpot; details: string }) {
  const navigation = useAppNavigation();
  const viewerId = useViewerId();
  const mapRoute = useQueuedSpot(spot.id) ? null : findMapRoute(spot, viewerId);
  const { countryCode } = spot;
  const locationName = spot.localityName ?? (countryCode && getCountryName(countryCode));
  const flag = countryCode && (
    <FirstLineAdornment variant="body">
      <CountryFlag countryCode={countryCode} />
    </FirstLineAdornment>
  );

  if (!mapRoute) {
    return (
      <View style={styles.row}>
        {flag}
        <Text color="textSecondary" style={styles.text}>
          {joinDetails([locationName, details])}
        </Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${joinDetails([locationName, details])}. Show on map`}
      onPress={() => openRoute(navigation, mapRoute)}
      style={[styles.row, styles.target]}
    >
      {flag}
      <Text color="textSecondary" style={styles.text}>
        <Text color="accentText">{locationName ?? 'Show on map'}</Text>
        {details && DETAIL_SEPARATOR + details}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 7 },
  // Extends the touch target to 44 points without moving the text.
  target: { paddingVertical: 11, marginVertical: -11 },
  text: { flex: 1 },
});
