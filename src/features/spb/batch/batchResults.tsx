import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button/button';
import { Callout } from '@/components/feedback/callout';
import { SheetContent } from '@/components/sheet/sheetContent';
import type { BatchResult } from '@/redux/batch/batchApproval';
import { BatchRow, BatchRowList } from './batchRows';
import { BatchTotal } from './batchTotal';

/** In display order: what needs attention comes first. */
const RESULT_APPEARANCES = [
    { status: 'unconfirmed', color: 'warning', icon: 'circleQuestion' },
    { status: 'rejected', color: 'errorText', icon: 'circleAlert' },
    { status: 'alreadyApproved', color: 'warning', icon: 'checkDouble' },
    { status: 'notSent', color: 'textSecondary', icon: 'ban' },
    { status: 'approved', color: 'success', icon: 'check' }
] as const;

interface BatchResultsProps {
    companyId: string;
    results: BatchResult[];
    onDone: () => void;
}

export function BatchResults({ companyId, results, onDone }: BatchResultsProps) {
    const { t } = useTranslation();
    const filterResults = (status: BatchResult['status']) => results.filter((result) => result.status === status);
    const approvedTransfers = filterResults('approved').map(({ transfer }) => transfer);
    const warnings = [
        filterResults('unconfirmed').length > 0 && t('batch.hasUnconfirmed'),
        filterResults('notSent').length > 0 && t('batch.stopped')
    ].filter(Boolean);

    return (
        <SheetContent
            title={t('batch.someApproved', { approvedCount: approvedTransfers.length, count: results.length })}
            footer={<Button label={t('common.done')} onPress={onDone} />}
        >
            <BatchTotal companyId={companyId} transfers={approvedTransfers} caption={t('batch.approvedTotal')} />
            {warnings.length > 0 && <Callout tone="warning" message={warnings.join(' ')} />}
            <BatchRowList>
                {RESULT_APPEARANCES.flatMap(({ status, ...appearance }) =>
                    filterResults(status).map(({ transfer, reason }) => (
                        <BatchRow
                            key={transfer.id}
                            transfer={transfer}
                            badge={{ label: t(`batch.results.${status}`), ...appearance }}
                            note={reason}
                        />
                    ))
                )}
            </BatchRowList>
        </SheetContent>
    );
}
