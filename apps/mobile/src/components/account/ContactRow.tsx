import Mail from 'lucide-react-native/icons/mail';
import { useAdapters } from '../../services/ServicesContext';
import { formatWrappingEmail } from '../../ui/formatting';
import { ListRow } from '../../ui/ListRow';
import { useToast } from '../../ui/Toast';

export function ContactRow({ contactEmail }: { contactEmail: string }) {
  const { device } = useAdapters();
  const showToast = useToast();

  function openMailApp(): void {
    device.openUrl(`mailto:${contactEmail}`).catch(() => showToast(`No mail app found. Write to ${contactEmail}.`));
  }

  return <ListRow icon={Mail} title="Contact us" subtitle={formatWrappingEmail(contactEmail)} onPress={openMailApp} />;
}
