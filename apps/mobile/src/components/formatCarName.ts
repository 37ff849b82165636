import { UNKNOWN_MODEL_LABEL } from '@carspotting/domain/spotFields';

/** Formats as `Porsche 911` or `Porsche Unknown model`. */
export function formatCarName({ brandName, modelName }: { brandName: string; modelName?: string | null }): string {
  return `${brandName} ${modelName ?? UNKNOWN_MODEL_LABEL}`;
}
