import { formatModelName } from '@carspotting/domain/spotFields';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components/Avatar';
import { HandleText } from '../../../components/HandleText';
import { DETAIL_SEPARATOR, joinDetails } from '../../../ui/formatting';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { ReportedPhotos } from './ReportedPhotos';

/** At twice its size, a long handle breaks in the middle. */
const BYLINE_MAX_FONT_SCALE = 1.5;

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
        <HandleText handle={content.handle} variant="heading" style={styles.handle} />
      </View>
    );
  }
  if (content.type === 'comment') {
    return (
      <View style={styles.comment}>
        <HandleText handle={authorHandle} variant="captionStrong" />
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
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
          <Text variant="captionStrong" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
            @{authorHandle}
          </Text>
          {details && DETAIL_SEPARATOR + details}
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
