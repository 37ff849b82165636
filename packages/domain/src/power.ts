const METRIC_HORSEPOWER_PER_KW = 1.35962;

/** Converts to whole metric horsepower. */
export function convertKwToHorsepower(powerKw: number): number {
  return Math.round(powerKw * METRIC_HORSEPOWER_PER_KW);
}

/** Converts to kW with two decimals, which converts back to the same whole horsepower. */
export function convertHorsepowerToKw(horsepower: number): number {
  return Math.round((horsepower / METRIC_HORSEPOWER_PER_KW) * 100) / 100;
}

/** Formats as `525 hp · 386 kW`. */
export function formatPower(powerKw: number): string {
  return `${convertKwToHorsepower(powerKw)} hp · ${Math.round(powerKw)} kW`;
}

/**
 * Parses a typed power figure with a decimal point or comma. Returns NaN for other text, and for three decimals:
 * `1,001` could be a thousands separator.
 */
export function parsePower(text: string): number {
  const decimalText = text.replace(/\s/g, '').replace(',', '.');
  return /^\d+(\.\d{0,2})?$/.test(decimalText) ? Number(decimalText) : NaN;
}
