import { formatWithMask } from 'react-native-mask-input';

import { MAX_RANGE_DAYS } from '@/constants/limits';
import { addDays, isCalendarDate, type CalendarDate, type DateRange } from './calendarDate';
import { removeInvisibleCharacters } from './text';

// The library's own date mask drops digits of an impossible date, which would turn it into another date.
const DATE_MASK = [/\d/, /\d/, '/', /\d/, /\d/, '/', /\d/, /\d/, /\d/, /\d/];

export type DateRangeError = 'invalidStart' | 'invalidEnd' | 'endBeforeStart' | 'rangeTooLong';

/** Masks typed or pasted text as `DD/MM/YYYY`. */
export function maskDateInput(input: string): string {
    const text = removeInvisibleCharacters(input)
        .trim()
        .replace(/^(\d{4})[-/.](\d\d?)[-/.](\d\d?).*/, '$3/$2/$1')
        .replace(/\s*[-./]\s*|\s+/g, '/')
        // Drops a time that follows the date.
        .replace(/^(\d+\/\d+\/\d+)\/.*/, '$1');
    // Text that already has the date's shape is kept, so that editing one part does not shift the others.
    if (/^\d{0,2}(\/\d{0,2}(\/\d{0,4})?)?$/.test(text)) {
        return text;
    }
    return formatWithMask({ text: text.replace(/\b(\d)(?=\/)/g, '0$1'), mask: DATE_MASK }).masked;
}

export function formatDateInput(date: CalendarDate): string {
    return date.split('-').reverse().join('/');
}

export function parseDateInput(text: string): CalendarDate | null {
    const date = text
        .split('/')
        .reverse()
        .map((part) => part.padStart(2, '0'))
        .join('-');
    return isCalendarDate(date) && !date.startsWith('0') ? date : null;
}

export function validateDateRange(startText: string, endText: string): DateRange | DateRangeError {
    const from = parseDateInput(startText);
    const to = parseDateInput(endText);
    if (from === null) {
        return 'invalidStart';
    }
    if (to === null) {
        return 'invalidEnd';
    }
    if (to < from) {
        return 'endBeforeStart';
    }
    return from < addDays(to, -MAX_RANGE_DAYS) ? 'rangeTooLong' : { from, to };
}
