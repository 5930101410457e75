import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { getRecordDate } from '@/api/records';
import { Callout } from '@/components/feedback/callout';
import { layout } from '@/constants/theme';
import { usePendingRecords } from '@/features/common/usePendingRecords';
import { isDateInRange } from '@/util/calendarDate';
import type { RecordList } from './useRecordList';

/** Says how many pending transfers the list's dates hide, with one tap to show them. */
export function OutsideRangeCallout({ list }: { list: RecordList<'spb' | 'pix'> }) {
    const { t } = useTranslation();
    const { recordType, companyId, filters } = list.query;
    const { from, to } = filters;
    const { records, range } = usePendingRecords(recordType, companyId);
    const count = useMemo(
        () => records?.filter((record) => !isDateInRange(getRecordDate(record), { from, to })).length,
        [records, from, to]
    );
    if (!count || list.status.isOffline) {
        return null;
    }
    return (
        <View style={styles.callout}>
            <Callout
                tone="warning"
                icon="calendarClock"
                message={t('lists.outsideRange', { count })}
                action={{ label: t('lists.show'), onPress: () => list.setPeriod({ from: range.from, to: range.to }) }}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    callout: { marginBottom: layout.gap }
});
