import type { CollectionGoal } from '@carspotting/domain/catalog/collectionGoals';
import { StyleSheet, View } from 'react-native';
import { BrandLogo } from '../../../components/BrandLogo';
import { formatCount } from '../../../ui/formatting';
import { Panel } from '../../../ui/Panel';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';

export function GoalPanel({ brandId, goal }: { brandId: string; goal: CollectionGoal }) {
  const { collectedCount, totalCount, missingModels } = goal;
  const isComplete = missingModels.length === 0;
  return (
    <Panel style={styles.panel}>
      <BrandLogo brandId={brandId} size={52} />
      <View style={styles.details}>
        <View style={styles.figures}>
          <Text variant="figure">
            {collectedCount}{' '}
            <Text variant="tileTitle" color="textSecondary" maxFontSizeMultiplier={1.4}>
              of {formatCount(totalCount, 'model')}
            </Text>
          </Text>
          <Text variant="captionStrong" color="accentText" maxFontSizeMultiplier={1.4}>
            {isComplete ? 'Complete' : `${Math.floor((100 * collectedCount) / totalCount)}%`}
          </Text>
        </View>
        <ProgressBar fraction={collectedCount / totalCount} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  details: { flex: 1, paddingBottom: 4, gap: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
});
