import EyeOff from 'lucide-react-native/icons/eye-off';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { EmptyState } from '../ui/EmptyState';

/** One message for a deleted, hidden, private and blocked target, so that it reveals none of them. */
export function NotAvailableState({ subject = 'spot' }: { subject?: string }) {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={EyeOff}
      title="Not available"
      message={`This ${subject} may have been deleted, or it isn’t shared with you.`}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
