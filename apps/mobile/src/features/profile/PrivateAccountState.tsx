import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '../../ui/EmptyState';

export function PrivateAccountState({ isRequested }: { isRequested: boolean }) {
  const message = isRequested
    ? 'Your request is on its way. You’ll see their spots once they accept.'
    : 'Ask to follow them to see their spots.';
  return <EmptyState icon={Lock} title="This garage is private" message={message} />;
}
