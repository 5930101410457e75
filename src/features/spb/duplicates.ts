import type { SpbTransfer } from '@/api/schemas';
import { DUPLICATE_LOOKBACK_DAYS, MAX_RANGE_DAYS } from '@/constants/limits';
import { addDays, getRangeEndingOn, isDateInRange, type DateRange } from '@/util/calendarDate';

export function getDuplicateRange(transfer: SpbTransfer): DateRange {
    return getRangeEndingOn(transfer.date, DUPLICATE_LOOKBACK_DAYS);
}

/** The fewest periods, each within the server's limit, that cover the duplicate range of every transfer. */
export function getDuplicateRanges(transfers: SpbTransfer[]): DateRange[] {
    const ranges: DateRange[] = [];
    for (const range of transfers.map(getDuplicateRange).sort((first, second) => (first.to < second.to ? -1 : 1))) {
        const previousRange = ranges.at(-1);
        if (
            previousRange &&
            range.from <= previousRange.to &&
            previousRange.from >= addDays(range.to, -MAX_RANGE_DAYS)
        ) {
            previousRange.to = range.to;
        } else {
            ranges.push(range);
        }
    }
    return ranges;
}

/** Ignores punctuation, case and leading zeros, which vary with who typed the transfer. */
function normalizeAccount({ bankCode, branch, account }: SpbTransfer): string {
    return [bankCode, branch, account]
        .map((part) => part.replace(/\W/g, '').replace(/^0+/, '').toUpperCase())
        .join('/');
}

/** Another transfer, not canceled, with the same amount and account in the 7 days up to the transfer's date. */
export function findDuplicate(transfer: SpbTransfer, candidates: SpbTransfer[]): SpbTransfer | undefined {
    return candidates.find(
        (candidate) =>
            candidate.amountCents === transfer.amountCents &&
            candidate.id !== transfer.id &&
            candidate.status !== 'canceled' &&
            isDateInRange(candidate.date, getDuplicateRange(transfer)) &&
            normalizeAccount(candidate) === normalizeAccount(transfer)
    );
}
