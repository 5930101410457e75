import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { ApiResult, ReadError } from '@/api/apiError';
import { hasSameTerms } from '@/api/recordTerms';
import type { SpbTransfer } from '@/api/schemas';
import { describeTermChanges } from '@/features/common/action/termChanges';
import { useFreshRead } from '@/features/common/action/useFreshRead';
import { findDuplicate, getDuplicateRanges } from '@/features/spb/duplicates';
import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import { getStatusLabel } from '@/redux/financialActions/recordStatus';
import { selectEarlierAttemptTime } from '@/redux/financialActions/unconfirmedActionsSlice';
import { useAppSelector } from '@/redux/hooks';
import { readAllPages } from '@/redux/records/recordReads';
import { refetchRecords } from '@/redux/records/recordRefetch';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import type { AppThunk, RootState } from '@/redux/types';

interface ReviewItem {
    transfer: SpbTransfer;
    /** Why the transfer is left out of the batch. */
    exclusionReason: string | undefined;
    duplicate: SpbTransfer | undefined;
    earlierAttemptTime: number | undefined;
}

function readDuplicateCandidates(
    companyId: string,
    transfers: SpbTransfer[]
): AppThunk<Promise<ApiResult<SpbTransfer[], ReadError>>> {
    return async (dispatch) => {
        let candidates: SpbTransfer[] = [];
        for (const filters of getDuplicateRanges(transfers)) {
            const { data, error } = await dispatch(readAllPages({ recordType: 'spb', companyId, filters }));
            if (error) {
                return { error };
            }
            candidates = candidates.concat(data.items);
        }
        return { data: candidates };
    };
}

/**
 * Refetches the selected transfers. One that changed is left out and not just flagged, because a warning among 200
 * rows is easily missed.
 */
export function useBatchReview(companyId: string, selection: SpbTransfer[]) {
    const { t } = useTranslation();
    const selectionRead = useFreshRead(useCallback(() => refetchRecords(selection), [selection]));
    const duplicateCheck = useFreshRead(
        useCallback(() => readDuplicateCandidates(companyId, selection), [companyId, selection])
    );
    const foundIds = selectionRead.status === 'ready' ? new Set(selectionRead.data.map(({ id }) => id)) : undefined;

    function getExclusionReason(state: RootState, selectedTransfer: SpbTransfer): string | undefined {
        const transfer = selectLatestRecord(state, selectedTransfer);
        const availability = selectActionAvailability(state, transfer);
        if (foundIds?.has(transfer.id) === false) {
            return t('actions.recordNotFound');
        }
        if (availability !== 'available') {
            return t('batch.currentStatus', {
                status: availability === 'none' ? getStatusLabel(t, transfer) : t('statuses.unconfirmed')
            });
        }
        return hasSameTerms(transfer, selectedTransfer)
            ? undefined
            : describeTermChanges(t, selectedTransfer, transfer);
    }

    const transfers = useAppSelector(
        (state) => selection.map((transfer) => selectLatestRecord(state, transfer)),
        shallowEqual
    );
    const exclusionReasons = useAppSelector(
        (state) => selection.map((transfer) => getExclusionReason(state, transfer)),
        shallowEqual
    );
    const earlierAttemptTimes = useAppSelector(
        (state) => selection.map((transfer) => selectEarlierAttemptTime(state, transfer)),
        shallowEqual
    );
    const items = transfers.map((transfer, index): ReviewItem => ({
        transfer,
        exclusionReason: exclusionReasons[index],
        earlierAttemptTime: earlierAttemptTimes[index],
        duplicate: duplicateCheck.status === 'ready' ? findDuplicate(transfer, duplicateCheck.data) : undefined
    }));
    return { selectionRead, duplicateCheck, items };
}
