import { getCountryName } from '@carspotting/domain/countries';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { CountryFlag } from '../../components/CountryFlag';
import type { Profile } from '../../services/people/peopleQueries';
import { Badge } from '../../ui/Badge';
import { formatNumber, joinDetails } from '../../ui/formatting';
import { Text } from '../../ui/Text';
import { createStylesHook, radii } from '../../ui/theme';

export const PROFILE_AVATAR_SIZE = 86;
const RING_WIDTH = 2;
const RING_GAP = 3;

export function ProfileIdentity({ profile }: { profile: Profile }) {
  const styles = useStyles();
  const { details, isPrivate, followerStatus } = profile;
  const isFollower = followerStatus === 'active';
  return (
    <View style={styles.row}>
      <View style={styles.ring}>
        <Avatar user={profile} size={PROFILE_AVATAR_SIZE - 2 * (RING_WIDTH + RING_GAP)} />
      </View>
      <View style={styles.texts}>
        <Text variant="figure" numberOfLines={2}>
          {details ? `Level ${details.level}` : profile.handle}
        </Text>
        {details && (
          <View style={styles.origin}>
            {details.country && <CountryFlag countryCode={details.country} />}
            <Text color="textSecondary" maxFontSizeMultiplier={1.4} style={styles.texts}>
              {joinDetails([details.country && getCountryName(details.country), `${formatNumber(details.hp)}\u00A0HP`])}
            </Text>
          </View>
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

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderRadius: radii.pill, borderColor: colors.accent },
  texts: { flex: 1 },
  origin: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  badges: { marginTop: 6, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
