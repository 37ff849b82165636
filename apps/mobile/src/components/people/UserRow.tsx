import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText, useTextScaledWidth } from '../../ui/useTextScaledWidth';
import { Avatar } from '../Avatar';
import { HandleText } from '../HandleText';

/** Below this text-scaled width, the controls move under the handle. */
const MIN_INLINE_WIDTH = 290;
const MIN_INLINE_WIDTH_WITH_TWO_CONTROLS = 350;
const AVATAR_GAP = 12;
/** A handle is one word, and at twice its size most handles break in the middle. */
const MAX_FONT_SCALE = 1.5;

interface RowUser {
  id: string;
  handle: string;
  avatarUrl: string | null;
  level?: number | null;
  isPrivate?: boolean;
}

interface UserRowProps {
  user: RowUser;
  /** Defaults to the user's level. */
  subtitle?: string;
  /** Replaces opening the profile; null makes the row inert. */
  onPress?: (() => void) | null;
  hasTwoControls?: boolean;
  /** The trailing controls. */
  children?: ReactNode;
}

/** Returns true when a `UserRow` with two controls gives them a line of their own. */
export function useShouldStackControlPair(): boolean {
  return useTextScaledWidth() < MIN_INLINE_WIDTH_WITH_TWO_CONTROLS;
}

function describeUser({ level, isPrivate }: RowUser): string | null {
  if (typeof level === 'number') return `Level ${level}`;
  return isPrivate ? 'Private account' : null;
}

export function UserRow({ user, subtitle, onPress, hasTwoControls, children }: UserRowProps) {
  const navigation = useAppNavigation();
  const isStacked = useTextScaledWidth() < (hasTwoControls ? MIN_INLINE_WIDTH_WITH_TWO_CONTROLS : MIN_INLINE_WIDTH);
  // With large text, two controls fit one line only at the row's full width.
  const isIndented = !(useHasLargeText() && hasTwoControls);
  const description = subtitle ?? describeUser(user);
  const openProfile = () => navigation.navigate('UserProfile', { userId: user.id });
  const identityStyle = [styles.identity, isStacked && styles.stackedIdentity];
  const identity = (
    <>
      <Avatar user={user} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <HandleText handle={user.handle} variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} />
        {description && (
          <View style={styles.description}>
            {user.isPrivate && <Icon icon={Lock} size={12} color="textSecondary" />}
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.texts}>
              {description}
            </Text>
          </View>
        )}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {onPress === null ? (
        <View style={identityStyle}>{identity}</View>
      ) : (
        <Touchable aria-label={`@${user.handle}`} onPress={() => (onPress ?? openProfile)()} style={identityStyle}>
          {identity}
        </Touchable>
      )}
      {isStacked && children ? (
        <View style={[styles.controlLine, isIndented && styles.indentedLine]}>{children}</View>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedRow: { flexWrap: 'wrap', rowGap: 4 },
  stackedIdentity: { flexBasis: '100%' },
  controlLine: {
    flexBasis: '100%',
    flexWrap: 'wrap',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  indentedLine: { paddingLeft: sizes.touchTarget + AVATAR_GAP },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 0, flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP },
  texts: { flex: 1 },
  description: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
