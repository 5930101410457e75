import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { Chip, ChipRow } from '@/components/button/chip';
import { Callout } from '@/components/feedback/callout';
import { TextField } from '@/components/input/textField';
import { Sheet } from '@/components/sheet/sheet';
import type { SheetController } from '@/components/sheet/useSheet';
import { DEFAULT_RANGE_DAYS, MAX_RANGE_DAYS } from '@/constants/limits';
import { selectToday } from '@/redux/app/appSlice';
import { useAppSelector } from '@/redux/hooks';
import { addDays, getRangeEndingOn, type CalendarDate, type DateRange } from '@/util/calendarDate';
import {
    formatDateInput,
    maskDateInput,
    parseDateInput,
    validateDateRange,
    type DateRangeError
} from '@/util/dateInput';
import type { Period } from './period';
import { RangeCalendar } from './rangeCalendar';

const PRESET_DAY_COUNTS = [0, DEFAULT_RANGE_DAYS, 30, MAX_RANGE_DAYS];
const FIELD_LABEL_KEYS = { from: 'lists.startDate', to: 'lists.endDate' } as const;

function formatRangeInput({ from, to }: DateRange) {
    return { from: formatDateInput(from), to: formatDateInput(to) };
}

interface PeriodSheetProps {
    controller: SheetController;
    range: DateRange;
    onApply: (period: Period) => void;
}

export function PeriodSheet({ controller, range, onApply }: PeriodSheetProps) {
    const { t } = useTranslation();
    const today = useAppSelector(selectToday);
    const [texts, setTexts] = useState(formatRangeInput(range));
    const [visibleMonth, setVisibleMonth] = useState(range.to);
    const [error, setError] = useState<DateRangeError | null>(null);
    const from = parseDateInput(texts.from);
    const to = parseDateInput(texts.to);
    const presetDayCount = PRESET_DAY_COUNTS.find((dayCount) => to === today && from === addDays(today, -dayCount));

    function updateTexts(changedTexts: Partial<typeof texts>, dateToShow: CalendarDate | null) {
        setTexts({ ...texts, ...changedTexts });
        setVisibleMonth(dateToShow ?? visibleMonth);
        setError(null);
    }

    function handleChangeText(field: keyof DateRange, input: string) {
        const text = maskDateInput(input);
        updateTexts({ [field]: text }, parseDateInput(text));
    }

    /** The first tap starts a range and the second ends it, in either order. */
    function selectDay(date: CalendarDate) {
        Keyboard.dismiss();
        if (from === null || texts.to !== '') {
            updateTexts({ from: formatDateInput(date), to: '' }, date);
        } else {
            updateTexts(formatRangeInput(date < from ? { from: date, to: from } : { from, to: date }), date);
        }
    }

    function applyPeriod() {
        const result = validateDateRange(texts.from, texts.to);
        if (typeof result === 'string') {
            setError(result);
        } else {
            onApply(presetDayCount ?? result);
            controller.close();
        }
    }

    return (
        <Sheet
            controller={controller}
            title={t('lists.period')}
            footer={
                <>
                    {error && <Callout tone="error" message={t(`lists.rangeErrors.${error}`)} />}
                    <Button label={t('lists.apply')} onPress={applyPeriod} />
                </>
            }
        >
            <ChipRow>
                {PRESET_DAY_COUNTS.map((dayCount) => (
                    <Chip
                        key={dayCount}
                        label={dayCount === 0 ? t('common.today') : t('lists.presetDays', { count: dayCount })}
                        isSelected={dayCount === presetDayCount}
                        onPress={() => updateTexts(formatRangeInput(getRangeEndingOn(today, dayCount)), today)}
                    />
                ))}
            </ChipRow>
            <View style={styles.fields}>
                {(['from', 'to'] as const).map((field) => (
                    <View key={field} style={styles.field}>
                        <TextField
                            label={t(FIELD_LABEL_KEYS[field])}
                            placeholder={t('lists.datePlaceholder')}
                            variant="sunken"
                            inputMode="numeric"
                            selectTextOnFocus
                            maxFontSizeMultiplier={1.25}
                            value={texts[field]}
                            isInvalid={error !== null && field === (error === 'invalidStart' ? 'from' : 'to')}
                            onChangeText={(input) => handleChangeText(field, input)}
                            onSubmitEditing={applyPeriod}
                        />
                    </View>
                ))}
            </View>
            <RangeCalendar
                month={visibleMonth}
                from={from}
                to={to}
                onChangeMonth={setVisibleMonth}
                onSelectDay={selectDay}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    fields: { flexDirection: 'row', gap: 10 },
    field: { flex: 1 }
});
