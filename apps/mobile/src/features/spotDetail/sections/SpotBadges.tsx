import { parseISO } from 'date-fns/parseISO';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { formatDate } from '../../../ui/formatting';
import { useTextScaledWidth } from '../../../ui/useTextScaledWidth';
import type { DisplayedSpot } from '../displayedSpot';

/** Below this text-scaled width, two badges take two lines, and would cover the car. */
const MIN_BADGE_PAIR_WIDTH = 385;

export function useCanFitBadgesOnPhoto({ carOfDayDate, isFirstAppearance }: DisplayedSpot): boolean {
  const hasBadgePair = Boolean(carOfDayDate && isFirstAppearance);
  return useTextScaledWidth() >= MIN_BADGE_PAIR_WIDTH || !hasBadgePair;
}

export function SpotBadges({ spot: { carOfDayDate, isFirstAppearance } }: { spot: DisplayedSpot }) {
  return (
    <View style={styles.badges}>
      {carOfDayDate && (
        <Badge label={`Car of the Day · ${formatDate(parseISO(carOfDayDate))}`} icon={Trophy} variant="accent" />
      )}
      {isFirstAppearance && <Badge label="First appearance" icon={Sparkles} variant="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
