import { isForbiddenError, type ReadError } from '@/api/apiError';
import type { FinancialRecord } from '@/api/records';
import type { DataStatus } from '@/features/common/dataStatusBanner';
import { usePendingRecords } from '@/features/common/usePendingRecords';
import { useAppSelector } from '@/redux/hooks';
import type { DateRange } from '@/util/calendarDate';
import { selectTransferTypes } from './transferTypes';

export interface LoadedSummary {
    status: 'loaded';
    records: FinancialRecord[];
    range: DateRange;
    /** The time of the oldest read that `records` includes. */
    readAt: number;
}

export type PendingSummary = { status: 'loading' } | { status: 'failed'; error: ReadError } | LoadedSummary;

type PendingRead = ReturnType<typeof usePendingRecords>;

/** After any other error, the earlier data stays on screen under a banner. */
function hasUsableRecords({ records, status: { error } }: PendingRead): boolean {
    return records !== undefined && !isForbiddenError(error) && error?.kind !== 'tooManyRows';
}

/** `loaded` only when all `reads` are complete and have the same range: a snapshot from an earlier day has another. */
function summarizeReads(reads: PendingRead[]): PendingSummary {
    const range = reads[0]?.range;
    if (range && reads.every((read) => hasUsableRecords(read) && read.range.from === range.from)) {
        return {
            status: 'loaded',
            records: reads.flatMap(({ records }) => records ?? []),
            range,
            readAt: Math.min(...reads.map(({ status }) => status.readAt ?? 0))
        };
    }
    const error = reads.find(({ status }) => status.error && !status.isFetching)?.status.error;
    return error ? { status: 'failed', error } : { status: 'loading' };
}

/** The pending transfers of each module, and their `total`, which is undefined when the user may view neither. */
export function usePendingSummary(companyId: string) {
    const readsByType = { spb: usePendingRecords('spb', companyId), pix: usePendingRecords('pix', companyId) };
    const reads = useAppSelector(selectTransferTypes).map((transferType) => readsByType[transferType]);
    const total = reads.length > 0 ? summarizeReads(reads) : undefined;
    const status: DataStatus = {
        isOffline: reads.some((read) => read.status.isOffline),
        isFetching: reads.some((read) => read.status.isFetching),
        error: reads.find((read) => read.status.error)?.status.error,
        readAt: total?.status === 'loaded' ? total.readAt : undefined,
        refetch: () => Promise.all(reads.map((read) => read.status.refetch()))
    };
    return { total, spb: summarizeReads([readsByType.spb]), pix: summarizeReads([readsByType.pix]), status };
}
