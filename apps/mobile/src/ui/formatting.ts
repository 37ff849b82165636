import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { format } from 'date-fns/format';

const numberFormat = new Intl.NumberFormat('en-GB');

/** Formats as `12,310`. */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Formats as `999`, `1.2k`, `12k` or `1.2m`, rounding down. */
export function formatCompactNumber(value: number): string {
  if (value < 1000) return String(value);
  const [scaledValue, suffix] = value < 1_000_000 ? [value / 1000, 'k'] : [value / 1_000_000, 'm'];
  return `${scaledValue < 10 ? Math.floor(scaledValue * 10) / 10 : Math.floor(scaledValue)}${suffix}`;
}

/** Formats as `1 spot` or `1,204 spots`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats as `1 spot`, or as `99+ spots` when the API stopped counting. */
export function formatSpotCount({ spotCount, isCountCapped }: { spotCount: number; isCountCapped: boolean }): string {
  return isCountCapped ? `${formatNumber(spotCount)}+ spots` : formatCount(spotCount, 'spot');
}

/** Formats as `8 Jan`, or `8 Jan 2025` in another year. */
export function formatDate(date: Date, now = new Date()): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats as `Just now`, `14 min`, `2 h`, `Yesterday` or a date. */
export function formatRelativeTime(date: Date, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, date);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h`;
  return differenceInCalendarDays(now, date) === 1 ? 'Yesterday' : formatDate(date, now);
}

/** Replaces the spaces of `text` with no-break spaces, so that it wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Inserts a zero-width space before the `@`, at which a long address wraps. */
export function formatWrappingEmail(email: string): string {
  return email.replace('@', '\u200b@');
}

/** Lets a power such as `525 hp · 386 kW` wrap only after the dot. Other text is unchanged. */
export function attachPowerUnits(text: string): string {
  return text.replace(/\d (hp|kW)( ·)?/g, preventLineBreaks);
}

/** Starts with a no-break space, so that no line starts with the dot. */
export const DETAIL_SEPARATOR = '\u00A0· ';

/** Joins the parts that are present: `Amsterdam · 8 Jan · Red`. */
export function joinDetails(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(DETAIL_SEPARATOR);
}
