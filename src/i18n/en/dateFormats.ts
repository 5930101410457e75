export const dateFormats = {
    locale: 'en',
    dayMonth: 'D MMM',
    date: 'D MMM YYYY',
    weekday: 'dddd, D MMMM',
    fullDate: 'dddd, D MMMM YYYY',
    month: 'MMMM YYYY',
    weekdayName: 'dddd',
    time: 'HH:mm',
    dayMonthTime: 'D MMM, HH:mm',
    dateTime: 'D MMM YYYY, HH:mm'
};
