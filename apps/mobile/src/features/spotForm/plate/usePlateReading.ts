import { chooseDutchPlate } from '@carspotting/domain/dutchPlates/plateReader';
import { formatDutchPlate } from '@carspotting/domain/dutchPlates/sidecodes';
import { LIMITS } from '@carspotting/domain/limits';
import { useState } from 'react';
import { pickPhotos, type PhotoAccessFailure, type PhotoSource } from '../../../components/photoSource/photoSources';
import { recognizeLines } from '../../../services/plates/textRecognition';
import { useAccount, useAdapters } from '../../../services/ServicesContext';
import { loadOriginal } from '../photos/loadOriginal';
import { useSpotForm } from '../spotFormStore';
import type { PlateLookupController } from './plateLookupController';

export interface PlateReading {
  /** Reads the photos in order, up to the first that shows a plate. */
  readSpotPhotos: () => Promise<void>;
  /** The photo does not become part of the spot. */
  readNewPhoto: (source: PhotoSource) => Promise<void>;
  accessFailure: PhotoAccessFailure | null;
}

export function usePlateReading(lookup: PlateLookupController): PlateReading {
  const form = useSpotForm();
  const account = useAccount();
  const { photoConverter, photoFiles, photoPicker, textRecognizer } = useAdapters();
  const [accessFailure, setAccessFailure] = useState<PhotoAccessFailure | null>(null);

  async function recognizePlate(jpegUri: string): Promise<string | null> {
    const plate = chooseDutchPlate(await recognizeLines(textRecognizer, jpegUri));
    return plate && formatDutchPlate(plate);
  }

  async function recognizePlateInSpotPhotos(): Promise<string | null> {
    for (const photo of form.getValue().draft.photos) {
      await loadOriginal(form, account, photo);
      const plate = await recognizePlate(photoFiles.getFileUri(photo.fileName));
      if (plate) return plate;
    }
    return null;
  }

  async function readNewPhoto(source: PhotoSource): Promise<void> {
    setAccessFailure(null);
    const result = await pickPhotos(photoPicker, source, 1);
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setAccessFailure({ source, status: result.status });
    const [pickedUri] = result.uris;
    if (!pickedUri) return;
    await lookup.readPlate(async () => {
      const { uri } = await photoConverter.convertToJpeg(pickedUri, LIMITS.photoLongEdgePixels);
      return recognizePlate(uri);
    });
  }

  function readSpotPhotos(): Promise<void> {
    setAccessFailure(null);
    return lookup.readPlate(recognizePlateInSpotPhotos);
  }

  return { readSpotPhotos, readNewPhoto, accessFailure };
}
