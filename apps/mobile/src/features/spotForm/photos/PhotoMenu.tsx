import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Crop from 'lucide-react-native/icons/crop';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { ActionSheet, type SheetAction } from '../../../ui/ActionSheet';

interface PhotoMenuProps {
  isVisible: boolean;
  index: number;
  photoCount: number;
  onCrop: () => void;
  onCoverPlate: () => void;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
  onRequestClose: () => void;
}

export function PhotoMenu({
  index,
  photoCount,
  onCrop,
  onCoverPlate,
  onMove,
  onRemove,
  ...sheetProps
}: PhotoMenuProps) {
  const actions: (SheetAction | false)[] = [
    { title: 'Crop and frame', icon: Crop, onPress: onCrop },
    { title: 'Cover plate', icon: ShieldCheck, onPress: onCoverPlate },
    index > 0 && { title: 'Make cover', icon: Star, onPress: () => onMove(0) },
    index > 1 && { title: 'Move earlier', icon: ArrowLeft, onPress: () => onMove(index - 1) },
    index < photoCount - 1 && { title: 'Move later', icon: ArrowRight, onPress: () => onMove(index + 1) },
    { title: 'Remove photo', icon: Trash, isDestructive: true, onPress: onRemove },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title={`Photo ${index + 1} of ${photoCount}`}
      actions={actions.filter((action) => action !== false)}
    />
  );
}
