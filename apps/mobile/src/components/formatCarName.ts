import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import type { SpotSummary } from '../api/types';

/** Formats as `Porsche 911` or `Porsche Unknown model`. */
export function formatCarName({ brandName, modelName }: Pick<SpotSummary, 'brandName' | 'modelName'>): string {
  return `${brandName} ${modelName ?? UNKNOWN_MODEL_LABEL}`;
}
