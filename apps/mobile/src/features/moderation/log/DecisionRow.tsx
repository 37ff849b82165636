import { THUMBNAIL_ASPECT_RATIO } from '@carspotting/domain/photoEdits';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { RemoteImage } from '../../../components/RemoteImage';
import type { LoggedDecision } from '../../../services/moderation/moderationQueries';
import { Button } from '../../../ui/Button';
import { formatRelativeTime, joinDetails, preventLineBreaks } from '../../../ui/formatting';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import { useHasLargeText } from '../../../ui/useTextScaledWidth';
import type { PendingDecision } from '../decisionWording';
import { findUndoDecision, formatAccount, formatDecisionTitle, ICONS_BY_ACTION } from './decisionDisplay';

interface DecisionRowProps {
  decision: LoggedDecision;
  onDecide: (decision: PendingDecision) => void;
}

export function DecisionRow({ decision, onDecide }: DecisionRowProps) {
  const { action, summary, reason, thumbnailUrl, moderatorHandle, createdAt } = decision;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const title = formatDecisionTitle(decision);
  const undoDecision = findUndoDecision(decision);

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View style={styles.disc}>
          <Icon {...ICONS_BY_ACTION[action]} />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {summary && (
          <View style={styles.subject}>
            {thumbnailUrl && <RemoteImage url={thumbnailUrl} cachePolicy="memory" style={styles.thumbnail} />}
            <Text variant="caption" numberOfLines={4} style={styles.summary}>
              {summary}
            </Text>
          </View>
        )}
        {reason && <Text color="textSecondary">“{reason}”</Text>}
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary" style={styles.byline}>
            By{' '}
            {joinDetails([formatAccount(moderatorHandle), preventLineBreaks(formatRelativeTime(parseISO(createdAt)))])}
          </Text>
          {undoDecision && (
            <Button
              isCompact
              variant="secondary"
              label={action === 'suspendUser' ? 'Reinstate' : 'Restore'}
              onPress={() => onDecide(undoDecision)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { paddingVertical: 14, flexDirection: 'row', gap: 12, borderBottomWidth: 1, borderBottomColor: colors.border },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
  },
  texts: { flex: 1, gap: 4 },
  subject: {
    padding: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: 72, aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: 8 },
  summary: { flex: 1 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  byline: { flexGrow: 1, flexShrink: 1 },
}));
