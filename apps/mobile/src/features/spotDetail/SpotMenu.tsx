import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { IconButton } from '../../ui/IconButton';

interface SpotMenuProps {
  spotId: string;
  isOwner: boolean;
  isQueued: boolean;
  isOverPhoto: boolean;
  onDelete: () => void;
}

/** The top bar's menu. It is absent for a viewer who has no action. */
export function SpotMenu({ spotId, isOwner, isQueued, isOverPhoto, onDelete }: SpotMenuProps) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const actions = [
    isOwner && { title: 'Edit spot', icon: Pencil, onPress: () => navigation.navigate('SpotForm', { spotId }) },
    isOwner && {
      title: isQueued ? 'Discard spot' : 'Delete spot',
      icon: Trash,
      isDestructive: true,
      onPress: onDelete,
    },
  ].filter((action) => action !== false) satisfies SheetAction[];

  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More actions"
        variant={isOverPhoto ? 'onPhoto' : 'surface'}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isVisible={isOpen} actions={actions} onRequestClose={() => setIsOpen(false)} />
    </>
  );
}
