import EyeOff from 'lucide-react-native/icons/eye-off';
import Trophy from 'lucide-react-native/icons/trophy';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { Badge } from '../../../ui/Badge';
import { formatCount } from '../../../ui/formatting';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/theme';
import { BrandLabel, ModelTitle } from '../CarTitle';
import { SpotLink } from '../SpotLink';
import { PhotoFooter, Thumbnail } from '../Thumbnail';

export type Winner = Schemas['CarOfDayWinner'];

/** `title` names the winner's day. */
export function WinnerCard({ winner: { spot, voteCount }, title }: { winner: Winner; title: string }) {
  if (!spot)
    return (
      <Notice icon={EyeOff} iconColor="textSecondary" title={title} message="This winner is no longer available." />
    );
  const voteText = formatCount(voteCount, 'vote');
  return (
    <SpotLink spot={spot} aria-label={`${title}: ${formatCarName(spot)}, ${voteText}`}>
      <Thumbnail source={spot} style={styles.photo}>
        <Badge label={title} icon={Trophy} variant="accent" style={styles.badge} />
        <PhotoFooter>
          <View style={styles.flexible}>
            <View style={styles.line}>
              <BrandLabel spot={spot} isOnPhoto />
              <Text variant="badge" color="onPhoto" align="right" numberOfLines={1} style={styles.flexible}>
                @{spot.ownerHandle}
              </Text>
            </View>
            <View style={styles.line}>
              <View style={styles.flexible}>
                <ModelTitle spot={spot} variant="figure" isOnPhoto />
              </View>
              <Text variant="badge" color="accent">
                {voteText}
              </Text>
            </View>
          </View>
        </PhotoFooter>
      </Thumbnail>
    </SpotLink>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.panel },
  badge: { position: 'absolute', top: 12, left: 12 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  flexible: { flex: 1 },
});
