import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';
import type { SpotSummary } from '../api/types';

/** Formats as `Porsche 911` or `Porsche Unknown model`. */
export function formatCarName({ brandName, modelName }: Pick<SpotSummary, 'brandName' | 'modelName'>): string {
  return `${brandName} ${modelName ?? UNKNOWN_MODEL_LABEL}`;
}

/** Formats as `911 GT3 RS` or `Unknown model`. */
export function formatModelName({ modelName, trim }: Pick<SpotSummary, 'modelName' | 'trim'>): string {
  return [modelName ?? UNKNOWN_MODEL_LABEL, trim].filter(Boolean).join(' ');
}
