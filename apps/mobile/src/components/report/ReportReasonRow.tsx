import { REPORT_REASON_LABELS, type ReportReason } from '@carspotting/domain/reports';
import type { LucideIcon } from 'lucide-react-native';
import CarFront from 'lucide-react-native/icons/car-front';
import Copyright from 'lucide-react-native/icons/copyright';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageOff from 'lucide-react-native/icons/image-off';
import Lock from 'lucide-react-native/icons/lock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/ListRow';

const ICONS_BY_REASON: Record<ReportReason, LucideIcon> = {
  myCar: CarFront,
  privacy: Lock,
  stolenPhoto: Copyright,
  notACar: ImageOff,
  spam: Megaphone,
  harassment: MessageCircleWarning,
  inappropriate: TriangleAlert,
  impersonation: VenetianMask,
  other: Ellipsis,
};

interface ReportReasonRowProps {
  reason: ReportReason;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ReportReasonRow({ reason, ...rowProps }: ReportReasonRowProps) {
  return <ListRow icon={ICONS_BY_REASON[reason]} title={REPORT_REASON_LABELS[reason]} {...rowProps} />;
}
