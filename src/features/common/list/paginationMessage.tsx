import { useTranslation } from 'react-i18next';

import { describeApiError } from '@/api/errorMessages';
import { Callout } from '@/components/feedback/callout';
import { ProgressLabel } from '@/components/feedback/progressLabel';
import type { Pagination } from './useRecordList';

/** Says why the rows on screen are not the whole period. */
export function PaginationMessage({ pagination }: { pagination: Pagination }) {
    const { t } = useTranslation();
    switch (pagination.status) {
        case 'none':
            return null;
        case 'nextPage':
            return <ProgressLabel label={t('lists.loadingMore')} />;
        case 'searching':
            return <ProgressLabel label={t('lists.searchingPeriod')} />;
        case 'unavailable':
            return <Callout tone="info" message={t('lists.snapshotIncomplete')} />;
        case 'nextPageFailed':
        case 'searchIncomplete':
            return (
                <Callout
                    tone="warning"
                    title={t(`lists.${pagination.status}`)}
                    message={describeApiError(t, pagination.error).message}
                    action={
                        pagination.error.kind === 'tooManyRows'
                            ? undefined
                            : { label: t('common.tryAgain'), onPress: pagination.load }
                    }
                />
            );
    }
}
