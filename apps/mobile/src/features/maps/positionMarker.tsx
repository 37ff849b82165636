import type { Coordinates } from '@carspotting/domain/coordinates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../adapters/mapView';
import { fixedColors, radii } from '../../ui/theme';

const POSITION_COLOR = '#2F80ED';

function renderPositionDot(): ReactElement {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

export function buildPositionMarker(coordinates: Coordinates): MapMarker {
  return { id: 'position', coordinates, accessibilityLabel: 'Your location', renderContent: renderPositionDot };
}

const styles = StyleSheet.create({
  halo: { padding: 10, borderRadius: radii.pill, backgroundColor: `${POSITION_COLOR}40` },
  dot: {
    width: 18,
    height: 18,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: fixedColors.onPhoto,
    backgroundColor: POSITION_COLOR,
  },
});
