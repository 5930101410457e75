import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import type { dateFormats } from '@/i18n/en/dateFormats';
import { selectToday } from '@/redux/app/appSlice';
import { useAppSelector } from '@/redux/hooks';
import { getCalendarDate, type CalendarDate, type DateRange } from '@/util/calendarDate';

export function useDateFormat() {
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);

    /** dayjs reads a `CalendarDate` as local midnight, so it is the same day in every time zone. */
    function formatDate(value: string | number | Date, style: Exclude<keyof typeof dateFormats, 'locale'>): string {
        return dayjs(value)
            .locale(t('dateFormats.locale'))
            .format(t(`dateFormats.${style}`));
    }

    /** Adds the year to a range that lies outside the current one. */
    function formatRange({ from, to }: DateRange): string {
        const isInCurrentYear = (date: CalendarDate) => date.startsWith(today.slice(0, 4));
        const end = formatDate(to, isInCurrentYear(from) || isInCurrentYear(to) ? 'dayMonth' : 'date');
        return from === to ? end : `${formatDate(from, 'dayMonth')} – ${end}`;
    }

    /** The time of day, with the date unless it is today. */
    function formatTimestamp(time: string | number): string {
        return formatDate(time, getCalendarDate(time) === today ? 'time' : 'dayMonthTime');
    }

    return { today, formatDate, formatRange, formatTimestamp };
}
