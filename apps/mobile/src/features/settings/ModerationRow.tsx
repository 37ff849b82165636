import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gavel from 'lucide-react-native/icons/gavel';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenCount } from '../../services/moderation/moderationQueries';
import { Badge } from '../../ui/Badge';
import { formatNumber } from '../../ui/formatting';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';

/** For moderators only. It opens the reports, unless only corrections are waiting. */
export function ModerationRow() {
  const navigation = useAppNavigation();
  const reportCount = useOpenCount('reports') ?? 0;
  const correctionCount = useOpenCount('corrections') ?? 0;
  const openCount = reportCount + correctionCount;
  const listName = reportCount === 0 && correctionCount > 0 ? 'corrections' : 'reports';
  return (
    <ListRow
      icon={Gavel}
      title="Moderation"
      trailing={
        <>
          {openCount > 0 && <Badge variant="accent" label={`${formatNumber(openCount)} open`} />}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </>
      }
      onPress={() => navigation.navigate('Moderation', { listName })}
    />
  );
}
