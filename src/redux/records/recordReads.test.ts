import { MAX_PERIOD_PAGE_COUNT } from '@/constants/limits';
import { COMPANIES, createSpbTransfer } from '../../../dev/server/fixtures';
import { startStore } from '../../../tests/support/startStore';
import { getRequests } from '../../../tests/support/testEnvironment';
import { readAllPages } from './recordReads';
import { refetchRecord } from './recordRefetch';

const QUERY = {
    recordType: 'spb',
    companyId: COMPANIES[0].id,
    filters: { from: '2027-01-11', to: '2027-01-11' }
} as const;

function createTransfers(rowCount: number) {
    return Array.from({ length: rowCount }, () => createSpbTransfer());
}

test('a period of 10,000 rows is read whole', async () => {
    const { dispatch } = await startStore({ records: { spb: createTransfers(10_000) }, pageSize: 2_500 });
    expect((await dispatch(readAllPages(QUERY))).data?.items).toHaveLength(10_000);
});

test('a period of 10,001 rows is an error and not a partial result', async () => {
    const { dispatch } = await startStore({ records: { spb: createTransfers(10_001) }, pageSize: 2_500 });
    expect(await dispatch(readAllPages(QUERY))).toEqual({ error: { kind: 'tooManyRows' } });
});

test('a list that never ends is an error after MAX_PERIOD_PAGE_COUNT requests', async () => {
    const { dispatch, services } = await startStore();
    let pageCount = 0;
    services.fetch = async () => Response.json({ items: [], nextPage: ++pageCount + 1 });
    expect(await dispatch(readAllPages(QUERY))).toEqual({ error: { kind: 'tooManyRows' } });
    expect(pageCount).toBe(MAX_PERIOD_PAGE_COUNT);
});

test('a row that shifts between pages is counted once', async () => {
    const { dispatch, server } = await startStore({ records: { spb: createTransfers(4) }, pageSize: 2 });
    const hold = server.holdRequests({ path: '/spb', stage: 'response', count: 1 });
    const result = dispatch(readAllPages(QUERY));
    await hold.waitForRequest();
    server.getRecords().spb.unshift(createSpbTransfer());
    hold.release();
    expect((await result).data?.items).toHaveLength(4);
});

test("a refetch lists the record's date with closed records, and stops at the record's page", async () => {
    const rows = createTransfers(9);
    const { dispatch, server } = await startStore({ records: { spb: rows }, pageSize: 2 });
    await dispatch(refetchRecord({ ...rows[2], recordType: 'spb' }));
    expect(getRequests(server, '/spb').map(({ query }) => query)).toEqual(
        ['1', '2'].map((page) => ({ ...QUERY.filters, hideClosed: 'false', page }))
    );
});
