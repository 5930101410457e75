import { formatAmount } from '@/util/amount';
import type { FinancialRecord } from './records';

type TermName = 'amount' | 'beneficiary' | 'receiver' | 'description' | 'bank' | 'branch' | 'account' | 'pixKey';

/** What the user confirms: the amount and where it goes. */
function getTerms(record: FinancialRecord): Partial<Record<TermName, string>> {
    const amount = formatAmount(record.amountCents);
    switch (record.recordType) {
        case 'spb':
            return {
                amount,
                beneficiary: record.beneficiaryName,
                bank: record.bankCode,
                branch: record.branch,
                account: record.account
            };
        case 'pix':
            return { amount, receiver: record.receiverName, pixKey: record.pixKey };
        case 'settlement':
            return { amount, description: record.description, account: record.account };
    }
}

export function getTermChanges(previousRecord: FinancialRecord, record: FinancialRecord) {
    const previousTerms = getTerms(previousRecord);
    const terms = getTerms(record);
    return (Object.keys(terms) as TermName[])
        .map((name) => ({ name, previous: previousTerms[name], current: terms[name] }))
        .filter(({ previous, current }) => previous !== current);
}

export function hasSameTerms(record: FinancialRecord, otherRecord: FinancialRecord): boolean {
    return record === otherRecord || getTermChanges(record, otherRecord).length === 0;
}
