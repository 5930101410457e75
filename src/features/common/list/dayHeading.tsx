import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/components/text/sectionHeading';
import { useDateFormat } from '@/hooks/useDateFormat';
import { addDays, type CalendarDate } from '@/util/calendarDate';

export const DayHeading = memo(function DayHeading({ date }: { date: CalendarDate }) {
    const { t } = useTranslation();
    const { today, formatDate } = useDateFormat();
    const relativeNames = {
        [addDays(today, -1)]: t('common.yesterday'),
        [today]: t('common.today'),
        [addDays(today, 1)]: t('common.tomorrow')
    };
    return <SectionHeading>{relativeNames[date] ?? formatDate(date, 'weekday')}</SectionHeading>;
});
