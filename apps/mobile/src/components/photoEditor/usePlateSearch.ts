import type { Box } from '@carspotting/domain/photoEdits';
import { addPlateMasks } from '@carspotting/domain/plateMasks';
import { useState } from 'react';
import { recognizeLines } from '../../services/plates/textRecognition';
import { useAdapters } from '../../services/ServicesContext';
import type { EditablePhoto } from './editablePhoto';

export interface PlateSearch {
  status: 'idle' | 'searching' | 'found' | 'notFound' | 'failed';
  coverPlates: () => Promise<void>;
  resetStatus: () => void;
}

/** Adds a mask for each plate that text recognition finds in `photo`. */
export function usePlateSearch(
  photo: EditablePhoto,
  updateMasks: (updater: (masks: Box[]) => Box[]) => void,
): PlateSearch {
  const { textRecognizer } = useAdapters();
  const [status, setStatus] = useState<PlateSearch['status']>('idle');

  async function coverPlates(): Promise<void> {
    setStatus('searching');
    try {
      const lines = await recognizeLines(textRecognizer, photo.uri);
      updateMasks((masks) => addPlateMasks(masks, lines, photo));
      setStatus(addPlateMasks([], lines, photo).length > 0 ? 'found' : 'notFound');
    } catch {
      setStatus('failed');
    }
  }

  return {
    status,
    coverPlates,
    resetStatus: () => setStatus((current) => (current === 'searching' ? current : 'idle')),
  };
}
