import { isValidCnpj } from '@brazilian-utils/brazilian-utils/is-valid-cnpj';
import { isValidCpf } from '@brazilian-utils/brazilian-utils/is-valid-cpf';

import { COMPANIES, getLocalDate } from '../fixtures';
import { createSampleRecords } from './sampleRecords';

const TIME = new Date(2027, 0, 11, 9, 41).getTime();
const records = createSampleRecords(0, TIME);
const firstCompanyTransfers = records.spb.filter(({ companyId }) => companyId === COMPANIES[0].id);

function getDistinctValues<Value>(values: Value[]): Value[] {
    return Array.from(new Set(values)).sort();
}

describe('createSampleRecords', () => {
    test('is deterministic for a database and differs between databases', () => {
        expect(createSampleRecords(0, TIME)).toEqual(records);
        expect(createSampleRecords(1, TIME).spb).not.toContainEqual(records.spb[0]);
    });

    test.each([
        ['spb', ['approved', 'canceled', 'completed', 'error', 'pending', 'sent']],
        ['pix', ['canceled', 'failed', 'paid', 'pending', 'processing']],
        ['settlements', ['active', 'canceled']]
    ] as const)('has every status in %s', (collection, expectedStatuses) => {
        expect(getDistinctValues(records[collection].map(({ status }) => status))).toEqual(expectedStatuses);
    });

    test('has unique IDs', () => {
        const ids = [...records.spb, ...records.pix, ...records.settlements].map(({ id }) => id);
        expect(getDistinctValues(ids)).toHaveLength(ids.length);
    });

    test('fills three pages of the default SPB list', () => {
        const listedTransfers = firstCompanyTransfers.filter(
            ({ date, status }) =>
                date >= '2027-01-04' && date <= '2027-01-11' && !['completed', 'canceled'].includes(status)
        );
        expect(listedTransfers.length).toBeGreaterThan(100);
    });

    test('has pending transfers before and after the default period', () => {
        const pendingDates = firstCompanyTransfers.filter(({ status }) => status === 'pending').map(({ date }) => date);
        expect(pendingDates).toEqual(expect.arrayContaining([getLocalDate(-12, TIME), getLocalDate(10, TIME)]));
    });

    test('has exactly one possible duplicate', () => {
        const keys = records.spb.map(({ account, amountCents }) => `${account} ${amountCents}`);
        expect(getDistinctValues(keys)).toHaveLength(keys.length - 1);
    });

    test('has settlements with 0 to 3 attachments', () => {
        expect(getDistinctValues(records.settlements.map(({ attachments }) => attachments.length))).toEqual([
            0, 1, 2, 3
        ]);
    });

    test('has valid check digits in every CPF and CNPJ', () => {
        const taxIds = [
            ...COMPANIES.map(({ taxId }) => taxId),
            ...getDistinctValues(records.pix.map(({ pixKey }) => pixKey)).filter((key) => /^\w+$/.test(key))
        ];
        expect(taxIds).toHaveLength(6);
        expect(taxIds.filter((taxId) => isValidCpf(taxId) || isValidCnpj(taxId, { version: 2 }))).toEqual(taxIds);
    });
});
