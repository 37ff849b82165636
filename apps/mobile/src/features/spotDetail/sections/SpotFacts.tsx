import { formatDutchPlate } from '@carspotting/domain/dutchPlates/sidecodes';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { ListRow } from '../../../ui/ListRow';
import { RowPanel } from '../../../ui/Panel';
import type { DisplayedSpot } from '../displayedSpot';

/** The likely edition, and what only the owner is told: the plate and a restricted audience. */
export function SpotFacts({ spot, isOwner }: { spot: DisplayedSpot; isOwner: boolean }) {
  const { likelyEdition, plate } = spot;
  const isForFollowers = isOwner && spot.visibility === 'followers' && !spot.hidden && !spot.isRemoved;
  if (!likelyEdition && !plate && !isForFollowers) return null;
  return (
    <RowPanel>
      {likelyEdition && <ListRow icon={BadgeCheck} title={likelyEdition} subtitle="Likely edition" />}
      {plate && (
        <ListRow
          icon={Lock}
          title={spot.rdwFilled ? formatDutchPlate(plate) : plate}
          subtitle="Only you can see the plate"
        />
      )}
      {isForFollowers && <ListRow icon={Users} title="Followers only" subtitle="Not shown in Discover or Search" />}
    </RowPanel>
  );
}
