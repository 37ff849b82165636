import { REPORT_REASON_LABELS } from '@carspotting/domain/reports';
import { parseISO } from 'date-fns/parseISO';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import type { ReportGroup } from '../../../services/moderation/moderationQueries';
import { Badge } from '../../../ui/Badge';
import {
  DETAIL_SEPARATOR,
  formatCount,
  formatNumber,
  formatRelativeTime,
  joinDetails,
  preventLineBreaks,
} from '../../../ui/formatting';
import { Divider } from '../../../ui/Panel';
import { Text } from '../../../ui/Text';
import { createStylesHook, radii } from '../../../ui/theme';
import type { PendingDecision } from '../decisionWording';
import { ReportActions } from './ReportActions';
import { ReportedContent } from './ReportedContent';

const TARGET_NAMES = { spot: 'Spot', comment: 'Comment', user: 'Account' };
const STATE_LABELS = { present: null, removed: 'Already removed', deleted: 'Since deleted' };

interface ReportCardProps {
  group: ReportGroup;
  onDecide: (decision: PendingDecision) => void;
}

/** All open reports of one target, with the content as it was reported. */
export function ReportCard({ group, onDecide }: ReportCardProps) {
  const { targetType, author, versions, reasonCounts, notes } = group;
  const styles = useStyles();
  const totalCount = reasonCounts.reduce((sum, { reportCount }) => sum + reportCount, 0);
  const stateLabel = STATE_LABELS[group.targetState];

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Badge variant="danger" icon={Flag} label={formatCount(totalCount, 'report')} />
        {stateLabel && <Badge variant="neutral" label={stateLabel} />}
        {author.isSuspended && <Badge variant="neutral" label="Suspended" />}
        <Text variant="caption" color="textSecondary" align="right" maxFontSizeMultiplier={1.3} style={styles.time}>
          {joinDetails([TARGET_NAMES[targetType], formatRelativeTime(parseISO(group.firstReportedAt))])}
        </Text>
      </View>
      {versions.map((content, index) => (
        // The group's id resets the chosen photo when the list recycles this cell.
        <View key={`${group.id}:${index}`} style={styles.section}>
          {index > 0 && (
            <Text variant="label" color="accentText">
              Earlier reported version
            </Text>
          )}
          <ReportedContent content={content} authorHandle={author.handle} />
        </View>
      ))}
      <Divider />
      <View style={styles.section}>
        {reasonCounts.map(({ reason, reportCount }) => (
          <View key={reason} style={styles.reason}>
            <Text variant="bodyStrong" style={styles.reasonLabel}>
              {REPORT_REASON_LABELS[reason]}
            </Text>
            <Text color="textSecondary">× {formatNumber(reportCount)}</Text>
          </View>
        ))}
        {notes.map(({ text, hasAccount }, index) => (
          <Text key={index} color="textSecondary">
            “{text}”
            {!hasAccount && (
              <Text variant="caption" color="textSecondary">
                {DETAIL_SEPARATOR + preventLineBreaks('No account')}
              </Text>
            )}
          </Text>
        ))}
      </View>
      <ReportActions group={group} onDecide={onDecide} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { padding: 14, gap: 12, borderRadius: radii.panel, backgroundColor: colors.surface },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  time: { flexGrow: 1 },
  section: { gap: 6 },
  reason: { flexDirection: 'row', gap: 12 },
  reasonLabel: { flex: 1 },
}));
