import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { calculateBrandGoal } from '../../../components/garage/garageRows';
import { buildGarageQuery } from '../../../services/cache/sharedQueries';
import { useApi } from '../../../services/ServicesContext';
import type { QueuedSpot } from '../../../services/uploadQueue/useQueuedSpots';
import { SectionHeading } from '../../../ui/SectionHeading';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import { EmptySlot } from './EmptySlot';
import { GoalPanel } from './GoalPanel';

const SLOT_PADDING = 4;

interface BrandGoalProps {
  userId: string;
  brandId: string;
  queuedSpots: QueuedSpot[];
}

/** The top of a brand's page. It reads the cached garage and the bundled catalog, so it needs no connection. */
export function BrandGoal({ userId, brandId, queuedSpots }: BrandGoalProps) {
  const garage = useQuery(buildGarageQuery(useApi(), userId)).data;
  const [isExpanded, setIsExpanded] = useState(false);
  const columnCount = useHasLargeText() ? 2 : 3;
  const modelGroups = garage?.brandGroups.find((group) => group.brandId === brandId)?.modelGroups ?? [];
  const goal = garage && calculateBrandGoal(brandId, modelGroups, queuedSpots);
  if (!goal) return null;

  const { missingModels } = goal;
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${missingModels.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <View style={styles.goal}>
      <GoalPanel brandId={brandId} goal={goal} />
      {missingModels.length > 0 && (
        <View>
          <SectionHeading
            title="Still to spot"
            action={missingModels.length > columnCount ? toggleAction : undefined}
          />
          <View style={styles.slots}>
            {(isExpanded ? missingModels : missingModels.slice(0, columnCount)).map((model) => (
              <View key={model.id} style={[styles.cell, columnCount === 2 && styles.wideCell]}>
                <EmptySlot model={model} />
              </View>
            ))}
          </View>
        </View>
      )}
      <SectionHeading title="Spotted" />
    </View>
  );
}

const styles = StyleSheet.create({
  goal: { paddingVertical: 4, gap: 10 },
  slots: { marginHorizontal: -SLOT_PADDING, flexDirection: 'row', flexWrap: 'wrap' },
  // Rounded down, so that three cells always fit on a line.
  cell: { width: '33.3%', padding: SLOT_PADDING },
  wideCell: { width: '50%' },
});
