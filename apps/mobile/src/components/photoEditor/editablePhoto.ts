import type { Size } from '@carspotting/domain/photoEdits';

/** An upright original on the phone. */
export interface EditablePhoto extends Size {
  uri: string;
}
