import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

/** Formats `time` as a clock in `timeZone` shows it, in the format of `spottedAt`. */
export function formatLocalDateTime(time: Date, timeZone: string): string {
  return format(time, "yyyy-MM-dd'T'HH:mm:ss", { in: tz(timeZone) });
}
