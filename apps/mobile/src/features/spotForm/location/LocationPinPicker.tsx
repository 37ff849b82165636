import { normalizeCoordinates, type Coordinates } from '@carspotting/domain/coordinates';
import { useMutation } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapCamera, MapViewHandle, MapViewport } from '../../../adapters/mapView';
import { AppMap } from '../../../components/map/AppMap';
import { useAdapters } from '../../../services/ServicesContext';
import { Button } from '../../../ui/Button';
import { HeaderBar } from '../../../ui/HeaderBar';
import { SearchField } from '../../../ui/SearchField';
import { Text } from '../../../ui/Text';
import { TextButton } from '../../../ui/TextButton';
import { fixedColors, radii, spacing } from '../../../ui/theme';
import { formatCoordinates } from './formatCoordinates';

const OVERVIEW_CENTER = { lat: 49, lng: 8 };
const OVERVIEW_CAMERA: MapCamera = { center: OVERVIEW_CENTER, zoom: 3 };
const STREET_ZOOM = 14;
const SAME_POINT_DEGREES = 0.00001;
const PIN_HEIGHT = 46;

interface LocationPinPickerProps {
  initialCoordinates: Coordinates | null;
  onDone: (coordinates: Coordinates) => void;
  onCancel: () => void;
}

/** The content of a `FullScreenModal` in which the map moves under a fixed pin. */
export function LocationPinPicker({ initialCoordinates, onDone, onCancel }: LocationPinPickerProps) {
  const { location } = useAdapters();
  const insets = useSafeAreaInsets();
  const mapRef = useRef<MapViewHandle>(null);
  const zoom = useRef(STREET_ZOOM);
  const [coordinates, setCoordinates] = useState(initialCoordinates);
  const [address, setAddress] = useState('');
  const search = useMutation({ mutationFn: (text: string) => location.findCoordinates(text) });

  function movePin(center: Coordinates, nextZoom: number): void {
    setCoordinates(normalizeCoordinates(center.lat, center.lng));
    mapRef.current?.moveCamera({ center, zoom: nextZoom });
  }

  function searchAddress(): void {
    if (address.trim() === '') return;
    search.mutate(address.trim(), { onSuccess: (center) => center && movePin(center, STREET_ZOOM) });
  }

  function followViewport(viewport: MapViewport): void {
    zoom.current = viewport.zoom;
    const center = normalizeCoordinates(viewport.center.lat, viewport.center.lng);
    // The map also reports its viewport on load and on a change of size.
    if (center && isSamePoint(center, coordinates ?? OVERVIEW_CENTER)) return;
    // A late search result must not undo the user's own movement.
    if (search.isPending) search.reset();
    setCoordinates(center);
  }

  const noMatchMessage = search.data === null ? 'No place found. Try a street and a town.' : null;
  return (
    <>
      <HeaderBar
        title="Drop a pin"
        leading={<TextButton label="Cancel" variant="body" color="text" onPress={onCancel} />}
      />
      <SearchField
        label="Search an address or town"
        value={address}
        error={search.isError ? 'Address search isn’t available right now.' : noMatchMessage}
        {...(search.isPending && { trailing: <ActivityIndicator aria-label="Searching" /> })}
        style={styles.searchField}
        onChangeText={(text) => {
          setAddress(text);
          search.reset();
        }}
        onSubmitEditing={searchAddress}
      />
      <View style={styles.map}>
        <AppMap
          isInteractive
          ref={mapRef}
          initialCamera={coordinates ? { center: coordinates, zoom: STREET_ZOOM } : OVERVIEW_CAMERA}
          unavailableMessage="You can still search for an address, or add the location later."
          onViewportChange={followViewport}
          onPress={(center) => {
            search.reset();
            movePin(center, zoom.current);
          }}
        >
          <CenterPin />
        </AppMap>
      </View>
      <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
        <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
          {coordinates ? formatCoordinates(coordinates) : 'Put the pin where you saw the car'}
        </Text>
        <Button
          label="Use this location"
          icon={MapPin}
          isDisabled={coordinates === null}
          onPress={() => coordinates && onDone(coordinates)}
        />
      </View>
    </>
  );
}

function isSamePoint(first: Coordinates, second: Coordinates): boolean {
  return Math.hypot(first.lat - second.lat, first.lng - second.lng) < SAME_POINT_DEGREES;
}

function CenterPin() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pinArea]}>
      <Svg width={34} height={PIN_HEIGHT} viewBox="0 0 34 46">
        <Path
          d="M17 45C12 35 1.5 28 1.5 17a15.5 15.5 0 0 1 31 0C32.5 28 22 35 17 45z"
          fill={fixedColors.accent}
          stroke={fixedColors.onAccent}
          strokeWidth={1.5}
        />
        <Circle cx={17} cy={17} r={5.5} fill={fixedColors.onAccent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: spacing.screenMargin, marginBottom: 12 },
  map: { flex: 1, marginHorizontal: spacing.screenMargin, borderRadius: radii.panel, overflow: 'hidden' },
  pinArea: { paddingBottom: PIN_HEIGHT, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  footer: { paddingHorizontal: spacing.screenMargin, paddingTop: 12, gap: 8 },
});
