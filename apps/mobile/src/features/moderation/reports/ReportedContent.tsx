import { formatModelName } from '@carspotting/domain/spotFields';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { ReportedPhotos } from './ReportedPhotos';

interface ReportedContentProps {
  content: Schemas['ReportedContent'];
  authorHandle: string;
}

/** One snapshot, in full: any of its texts can be what was reported. */
export function ReportedContent({ content, authorHandle }: ReportedContentProps) {
  const styles = useStyles();
  if (content.type === 'user') {
    return (
      <View style={styles.account}>
        <Avatar user={content} size={56} />
        <Text variant="heading" style={styles.handle}>
          @{content.handle}
        </Text>
      </View>
    );
  }
  if (content.type === 'comment') {
    return (
      <View style={styles.comment}>
        <Text variant="captionStrong">@{authorHandle}</Text>
        <Text>{content.text}</Text>
      </View>
    );
  }

  const { brandName, year, colour, localityName, lat, lng, caption, tags } = content;
  const locationText = localityName ?? (lat !== null && lng !== null && `${lat}, ${lng}`);
  const details = joinDetails([year, colour, locationText]);
  return (
    <>
      <ReportedPhotos photos={content.photos} />
      <View style={styles.spotTexts}>
        <Text variant="label" color="textSecondary">
          {brandName}
        </Text>
        <Text variant="heading">{formatModelName(content)}</Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">@{authorHandle}</Text>
          {details && ` · ${details}`}
        </Text>
      </View>
      {caption && <Text>{caption}</Text>}
      {tags.length > 0 && (
        <Text variant="caption" color="accentText">
          {tags.map((tag) => `#${tag}`).join('  ')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  account: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14, rowGap: 4 },
  handle: { maxWidth: '100%' },
  comment: { padding: 12, gap: 2, borderRadius: radii.tile, backgroundColor: colors.surfaceRaised },
  spotTexts: { marginTop: 4 },
}));
