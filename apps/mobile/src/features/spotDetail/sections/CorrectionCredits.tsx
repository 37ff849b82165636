import { CORRECTION_FIELD_LABELS } from '@carspotting/domain/corrections';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { StyleSheet, View } from 'react-native';
import type { Spot } from '../../../api/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { FirstLineAdornment } from '../../../ui/FirstLineAdornment';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';

/** Names who corrected each of the spot's current values. */
export function CorrectionCredits({ credits }: { credits: Spot['correctionCredits'] }) {
  const navigation = useAppNavigation();
  if (credits.length === 0) return null;
  return (
    <View style={styles.credits}>
      {credits.map(({ field, proposerId, proposerHandle }) => (
        <Touchable
          key={field}
          onPress={() => navigation.push('UserProfile', { userId: proposerId })}
          style={styles.row}
        >
          <FirstLineAdornment variant="caption">
            <Icon icon={BadgeCheck} size={16} color="successText" />
          </FirstLineAdornment>
          <Text variant="caption" color="textSecondary" style={styles.text}>
            {CORRECTION_FIELD_LABELS[field]} corrected by <Text variant="captionStrong">@{proposerHandle}</Text>
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { marginVertical: -12 },
  // The padding makes one line a touch target of 44 points.
  row: { paddingVertical: 13, alignSelf: 'flex-start', flexDirection: 'row', gap: 6 },
  text: { flexShrink: 1 },
});
