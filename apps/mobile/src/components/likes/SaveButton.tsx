import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import type { ReactionSpot } from '../../services/reactions/spotReactions';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { useSaveToggle } from './useSaveToggle';

export function SaveButton({ spot, isIconOnly = false }: { spot: ReactionSpot; isIconOnly?: boolean }) {
  const { isSaved, toggleSaved } = useSaveToggle(spot);
  const accessibilityLabel = isSaved ? 'Saved, remove from your garage' : 'Save to your garage';
  if (isIconOnly) {
    return (
      <IconButton
        icon={Bookmark}
        label={accessibilityLabel}
        variant="plain"
        color={isSaved ? 'accentText' : 'text'}
        isFilled={isSaved}
        onPress={toggleSaved}
      />
    );
  }
  return (
    <Button
      isCompact
      label={isSaved ? 'Saved' : 'Save'}
      accessibilityLabel={accessibilityLabel}
      icon={isSaved ? BookmarkCheck : Bookmark}
      variant={isSaved ? 'primary' : 'secondary'}
      onPress={toggleSaved}
    />
  );
}
