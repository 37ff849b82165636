import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { DraftPhoto } from '../../../storage/spotDraft';
import { Notice } from '../../../ui/Notice';
import { TextButton } from '../../../ui/TextButton';
import { StatusLine } from '../fields/StatusLine';
import { describeUncheckedPhotos, isPhotoUnchecked } from './automaticPlateCover';

function describeCover(coveredCount: number, photoCount: number): string {
  if (coveredCount === 0) return 'No plate found to cover';
  return photoCount === 1 ? 'Plate covered' : `Plates covered in ${coveredCount} of ${photoCount} photos`;
}

/** The outcome of the plate cover setting. Renders nothing when it has run on none of `photos`. */
export function PlateCoverNotice({
  photos,
  onReview,
}: {
  photos: DraftPhoto[];
  onReview: (photo: DraftPhoto) => void;
}) {
  const uncheckedPhoto = photos.find(isPhotoUnchecked);
  if (uncheckedPhoto) {
    const message = describeUncheckedPhotos(photos) ?? undefined;
    return (
      <Notice icon={ShieldAlert} iconColor="dangerText" title="A plate may be visible" message={message}>
        <TextButton label="Cover by hand" onPress={() => onReview(uncheckedPhoto)} />
      </Notice>
    );
  }

  const firstCheckedPhoto = photos.find(({ plateRecognition }) => plateRecognition !== undefined);
  if (!firstCheckedPhoto) return null;
  const uncoveredPhotos = photos.filter(({ plateMasks }) => plateMasks.length === 0);
  const coveredCount = photos.length - uncoveredPhotos.length;
  return (
    <StatusLine
      icon={coveredCount > 0 ? ShieldCheck : ShieldAlert}
      iconColor={coveredCount > 0 ? 'successText' : 'accentText'}
      text={describeCover(coveredCount, photos.length)}
    >
      <TextButton
        label="Review"
        accessibilityLabel="Review plate cover"
        variant="captionStrong"
        onPress={() => onReview(uncoveredPhotos[0] ?? firstCheckedPhoto)}
      />
    </StatusLine>
  );
}
