import type { PhotoPicker, PhotoPickResult } from '@carspotting/mobile/src/adapters/photoPicker';
import { getScenario } from '../scenario';

async function pickPhotos(maxCount: number, source: 'library' | 'camera'): Promise<PhotoPickResult> {
  const { photoAccess } = getScenario();
  if (photoAccess !== 'granted') return { status: photoAccess };

  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: maxCount > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const uris = [...(input.files ?? [])].slice(0, maxCount).map((file) => URL.createObjectURL(file));
  return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
}

export function createBrowserPhotoPicker(): PhotoPicker {
  const pickFromLibrary = (maxCount: number) => pickPhotos(maxCount, 'library');
  return {
    pickFromLibrary,
    takePhoto: () => pickPhotos(1, 'camera'),
    pickFromFiles: getScenario().hasFilePicker ? pickFromLibrary : undefined,
  };
}
