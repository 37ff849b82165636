import type { LucideIcon } from 'lucide-react-native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Gem from 'lucide-react-native/icons/gem';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import type { Card } from '../../services/cards/cardQueries';
import { FirstLineAdornment } from '../../ui/FirstLineAdornment';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useTextScaledWidth } from '../../ui/useTextScaledWidth';

/** Below this text-scaled width, most reasons wrap in body text and push the panel off the screen. */
const MIN_BODY_TEXT_WIDTH = 360;

const ICONS: Record<Card['reasons'][number]['type'], LucideIcon> = {
  catalog: Gem,
  age: Hourglass,
  unknownModel: CircleQuestionMark,
  sightings: Users,
};

export function CardReasons({ card: { rarity, reasons } }: { card: Card }) {
  const { rarityColors } = useTheme();
  const textVariant = useTextScaledWidth() < MIN_BODY_TEXT_WIDTH ? 'caption' : 'body';
  return (
    <Panel style={styles.panel}>
      <Text role="heading" variant="label" color="textSecondary">
        Why it is {rarity}
      </Text>
      {reasons.map(({ type, text }) => {
        const ReasonIcon = ICONS[type];
        return (
          <View key={type} style={styles.reason}>
            <FirstLineAdornment variant={textVariant}>
              <ReasonIcon aria-hidden size={17} color={rarityColors[rarity]} />
            </FirstLineAdornment>
            <Text variant={textVariant} style={styles.text}>
              {text}
            </Text>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 6 },
  reason: { flexDirection: 'row', gap: 10 },
  text: { flex: 1 },
});
