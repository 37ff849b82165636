import type { EditionTable } from './edition';
import { GERMAN_EDITIONS } from './german';
import { INTERNATIONAL_EDITIONS } from './international';
import { PORSCHE_EDITIONS } from './porsche';

export const EDITIONS_BY_MODEL_ID: EditionTable = {
  ...GERMAN_EDITIONS,
  ...INTERNATIONAL_EDITIONS,
  ...PORSCHE_EDITIONS,
};
