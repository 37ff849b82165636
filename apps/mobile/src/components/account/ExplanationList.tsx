import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useTextScaledWidth';

export interface Explanation {
  icon: LucideIcon;
  title: string;
  text: string;
}

/** Lists the consequences of the action that a sheet confirms. */
export function ExplanationList({ explanations }: { explanations: Explanation[] }) {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.list}>
      {explanations.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.row}>
          {!hasLargeText && (
            <View style={styles.iconDisc}>
              <Icon icon={icon} />
            </View>
          )}
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { paddingTop: 4, paddingBottom: 12, gap: 16 },
  row: { flexDirection: 'row', gap: 12 },
  iconDisc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1 },
}));
