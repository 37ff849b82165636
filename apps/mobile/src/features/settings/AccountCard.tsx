import { StyleSheet, View } from 'react-native';
import type { Me } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { HandleText } from '../../components/HandleText';
import { formatWrappingEmail } from '../../ui/formatting';
import { Panel } from '../../ui/Panel';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useTextScaledWidth';

export function AccountCard({ me, onPress }: { me: Me; onPress: () => void }) {
  const isStacked = useHasLargeText();
  return (
    <Touchable aria-label={`Edit profile, @${me.handle}`} onPress={() => onPress()}>
      <Panel style={[styles.card, !isStacked && styles.inlineCard]}>
        <Avatar user={me} size={56} />
        <View style={[styles.texts, !isStacked && styles.inlineTexts]}>
          <HandleText handle={me.handle ?? ''} variant="heading" />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {me.email ? formatWrappingEmail(me.email) : 'Signed in with Apple'}
          </Text>
          <Text variant="captionStrong" color="accentText">
            Edit profile
          </Text>
        </View>
      </Panel>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  texts: { gap: 2 },
  inlineTexts: { flex: 1 },
});
