import { StyleSheet, View } from 'react-native';
import { useCalendar } from '@marceloterreiro/flash-calendar';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/button/iconButton';
import { Touchable } from '@/components/button/touchable';
import { useWindowClass } from '@/components/layout/useWindowClass';
import { AppText } from '@/components/text/appText';
import { colors, layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { addMonths, isDateInRange, type CalendarDate } from '@/util/calendarDate';

interface RangeCalendarProps {
    /** Any date of the month to show. */
    month: CalendarDate;
    from: CalendarDate | null;
    to: CalendarDate | null;
    onChangeMonth: (month: CalendarDate) => void;
    onSelectDay: (date: CalendarDate) => void;
}

export function RangeCalendar({ month, from, to, onChangeMonth, onSelectDay }: RangeCalendarProps) {
    const { t } = useTranslation();
    const { today, formatDate } = useDateFormat();
    const { isNarrow } = useWindowClass();
    const { weeksList, weekDaysList, calendarRowMonth } = useCalendar({
        calendarMonthId: month,
        getCalendarMonthFormat: (date) => formatDate(date, 'month').replace(/^./, (letter) => letter.toUpperCase()),
        getCalendarWeekDayFormat: (date) => formatDate(date, 'weekdayName').charAt(0).toUpperCase(),
        getCalendarDayFormat: (date) => String(date.getDate())
    });

    function renderDay(date: CalendarDate, label: string) {
        const isEndpoint = date === from || date === to;
        const isInRange = isEndpoint || (from !== null && to !== null && isDateInRange(date, { from, to }));
        return (
            <Touchable
                key={date}
                role="checkbox"
                aria-label={formatDate(date, 'fullDate')}
                aria-checked={isInRange}
                onPress={() => onSelectDay(date)}
                style={[styles.cell, styles.day, isInRange && styles.inRange, isEndpoint && styles.endpoint]}
            >
                <AppText
                    variant="label"
                    color={date === today && !isEndpoint ? 'link' : 'text'}
                    isBold={isEndpoint || date === today}
                >
                    {label}
                </AppText>
            </Touchable>
        );
    }

    return (
        <View style={isNarrow && styles.fullWidth}>
            <View style={styles.monthRow}>
                <IconButton
                    icon="chevronLeft"
                    label={t('lists.previousMonth')}
                    onPress={() => onChangeMonth(addMonths(month, -1))}
                />
                <AppText aria-live="polite" isBold align="center">
                    {calendarRowMonth}
                </AppText>
                <IconButton
                    icon="chevronRight"
                    label={t('lists.nextMonth')}
                    onPress={() => onChangeMonth(addMonths(month, 1))}
                />
            </View>
            <View aria-hidden style={styles.week}>
                {weekDaysList.map((weekday, index) => (
                    <AppText key={index} variant="caption" color="textMuted" align="center" style={styles.cell}>
                        {weekday}
                    </AppText>
                ))}
            </View>
            {weeksList.map((week, index) => (
                <View key={index} style={styles.week}>
                    {week.map(({ id, displayLabel, isDifferentMonth }) =>
                        isDifferentMonth ? <View key={id} style={styles.cell} /> : renderDay(id, displayLabel)
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    // Seven 44-point targets do not fit between the gutters of a 320-point screen.
    fullWidth: { marginHorizontal: -14 },
    monthRow: {
        minHeight: layout.minTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: layout.gap
    },
    week: { flexDirection: 'row', marginBottom: 1 },
    cell: { flex: 1 },
    day: { minHeight: layout.minTargetSize, alignItems: 'center', justifyContent: 'center' },
    inRange: { backgroundColor: `${colors.primary}47` },
    endpoint: { borderRadius: layout.controlRadius, backgroundColor: colors.primary }
});
