import { getCountryName } from '@carspotting/domain/countries';
import { calculateLevelProgress } from '@carspotting/domain/hp';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CountryFlag } from '../../components/CountryFlag';
import type { Profile, ProfileDetails } from '../../services/people/peopleQueries';
import { Badge } from '../../ui/Badge';
import { formatNumber } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useTextScaledWidth';
import { LEVEL_RING_CONTENT_SIZE, LevelRing } from './LevelRing';

function Standing({ details: { level, hp, country } }: { details: ProfileDetails }) {
  const { hpToNextLevel } = calculateLevelProgress(hp);
  const hasLargeText = useHasLargeText();
  return (
    <>
      <Text variant="figure">Level {level}</Text>
      <View style={[styles.hpLine, hasLargeText && styles.largeHpLine]}>
        <Text variant="captionStrong" color="accentText">
          {formatNumber(hp)} HP
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatNumber(hpToNextLevel)} to level {level + 1}
        </Text>
      </View>
      {country && (
        <View style={styles.country}>
          <CountryFlag countryCode={country} />
          <Text variant="caption" color="textSecondary" style={styles.countryName}>
            {getCountryName(country)}
          </Text>
        </View>
      )}
    </>
  );
}

export function ProfileIdentity({ profile }: { profile: Profile }) {
  const { details, isPrivate, followerStatus } = profile;
  const isFollower = followerStatus === 'active';
  const isStacked = useHasLargeText();
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <LevelRing fraction={details ? calculateLevelProgress(details.hp).fraction : 0}>
        <Avatar user={profile} size={LEVEL_RING_CONTENT_SIZE} />
      </LevelRing>
      <View style={!isStacked && styles.inlineTexts}>
        {details ? (
          <Standing details={details} />
        ) : (
          <Text variant="heading" numberOfLines={1} adjustsFontSizeToFit>
            {profile.handle}
          </Text>
        )}
        {(isPrivate || isFollower) && (
          <View style={styles.badges}>
            {isPrivate && <Badge label="Private" icon={Lock} variant="neutral" />}
            {isFollower && <Badge label="Follows you" variant="neutral" />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  column: { gap: 8 },
  inlineTexts: { flex: 1 },
  hpLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  largeHpLine: { columnGap: 20 },
  country: { marginTop: 4, flexDirection: 'row', alignItems: 'center', gap: 7 },
  countryName: { flex: 1 },
  badges: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
