import { ScrollView, StyleSheet, View } from 'react-native';
import { CardTile } from '../../components/cards/CardTile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { CardSummary } from '../../services/cards/cardQueries';
import type { UserReference } from '../../services/people/peopleQueries';
import { formatCount, formatNumber } from '../../ui/formatting';
import { SectionHeading } from '../../ui/SectionHeading';
import { spacing } from '../../ui/theme';

const CARD_WIDTH = 132;

interface ProfileCardsProps {
  user: UserReference;
  cards: CardSummary[];
  cardCount: number;
}

export function ProfileCards({ user, cards, cardCount }: ProfileCardsProps) {
  const navigation = useAppNavigation();
  if (cards.length === 0) return null;
  const action = {
    label: `See all ${formatNumber(cardCount)}`,
    accessibilityLabel: `See all ${formatCount(cardCount, 'card')}`,
    onPress: () => navigation.navigate('CardCollection', { userId: user.id, handle: user.handle }),
  };
  return (
    <View>
      <SectionHeading title="Cards" action={cardCount > 1 ? action : undefined} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.cards}
      >
        {cards.map((card) => (
          <CardTile key={card.id} card={card} width={CARD_WIDTH} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screenMargin },
  cards: { paddingHorizontal: spacing.screenMargin, gap: spacing.gridGap },
});
