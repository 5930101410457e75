import type { dateFormats as english } from '@/i18n/en/dateFormats';

export const dateFormats: typeof english = {
    locale: 'pt-br',
    dayMonth: 'D MMM',
    date: 'D MMM YYYY',
    weekday: 'dddd, D [de] MMMM',
    fullDate: 'dddd, D [de] MMMM [de] YYYY',
    month: 'MMMM [de] YYYY',
    weekdayName: 'dddd',
    time: 'HH:mm',
    dayMonthTime: 'D MMM, HH:mm',
    dateTime: 'D MMM YYYY, HH:mm'
};
