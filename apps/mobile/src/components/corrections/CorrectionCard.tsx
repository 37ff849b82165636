import { CORRECTION_FIELD_LABELS } from '@carspotting/domain/corrections';
import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Correction } from '../../services/corrections/correctionQueries';
import { Badge } from '../../ui/Badge';
import { DETAIL_SEPARATOR, formatRelativeTime, joinDetails, preventLineBreaks } from '../../ui/formatting';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { createStylesHook, radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { formatCarName } from '../formatCarName';
import { RemoteImage } from '../RemoteImage';
import { getStatusBadge } from './correctionStatus';
import { ValueChange } from './ValueChange';

/** Extends the proposer's line of text to a full touch target. */
const PROPOSER_HIT_SLOP = { top: 18, bottom: 8 };
/** At twice its size, a long handle breaks in the middle. */
const BYLINE_MAX_FONT_SCALE = 1.5;

interface CorrectionCardProps {
  correction: Correction;
  /** Set on the spot's own screen, which shows its photo and name. */
  isSpotHidden?: boolean;
  /** The controls below the text, such as `CorrectionActions`. */
  children?: ReactNode;
}

export function CorrectionCard({ correction, isSpotHidden, children }: CorrectionCardProps) {
  const { spot, field, reason, proposerId, proposerHandle } = correction;
  const styles = useStyles();
  const navigation = useAppNavigation();
  const statusBadge = getStatusBadge(correction);
  const fieldLabel = CORRECTION_FIELD_LABELS[field];
  const carName = [spot.brandName, spot.modelName].filter(Boolean).join(' ');
  const time = formatRelativeTime(parseISO(correction.createdAt));
  const fieldOnlyLabel = joinDetails([fieldLabel, correction.isAwaitingModerator && statusBadge.label]);

  return (
    <View style={styles.card}>
      {!isSpotHidden && (
        <Touchable
          aria-label={`${formatCarName(spot)}, ${statusBadge.label}`}
          onPress={() => navigation.push('SpotDetail', { spotId: spot.id })}
          style={styles.photo}
        >
          <RemoteImage url={spot.thumbnailUrl} thumbHash={spot.thumbHash} style={StyleSheet.absoluteFill} />
          <Badge {...statusBadge} />
        </Touchable>
      )}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {isSpotHidden ? fieldOnlyLabel : joinDetails([carName, fieldLabel])}
          </Text>
          <ValueChange correction={correction} />
          {reason !== null && <Text color="textSecondary">“{reason}”</Text>}
          <Touchable
            aria-label={`Suggested by @${proposerHandle}`}
            hitSlop={PROPOSER_HIT_SLOP}
            onPress={() => navigation.push('UserProfile', { userId: proposerId })}
            style={styles.proposer}
          >
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
              <Text variant="captionStrong" maxFontSizeMultiplier={BYLINE_MAX_FONT_SCALE}>
                @{proposerHandle}
              </Text>
              {DETAIL_SEPARATOR + preventLineBreaks(time)}
            </Text>
          </Touchable>
        </View>
        {children}
      </View>
    </View>
  );
}

export function CorrectionCardSkeleton() {
  const styles = useStyles();
  return (
    <Skeleton style={styles.card}>
      <SkeletonBlock aspectRatio={THUMBNAIL_ASPECT_RATIO} radius={0} />
      <View style={styles.body}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="45%" height={24} />
        <SkeletonBlock width="75%" height={14} />
        <SkeletonBlock height={sizes.touchTarget} radius={radii.pill} />
      </View>
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { overflow: 'hidden', borderRadius: radii.panel, backgroundColor: colors.surface },
  photo: {
    aspectRatio: THUMBNAIL_ASPECT_RATIO,
    padding: 10,
    alignItems: 'flex-start',
    backgroundColor: colors.surfaceRaised,
  },
  body: { padding: 14, gap: 12 },
  texts: { gap: 2 },
  proposer: { maxWidth: '100%', marginTop: 2, alignSelf: 'flex-start' },
}));
