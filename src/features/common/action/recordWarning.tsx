import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/feedback/callout';
import type { RecordDetail } from '@/features/common/detail/useRecordDetail';
import { selectUnconfirmedEntry } from '@/redux/financialActions/unconfirmedActionsSlice';
import { useAppSelector } from '@/redux/hooks';
import { EarlierAttemptWarning } from './earlierAttemptWarning';
import { MissingRecordWarning } from './missingRecordWarning';

/** A detail's warning about an unknown outcome or a record that the server no longer lists. */
export function RecordWarning({ detail: { record, isMissing } }: { detail: RecordDetail }) {
    const { t } = useTranslation();
    const entry = useAppSelector((state) => selectUnconfirmedEntry(state, record));

    if (entry?.phase === 'notFound') {
        return <MissingRecordWarning action={entry.action} />;
    }
    return (
        <>
            {entry?.phase === 'unconfirmed' && (
                <Callout
                    tone="warning"
                    title={t(`actions.${record.recordType}.unconfirmedTitle`)}
                    message={t(`actions.${record.recordType}.unconfirmedMessage`)}
                />
            )}
            <EarlierAttemptWarning record={record} />
            {isMissing && <Callout tone="warning" message={t('actions.recordNotFound')} />}
        </>
    );
}
