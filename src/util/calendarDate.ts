import dayjs from 'dayjs';

import { SUMMARY_FUTURE_DAYS, SUMMARY_PAST_DAYS } from '@/constants/limits';

/** A day as `YYYY-MM-DD`, independent of any time zone. String order is chronological order. */
export type CalendarDate = string;

/** Both ends are included. */
export interface DateRange {
    from: CalendarDate;
    to: CalendarDate;
}

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the day on which `time` falls in the phone's time zone. */
export function getCalendarDate(time: number | string): CalendarDate {
    return dayjs(time).format(CALENDAR_DATE_FORMAT);
}

export function isCalendarDate(text: string): boolean {
    // Date.parse reads a date-only string as UTC and rolls 30 February over into March.
    return /^\d{4}-\d{2}-\d{2}$/.test(text) && new Date(Date.parse(text)).getUTCDate() === Number(text.slice(8));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
    return dayjs(date).add(dayCount, 'day').format(CALENDAR_DATE_FORMAT);
}

export function getRangeEndingOn(to: CalendarDate, dayCount: number): DateRange {
    return { from: addDays(to, -dayCount), to };
}

export function isDateInRange(date: CalendarDate, { from, to }: DateRange): boolean {
    return date >= from && date <= to;
}

export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
    return dayjs(date).add(monthCount, 'month').format(CALENDAR_DATE_FORMAT);
}

/** The period that the pending summary covers. */
export function getSummaryRange(today: CalendarDate): DateRange {
    return { from: addDays(today, -SUMMARY_PAST_DAYS), to: addDays(today, SUMMARY_FUTURE_DAYS) };
}
