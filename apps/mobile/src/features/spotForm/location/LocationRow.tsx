import ImageIcon from 'lucide-react-native/icons/image';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, type SheetAction } from '../../../ui/ActionSheet';
import { FullScreenModal } from '../../../ui/FullScreenModal';
import { IconButton } from '../../../ui/IconButton';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import { ValueRow } from '../../../ui/ValueRow';
import { useSpotField, useSpotFormValue } from '../spotFormStore';
import { formatCoordinates } from './formatCoordinates';
import { findPhotoCoordinates, type LocationChooser } from './locationChooser';
import { LocationPinPicker } from './LocationPinPicker';
import { PositionNotice } from './PositionNotice';

const NOTES_BY_SOURCE = { photo: 'from photo', device: 'from phone', manual: 'pinned' };

export function LocationRow({ chooser }: { chooser: LocationChooser }) {
  const location = useSpotField('location');
  const positionStatus = useSpotFormValue((state) => state.positionStatus);
  const photoCoordinates = useSpotFormValue(({ draft }) => findPhotoCoordinates(draft.photos));
  const hasLargeText = useHasLargeText();
  const [openView, setOpenView] = useState<'menu' | 'map' | null>(null);
  const closeView = () => setOpenView(null);
  const openMap = () => setOpenView('map');
  const isLocating = positionStatus === 'locating';
  const shownLocation = isLocating ? null : location;
  const isRemovable = isLocating || location !== null;
  const source = location?.source;

  const actions: SheetAction[] = [
    {
      title: 'Current location',
      icon: LocateFixed,
      isSelected: source === 'device',
      onPress: chooser.chooseCurrentPosition,
    },
    {
      title: 'Drop a pin',
      subtitle: 'Or search for an address',
      icon: MapPin,
      isSelected: source === 'manual',
      onPress: openMap,
    },
    {
      title: 'No location',
      subtitle: 'The spot stays off the maps',
      icon: MapPinOff,
      isSelected: !source,
      onPress: chooser.removeLocation,
    },
  ];
  if (photoCoordinates) {
    actions.unshift({
      title: 'From the photo',
      subtitle: formatCoordinates(photoCoordinates),
      icon: ImageIcon,
      isSelected: source === 'photo',
      onPress: () => chooser.chooseLocation('photo', photoCoordinates),
    });
  }

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.value}>
          <ValueRow
            label="Location"
            value={shownLocation && (shownLocation.localityName ?? formatCoordinates(shownLocation.coordinates))}
            placeholder={isLocating ? 'Finding you…' : 'None'}
            note={shownLocation?.localityName ? NOTES_BY_SOURCE[shownLocation.source] : undefined}
            hasChevron={!isRemovable}
            onPress={() => setOpenView('menu')}
          />
        </View>
        {isRemovable && (
          <IconButton
            icon={X}
            label="Remove location"
            variant="raised"
            diameter={26}
            style={[styles.removeButton, hasLargeText && styles.stackedRemoveButton]}
            onPress={chooser.removeLocation}
          />
        )}
      </View>
      {(positionStatus === 'denied' || positionStatus === 'unavailable') && (
        <PositionNotice status={positionStatus} onRetry={chooser.chooseCurrentPosition} onOpenMap={openMap} />
      )}
      <ActionSheet
        isVisible={openView === 'menu'}
        title="Where did you see it?"
        actions={actions}
        onRequestClose={closeView}
      />
      <FullScreenModal accessibilityLabel="Location picker" isVisible={openView === 'map'} onRequestClose={closeView}>
        <LocationPinPicker
          initialCoordinates={location?.coordinates ?? photoCoordinates}
          onCancel={closeView}
          onDone={(coordinates) => {
            chooser.chooseLocation('manual', coordinates);
            closeView();
          }}
        />
      </FullScreenModal>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  removeButton: { marginRight: -12 },
  // On the line of the value, like the chevrons of the other rows.
  stackedRemoveButton: { alignSelf: 'flex-end', marginBottom: 6 },
});
