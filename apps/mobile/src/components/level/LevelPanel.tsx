import { calculateLevelProgress } from '@carspotting/domain/hp';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETAIL_SEPARATOR, formatNumber } from '../../ui/formatting';
import { Panel } from '../../ui/Panel';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { LevelGauge } from './LevelGauge';

/** Below this text-scaled width, the counts do not fit one line beside the gauge and move under it. */
const MIN_INLINE_COUNTS_WIDTH = 375;

interface LevelPanelProps {
  hp: number;
  /** Shown as `48 spots · 19 brands`. `noun` is singular; a zero count is left out. */
  counts: { count: number; noun: string }[];
  /** Drawn at the end of the counts' line. */
  accessory?: ReactNode;
}

export function LevelPanel({ hp, counts, accessory }: LevelPanelProps) {
  const { level, hpToNextLevel, fraction } = calculateLevelProgress(hp);
  const nonZeroCounts = counts.filter(({ count }) => count > 0);
  const areCountsBelow = useTextScaledWidth() < MIN_INLINE_COUNTS_WIDTH && nonZeroCounts.length > 0;
  const countsRow = (
    <View style={styles.countsRow}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.counts}>
        {nonZeroCounts.length === 0 && 'Every spot earns HP'}
        {nonZeroCounts.map(({ count, noun }, index) => (
          <Fragment key={noun}>
            {index > 0 && DETAIL_SEPARATOR}
            <Text variant="captionStrong" maxFontSizeMultiplier={1.4}>
              {formatNumber(count)}
            </Text>
            {'\u00A0'}
            {count === 1 ? noun : `${noun}s`}
          </Fragment>
        ))}
      </Text>
      {accessory}
    </View>
  );
  return (
    <Panel style={styles.panel}>
      <View style={styles.gaugeRow}>
        <LevelGauge hp={hp} />
        <View style={styles.details}>
          <View style={styles.hpRow}>
            <Text variant="figure">
              {formatNumber(hp)}{' '}
              <Text variant="tileTitle" color="accentText" maxFontSizeMultiplier={1.4}>
                HP
              </Text>
            </Text>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {formatNumber(hpToNextLevel)} to level {level + 1}
            </Text>
          </View>
          <ProgressBar fraction={fraction} />
          {!areCountsBelow && countsRow}
        </View>
      </View>
      {areCountsBelow && countsRow}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: 12, gap: 2 },
  gaugeRow: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  details: { flex: 1, gap: 4 },
  hpRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  countsRow: { marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 4 },
  counts: { flex: 1 },
});
