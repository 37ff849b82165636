import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gavel from 'lucide-react-native/icons/gavel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenCount } from '../../services/moderation/moderationQueries';
import { Badge } from '../../ui/Badge';
import { formatNumber } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useHasLargeText } from '../../ui/useTextScaledWidth';

/** For moderators only. It opens the reports, unless only corrections are waiting. */
export function ModerationRow() {
  const navigation = useAppNavigation();
  const reportCount = useOpenCount('reports') ?? 0;
  const correctionCount = useOpenCount('corrections') ?? 0;
  const openCount = reportCount + correctionCount;
  const listName = reportCount === 0 && correctionCount > 0 ? 'corrections' : 'reports';
  const hasLargeText = useHasLargeText();
  const countLabel = openCount > 0 ? `${formatNumber(openCount)} open` : undefined;
  return (
    <ListRow
      icon={Gavel}
      title="Moderation"
      subtitle={hasLargeText ? countLabel : undefined}
      trailing={
        <>
          {countLabel && !hasLargeText && <Badge variant="accent" label={countLabel} />}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </>
      }
      onPress={() => navigation.navigate('Moderation', { listName })}
    />
  );
}
