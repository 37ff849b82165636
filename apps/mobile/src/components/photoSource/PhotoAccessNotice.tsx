import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useAdapters } from '../../services/ServicesContext';
import { Notice } from '../../ui/Notice';
import { TextButton } from '../../ui/TextButton';
import type { PhotoAccessFailure, PhotoSource } from './photoSources';

const TEXTS_BY_SOURCE = {
  camera: {
    denied: { title: 'Camera access is off', message: 'Allow it in Settings to take photos here.' },
    unavailable: { title: 'The camera didn’t open', message: 'Try again, or use a photo that you already have.' },
  },
  library: {
    denied: { title: 'Photo access is off', message: 'Allow it in Settings to add photos from your library.' },
    unavailable: { title: 'Your photos didn’t open', message: 'Try again, or take a new photo.' },
  },
  files: {
    denied: { title: 'Photo location access is off', message: 'Allow it in Settings to read where a photo was taken.' },
    unavailable: { title: 'Those files didn’t open', message: 'A file in the cloud needs a connection.' },
  },
};

interface PhotoAccessNoticeProps {
  failure: PhotoAccessFailure;
  onChoose: (source: PhotoSource) => void;
}

/** Explains why a photo source did not open, and offers the other one. */
export function PhotoAccessNotice({ failure, onChoose }: PhotoAccessNoticeProps) {
  const { device } = useAdapters();
  const isLibrary = failure.source === 'library';
  return (
    <Notice
      icon={failure.source === 'camera' ? CameraOff : ImageOff}
      {...TEXTS_BY_SOURCE[failure.source][failure.status]}
    >
      {failure.status === 'denied' && <TextButton label="Open Settings" onPress={() => void device.openSettings()} />}
      <TextButton
        label={isLibrary ? 'Use camera' : 'Use library'}
        onPress={() => onChoose(isLibrary ? 'camera' : 'library')}
      />
    </Notice>
  );
}
