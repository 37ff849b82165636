import type { Rarity } from '@carspotting/domain/rarityTiers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { CardBack } from './CardBack';

const CARD_WIDTH = 40;

interface CardPromptProps {
  rarity: Rarity;
  title: string;
  message: string;
  /** The trailing icon. */
  children?: ReactNode;
}

/** A row that introduces a spot's card. With large text, the message takes the full width below it. */
export function CardPrompt({ rarity, title, message, children }: CardPromptProps) {
  const hasLargeText = useHasLargeText();
  const messageText = (
    <Text variant="caption" color="textSecondary">
      {message}
    </Text>
  );
  return (
    <View style={styles.prompt}>
      <View style={styles.row}>
        <View style={styles.card}>
          <CardBack rarity={rarity} width={CARD_WIDTH} />
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {!hasLargeText && messageText}
        </View>
        {children}
      </View>
      {hasLargeText && messageText}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  card: { marginLeft: 4, transform: [{ rotate: '-7deg' }] },
  text: { flex: 1 },
});
