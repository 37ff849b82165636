import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import type { ApiDependencies } from '../dependencies';

/** A day in the community's time zone. It lasts 23 or 25 hours when the clocks change. */
export interface CalendarDay {
  /** As `yyyy-MM-dd`. */
  date: string;
  startTime: Date;
}

/** Returns the day that is `dayOffset` days after today. */
export function getCalendarDay({ clock, settings }: ApiDependencies, dayOffset = 0): CalendarDay {
  const startTime = startOfDay(addDays(clock.getCurrentTime(), dayOffset, { in: tz(settings.timeZone) }));
  return { date: format(startTime, 'yyyy-MM-dd'), startTime: new Date(startTime.getTime()) };
}

/** Returns the current week, from Monday to Monday, in the community's time zone. */
export function getCalendarWeek({ clock, settings }: ApiDependencies): { startDate: string; endTime: Date } {
  const startTime = startOfISOWeek(clock.getCurrentTime(), { in: tz(settings.timeZone) });
  return { startDate: format(startTime, 'yyyy-MM-dd'), endTime: new Date(addDays(startTime, 7).getTime()) };
}
