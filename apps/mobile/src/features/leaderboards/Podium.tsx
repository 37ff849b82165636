import Crown from 'lucide-react-native/icons/crown';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CountryFlag } from '../../components/CountryFlag';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { HpFigure } from './HpFigure';
import { formatEntryLabel, formatWrappingHandle } from './leaderboardText';
import type { LeaderboardEntry } from './useLeaderboard';

/** From left to right. */
export const PODIUM_STEPS = [
  { entryIndex: 1, height: 72, avatarSize: 56 },
  { entryIndex: 0, height: 96, avatarSize: 72 },
  { entryIndex: 2, height: 56, avatarSize: 56 },
];

function PodiumStep({ entry, step }: { entry: LeaderboardEntry | undefined; step: (typeof PODIUM_STEPS)[number] }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { entryIndex, height, avatarSize } = step;
  const isLeader = entry?.rank === 1;
  const block = (
    <View style={[styles.block, isLeader && styles.leaderBlock, { height }]}>
      <Text
        variant={isLeader ? 'display' : 'title'}
        color={isLeader ? 'onAccent' : 'textSecondary'}
        allowFontScaling={false}
      >
        {entry?.rank ?? entryIndex + 1}
      </Text>
    </View>
  );

  if (!entry) {
    return (
      <View aria-hidden style={styles.step}>
        <View style={[styles.vacancy, { width: avatarSize, height: avatarSize }]} />
        <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.2}>
          Up for grabs
        </Text>
        {block}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={formatEntryLabel(entry)}
      onPress={() => navigation.navigate('UserProfile', { userId: entry.user.id })}
      style={styles.step}
    >
      {isLeader && <Icon icon={Crown} size={22} color="accent" isFilled />}
      <View style={[styles.ring, isLeader && styles.leaderRing]}>
        <Avatar user={entry.user} size={avatarSize} />
        <View style={styles.flag}>{entry.country && <CountryFlag countryCode={entry.country} height={14} />}</View>
      </View>
      <Text variant="tileTitle" align="center" numberOfLines={3} maxFontSizeMultiplier={1.2} style={styles.handle}>
        {formatWrappingHandle(entry.user.handle)}
      </Text>
      <HpFigure hp={entry.hp} />
      {block}
    </Touchable>
  );
}

/** The first three of `entries`. */
export function Podium({ entries }: { entries: LeaderboardEntry[] }) {
  const styles = useStyles();
  return (
    <View style={styles.podium}>
      {PODIUM_STEPS.map((step) => (
        <PodiumStep key={step.entryIndex} step={step} entry={entries[step.entryIndex]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  podium: {
    paddingTop: 4,
    marginBottom: 8,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  step: { flex: 1, alignItems: 'center' },
  ring: {
    marginTop: 2,
    marginBottom: 6,
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.border,
  },
  leaderRing: { borderColor: colors.accent },
  flag: { position: 'absolute', right: -2, bottom: 0 },
  vacancy: {
    marginBottom: 6,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
    borderColor: colors.border,
  },
  handle: { maxWidth: '100%', fontSize: 15, lineHeight: 18 },
  block: {
    marginTop: 6,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
  leaderBlock: { backgroundColor: colors.accent },
}));
