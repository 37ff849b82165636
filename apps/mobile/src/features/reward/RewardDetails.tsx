import { calculateLevel } from '@carspotting/domain/hp';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import { View } from 'react-native';
import { LevelGauge } from '../../components/level/LevelGauge';
import { formatNumber } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import type { RewardSummary } from './rewardSummary';

export function RewardDetails({ summary: { spotCount, lines, earnedHp, totalHp } }: { summary: RewardSummary }) {
  const styles = useStyles();
  // A spot that was deleted before the sheet opened counts in `earnedHp` but not in `totalHp`.
  const previousHp = Math.max(totalHp - earnedHp, 0);
  const level = calculateLevel(totalHp);
  return (
    <View style={styles.details}>
      <View style={styles.row}>
        <View style={styles.label}>
          <Text role="heading" variant="label" color="textSecondary">
            {spotCount === 1 ? 'Spot saved' : `${formatNumber(spotCount)} spots saved`}
          </Text>
          <Text variant="display" color="accentText">
            +{formatNumber(earnedHp)} HP
          </Text>
        </View>
        <LevelGauge hp={totalHp} initialHp={previousHp} />
      </View>
      {lines.map(({ label, amount }) => (
        <View key={label} accessible style={styles.row}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="bodyStrong">+{formatNumber(amount)}</Text>
        </View>
      ))}
      {level > calculateLevel(previousHp) && (
        <View style={[styles.row, styles.levelUp]}>
          <Icon icon={ChevronsUp} color="accentText" />
          <Text variant="bodyStrong" color="accentText" style={styles.label}>
            You reached level {level}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  details: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  levelUp: { marginTop: 2, padding: 12, borderRadius: radii.tile, backgroundColor: colors.accentSurface },
}));
