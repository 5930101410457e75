import { getRangeEndingOn, type CalendarDate, type DateRange } from '@/util/calendarDate';

/** Fixed dates, or a number of days back from today, which follows midnight. */
export type Period = DateRange | number;

export function resolvePeriod(period: Period, today: CalendarDate): DateRange {
    return typeof period === 'number' ? getRangeEndingOn(today, period) : period;
}
