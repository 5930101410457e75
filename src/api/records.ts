import type { CalendarDate, DateRange } from '@/util/calendarDate';
import type { PIX_STATUSES, PixTransfer, Settlement, SpbTransfer } from './schemas';

export interface RecordByType {
    spb: SpbTransfer;
    pix: PixTransfer;
    settlement: Settlement;
}

export type RecordType = keyof RecordByType;
export type FinancialRecord = RecordByType[RecordType];
export type RecordIdentity = Pick<FinancialRecord, 'recordType' | 'companyId' | 'id'>;

/** What it takes to find one record again. */
export interface RecordLocator extends RecordIdentity {
    date: CalendarDate;
}

export interface RecordFilters extends DateRange {
    /** SPB only. */
    hideClosed?: boolean;
    /** PIX only. */
    status?: (typeof PIX_STATUSES)[number];
    /** Settlements only. */
    account?: string;
    /** Settlements only. */
    text?: string;
}

export interface RecordQuery<Type extends RecordType = RecordType> {
    recordType: Type;
    companyId: string;
    filters: RecordFilters;
}

export interface RecordPage<Item extends FinancialRecord = FinancialRecord> {
    items: Item[];
    nextPage: number | null;
}

/** Identifies a record within one database. IDs alone may repeat across companies and record types. */
export function getRecordKey({ recordType, companyId, id }: RecordIdentity): string {
    return JSON.stringify([companyId, recordType, id]);
}

export function getRecordDate(record: FinancialRecord): CalendarDate {
    return record.recordType === 'settlement' ? record.settledAt : record.date;
}

export function getRecordLocator(record: FinancialRecord): RecordLocator {
    const { recordType, companyId, id } = record;
    return { recordType, companyId, id, date: getRecordDate(record) };
}

export function getRecordName(record: FinancialRecord): string {
    switch (record.recordType) {
        case 'spb':
            return record.beneficiaryName;
        case 'pix':
            return record.receiverName;
        case 'settlement':
            return record.description;
    }
}

/** Whether the record's status allows its financial action: approve, pay or cancel. */
export function hasActionableStatus(record: FinancialRecord): boolean {
    return record.status === (record.recordType === 'settlement' ? 'active' : 'pending');
}
