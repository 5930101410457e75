import { addDays } from '@/util/calendarDate';
import { createSpbTransfer } from '../../../dev/server/fixtures';
import { findDuplicate, getDuplicateRanges } from './duplicates';

const TRANSFER = { ...createSpbTransfer({ date: '2027-01-11', account: '44817-X' }), recordType: 'spb' as const };

test.each([
    [{}, true],
    [{ date: '2027-01-04', status: 'completed' }, true],
    [{ account: '0044817x', branch: '912' }, true],
    [{ id: TRANSFER.id }, false],
    [{ date: '2027-01-03' }, false],
    [{ date: '2027-01-12' }, false],
    [{ status: 'canceled' }, false],
    [{ amountCents: TRANSFER.amountCents + 1 }, false],
    [{ bankCode: '237' }, false]
])('a transfer that differs by %j is a duplicate: %s', (changes, isExpected) => {
    expect(findDuplicate(TRANSFER, [{ ...TRANSFER, id: 'other', ...changes }]) !== undefined).toBe(isExpected);
});

test('overlapping duplicate ranges merge into periods of at most 90 days', () => {
    const weeklyTransfers = Array.from({ length: 13 }, (_, index) => ({
        ...TRANSFER,
        date: addDays('2027-01-08', 7 * index)
    }));
    expect(getDuplicateRanges(weeklyTransfers.reverse())).toEqual([
        { from: '2027-01-01', to: '2027-03-26' },
        { from: '2027-03-26', to: '2027-04-02' }
    ]);
});
