import { StyleSheet } from 'react-native';
import type { SpotSummary } from '../../../api/types';
import { formatCarName } from '../../../components/formatCarName';
import { LikeCount } from '../../../components/likes/LikeCount';
import { useLikeDescription } from '../../../components/likes/useLikeDescription';
import { Text } from '../../../ui/Text';
import { radii } from '../../../ui/theme';
import { CarTitle } from '../CarTitle';
import { SpotLink } from '../SpotLink';
import { PhotoFooter, Thumbnail } from '../Thumbnail';

export function RankedCard({ spot, rank }: { spot: SpotSummary; rank: number }) {
  const likeDescription = useLikeDescription(spot);
  return (
    <SpotLink
      spot={spot}
      aria-label={`Number ${rank}: ${formatCarName(spot)}`}
      accessibilityValue={{ text: likeDescription }}
    >
      <Thumbnail source={spot} style={styles.photo}>
        <PhotoFooter>
          <Text variant="title" color="accent">
            {rank}
          </Text>
          <CarTitle spot={spot} variant="heading" isOnPhoto />
          <LikeCount spot={spot} isOnPhoto style={styles.likeCount} />
        </PhotoFooter>
      </Thumbnail>
    </SpotLink>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: radii.panel }, likeCount: { marginBottom: 6 } });
