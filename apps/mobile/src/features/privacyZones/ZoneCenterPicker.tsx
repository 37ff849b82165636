import type { Coordinates } from '@carspotting/domain/coordinates';
import type { ZoneCircle } from '@carspotting/domain/locationPrivacy';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../services/ServicesContext';
import { Badge } from '../../ui/Badge';
import { Notice } from '../../ui/Notice';
import { SearchField } from '../../ui/SearchField';
import { TextButton } from '../../ui/TextButton';
import { radii } from '../../ui/theme';
import { ZoneMap } from './ZoneMap';

interface ZoneCenterPickerProps {
  circle: ZoneCircle | null;
  onChange: (center: Coordinates) => void;
}

/** Sets a zone's centre from an address, a tap on the map or the phone's position. */
export function ZoneCenterPicker({ circle, onChange }: ZoneCenterPickerProps) {
  const { location, device } = useAdapters();
  const [address, setAddress] = useState('');
  const [mapHeight, setMapHeight] = useState<number>();
  const search = useMutation({ mutationFn: (text: string) => location.findCoordinates(text) });
  const position = useMutation({ mutationFn: () => location.getCurrentPosition() });

  function changeCenter(center: Coordinates): void {
    // A late result must not undo a newer choice.
    search.reset();
    position.reset();
    onChange(center);
  }

  function searchAddress(): void {
    if (address.trim() !== '') search.mutate(address.trim(), { onSuccess: (center) => center && changeCenter(center) });
  }

  function requestPosition(): void {
    position.mutate(undefined, {
      onSuccess: (result) => result.status === 'located' && changeCenter(result.coordinates),
    });
  }

  const noMatchMessage = search.data === null ? 'No place found. Try a street and a town.' : null;
  return (
    <>
      <SearchField
        label="Search an address or town"
        value={address}
        error={search.isError ? 'Address search isn’t available right now.' : noMatchMessage}
        {...(search.isPending && { trailing: <ActivityIndicator aria-label="Searching" /> })}
        onChangeText={(text) => {
          setAddress(text);
          search.reset();
        }}
        onSubmitEditing={searchAddress}
      />
      <View style={styles.map} onLayout={(event) => setMapHeight(event.nativeEvent.layout.height)}>
        <ZoneMap
          circle={circle}
          unavailableMessage={
            circle ? 'The centre is set, so you can still save.' : 'Search for an address, or use your location.'
          }
          height={mapHeight}
          onPress={changeCenter}
        >
          <View style={styles.hint}>
            <Badge label={circle ? 'Tap the map to move the zone' : 'Tap the map to place the zone'} />
          </View>
        </ZoneMap>
      </View>
      <View style={styles.positionButton}>
        <TextButton label="Use my location" icon={LocateFixed} isBusy={position.isPending} onPress={requestPosition} />
      </View>
      {position.data?.status === 'denied' && (
        <Notice
          icon={LocateOff}
          title="Location access is off"
          message="Allow it in Settings, or search for an address."
        >
          <TextButton label="Open Settings" onPress={() => void device.openSettings()} />
        </Notice>
      )}
      {position.data?.status === 'unavailable' && (
        <Notice icon={LocateOff} title="We couldn’t find you" message="Turn on location, or search for an address." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 180, overflow: 'hidden', borderRadius: radii.panel },
  hint: { position: 'absolute', top: 10, alignSelf: 'center', pointerEvents: 'none' },
  positionButton: { marginVertical: -10, alignItems: 'flex-start' },
});
