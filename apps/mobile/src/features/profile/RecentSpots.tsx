import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SpotSummary } from '../../api/types';
import { splitIntoTileRows } from '../../components/garage/garageRows';
import { SpotTile } from '../../components/tiles/SpotTile';
import { TileRow } from '../../components/tiles/TileRow';
import { SectionHeading } from '../../ui/SectionHeading';

interface RecentSpotsProps {
  spots: SpotSummary[];
  emptyState: ReactNode;
  onOpenGarage: () => void;
}

export function RecentSpots({ spots, emptyState, onOpenGarage }: RecentSpotsProps) {
  if (spots.length === 0) return emptyState;
  return (
    <View>
      <SectionHeading
        title="Recent spots"
        action={{ label: 'Garage', accessibilityLabel: 'Open garage', onPress: onOpenGarage }}
      />
      {splitIntoTileRows(spots).map((rowSpots, rowIndex) => (
        <TileRow key={rowIndex}>
          {rowSpots.map((spot) => (
            <SpotTile key={spot.id} spot={spot} />
          ))}
        </TileRow>
      ))}
    </View>
  );
}
