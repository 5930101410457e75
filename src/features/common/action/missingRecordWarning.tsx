import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { RecordQuery } from '@/api/records';
import { Callout } from '@/components/feedback/callout';
import { layout } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { clearUnconfirmedAction } from '@/redux/financialActions/reconciliation';
import { selectVisibleUnconfirmedEntries } from '@/redux/financialActions/unconfirmedActionsSlice';
import type { UnconfirmedAction } from '@/redux/financialActions/unconfirmedActionStorage';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';

export function MissingRecordWarning({ action }: { action: UnconfirmedAction }) {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { formatDate, formatTimestamp } = useDateFormat();
    return (
        <Callout
            tone="warning"
            message={t(`actions.${action.recordType}.missing`, {
                time: formatTimestamp(action.sentAt),
                date: formatDate(action.date, 'date')
            })}
            action={{ label: t('actions.dismissMissing'), onPress: () => dispatch(clearUnconfirmedAction(action)) }}
        />
    );
}

/** A missing record has no row, so its warning stands above the list. */
export function MissingRecordWarnings({ query }: { query: RecordQuery }) {
    const entries = useAppSelector(
        (state) =>
            selectVisibleUnconfirmedEntries(state).filter(
                ({ action, phase }) =>
                    phase === 'notFound' &&
                    action.recordType === query.recordType &&
                    action.companyId === query.companyId
            ),
        shallowEqual
    );
    return entries.map(({ action }) => (
        <View key={action.id} style={styles.warning}>
            <MissingRecordWarning action={action} />
        </View>
    ));
}

const styles = StyleSheet.create({
    warning: { marginBottom: layout.gap }
});
