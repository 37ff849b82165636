import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const SKELETON_ROW_COUNT = 9;

interface CategoryRowProps {
  name: string;
  /** A flag or a logo. */
  emblem: ReactNode;
  countText: string | undefined;
  onPress: () => void;
}

export function CategoryRow({ name, emblem, countText, onPress }: CategoryRowProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={countText ? `${name}, ${countText}` : name} onPress={() => onPress()} style={styles.row}>
      {emblem}
      <View style={styles.texts}>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}

export function CategoryRowsSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={39} height={26} />
          <SkeletonBlock width="45%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: 58,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  name: { flexGrow: 1, flexShrink: 1 },
}));
