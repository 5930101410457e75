import type { SpbTransfer } from '@/api/schemas';
import { DUPLICATE_LOOKBACK_DAYS } from '@/constants/limits';
import { getRangeEndingOn, isDateInRange, type DateRange } from '@/util/calendarDate';

export function getDuplicateRange(transfer: SpbTransfer): DateRange {
    return getRangeEndingOn(transfer.date, DUPLICATE_LOOKBACK_DAYS);
}

/** Ignores punctuation, case and leading zeros, which vary with who typed the transfer. */
function normalizeAccount({ bankCode, branch, account }: SpbTransfer): string {
    return [bankCode, branch, account]
        .map((part) => part.replace(/\W/g, '').replace(/^0+/, '').toUpperCase())
        .join('/');
}

/** Another transfer, not canceled, with the same amount and account in the 7 days up to the transfer's date. */
export function findDuplicate(transfer: SpbTransfer, candidates: SpbTransfer[]): SpbTransfer | undefined {
    const range = getDuplicateRange(transfer);
    return candidates.find(
        (candidate) =>
            candidate.amountCents === transfer.amountCents &&
            candidate.id !== transfer.id &&
            candidate.status !== 'canceled' &&
            isDateInRange(candidate.date, range) &&
            normalizeAccount(candidate) === normalizeAccount(transfer)
    );
}
