import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import Clock from 'lucide-react-native/icons/clock';
import MapPinHouse from 'lucide-react-native/icons/map-pin-house';
import type { Spot } from '../../../api/types';
import { Notice } from '../../../ui/Notice';

/** Tells the owner why others do not get the spot's location. Only the owner receives the reasons. */
export function HiddenLocationNotice({ spot }: { spot: Spot }) {
  if (spot.hidden || spot.isRemoved) return null;
  const delayEnd = spot.locationDelayedUntil && format(parseISO(spot.locationDelayedUntil), "EEEE 'at' HH:mm");
  if (spot.isInPrivacyZone) {
    const message = delayEnd
      ? `Others see no location until ${delayEnd}, and then only the country.`
      : 'Others see only the country: no pin and no town.';
    return <Notice icon={MapPinHouse} title="In your privacy zone" message={message} />;
  }
  if (!delayEnd) return null;
  return <Notice icon={Clock} title="Pin delayed" message={`Others see no location until ${delayEnd}.`} />;
}
