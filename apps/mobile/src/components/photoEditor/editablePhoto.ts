import type { Size } from '@carspotting/domain/photoEdits';
import type { ImageSource } from 'expo-image';

/** An upright original: a local file, or the owner's URL with its authorisation header. */
export interface EditablePhoto extends Size {
  source: ImageSource;
}
