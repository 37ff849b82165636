import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { createStylesHook, radii } from './theme';

/** The count on a tab or segment. It does not grow with the font scale, which leaves the room to its parent's label. */
export function CountBadge({ label, style }: { label: string | number; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="badge" color="onAccent" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: { fontSize: 11 },
}));
