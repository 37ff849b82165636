import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { PhotoPicker, PhotoPickResult } from '../../adapters/photoPicker';
import type { SheetAction } from '../../ui/ActionSheet';

export type PhotoSource = 'camera' | 'library' | 'files';

export interface PhotoAccessFailure {
  source: PhotoSource;
  status: 'denied' | 'unavailable';
}

export function pickPhotos(picker: PhotoPicker, source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  if (source === 'camera') return picker.takePhoto();
  if (source === 'files' && picker.pickFromFiles) return picker.pickFromFiles(maxCount);
  return picker.pickFromLibrary(maxCount);
}

export function buildPhotoSourceActions(onChoose: (source: PhotoSource) => void): SheetAction[] {
  return [
    { title: 'Take photo', icon: Camera, onPress: () => onChoose('camera') },
    { title: 'Choose from library', icon: Images, onPress: () => onChoose('library') },
  ];
}
