import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useBlockUser } from '../../components/people/useBlockUser';
import { ReportSheet } from '../../components/report/ReportSheet';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSpotHiding } from '../../services/spots/useSpotHiding';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';
import type { DisplayedSpot } from './displayedSpot';

interface SpotMenuProps {
  spot: DisplayedSpot;
  isOwner: boolean;
  isQueued: boolean;
  /** Also true while an edit of the published spot is queued. */
  isPublished: boolean;
  isOverPhoto: boolean;
  onDelete: () => void;
}

/** The top bar's menu. */
export function SpotMenu({ spot, isOwner, isQueued, isPublished, isOverPhoto, onDelete }: SpotMenuProps) {
  const { id: spotId, ownerId, ownerHandle, hidden } = spot;
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const { setHidden } = useSpotHiding(spotId);
  const blockUser = useBlockUser();
  const owner = ownerId !== undefined && ownerHandle !== undefined && { id: ownerId, handle: ownerHandle };
  const canChangeHidden = isOwner && !isQueued && hidden !== undefined && !spot.isRemoved;

  async function blockOwner(): Promise<void> {
    if (owner && (await blockUser(owner)) && navigation.isFocused()) navigation.goBack();
  }

  const actions = [
    isOwner && { title: 'Edit spot', icon: Pencil, onPress: () => navigation.navigate('SpotForm', { spotId }) },
    canChangeHidden &&
      !hidden && { title: 'Hide spot', subtitle: 'Only you will see it', icon: EyeOff, onPress: () => setHidden(true) },
    canChangeHidden && hidden && { title: 'Unhide spot', icon: Eye, onPress: () => setHidden(false) },
    !isOwner && { title: 'Report spot', icon: Flag, onPress: () => setIsReporting(true) },
    !isOwner && owner && { title: `Block @${owner.handle}`, icon: Ban, isDestructive: true, onPress: blockOwner },
    isOwner && {
      title: isPublished ? 'Delete spot' : 'Discard spot',
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ].filter((action) => action !== false) satisfies SheetAction[];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        variant={isOverPhoto ? 'onPhoto' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isVisible={isOpen} actions={actions} onRequestClose={() => setIsOpen(false)} />
      <ReportSheet
        target={isReporting ? { type: 'spot', id: spotId } : null}
        onRequestClose={() => setIsReporting(false)}
      />
    </>
  );
}
