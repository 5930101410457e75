import {
    COMPANIES,
    createPixTransfer,
    createSettlement,
    createSpbTransfer,
    getLocalDate
} from '../../dev/server/fixtures';
import { generateTotpCode, TEST_LOGINS } from '../../dev/testLogins';
import { LOGIN_BODY, NETWORKING_RUNTIMES, setUpApiClient } from '../../tests/support/apiClientFixture';
import type { RecordFilters, RecordType } from './records';

const companyId = COMPANIES[0].id;
const dateRange = { from: getLocalDate(-7), to: getLocalDate() };
const transfer = { ...createSpbTransfer(), recordType: 'spb', status: 'pending' } as const;

describe.each(NETWORKING_RUNTIMES)('on %s', (runtime) => {
    const fixture = setUpApiClient(runtime);
    const getLastRequest = () => fixture.server.requests.at(-1);
    const approveTransfer = (id = transfer.id) =>
        fixture.api.postSpbApproval(fixture.connection, { ...transfer, id }, 'key-1');

    function listRecords(recordType: RecordType, filters: Partial<RecordFilters> = {}, page = 1) {
        const query = { recordType, companyId, filters: { ...dateRange, ...filters } };
        return fixture.api.listRecords(fixture.connection, query, page);
    }

    test.each([
        ['spb', '/finance/api/spb', { hideClosed: 'false' }],
        ['pix', '/finance/api/pix', { status: 'paid' }],
        ['settlement', '/finance/api/settlements', { account: '123-4' }]
    ] as const)('lists %s at %s with only its own non-empty filters', async (recordType, path, expectedFilters) => {
        const { error } = await listRecords(recordType, { status: 'paid', account: '123-4', text: '' }, 2);
        expect(error).toBeUndefined();
        expect(getLastRequest()).toMatchObject({ method: 'GET', path, headers: { 'x-company-id': companyId } });
        expect(getLastRequest()?.query).toEqual({ ...dateRange, ...expectedFilters, page: '2' });
    });

    test.each([
        ['A&B #2 100%', 'A&B #2 100%'],
        ["d'Ávila + (cobrança) =?/\\~* 💸", "d'Ávila + (cobrança) =?/\\~* 💸"],
        ['lone surrogate \uD83D', 'lone surrogate \uFFFD']
    ])('delivers the query value %j without a false redirect', async (text, expectedText) => {
        const { error } = await listRecords('settlement', { text });
        expect(error).toBeUndefined();
        expect(getLastRequest()?.query.text).toBe(expectedText);
    });

    test('approves a transfer whose ID holds URL delimiters', async () => {
        const id = '../a b?#%ç';
        fixture.server.getRecords().spb.push(createSpbTransfer({ id, amountCents: transfer.amountCents }));
        expect((await approveTransfer(id)).data).toMatchObject({ id, status: 'approved' });
        expect(getLastRequest()).toMatchObject({
            path: '/finance/api/spb/..%2Fa%20b%3F%23%25%C3%A7/approve',
            headers: { 'content-type': 'application/json', 'idempotency-key': 'key-1' },
            body: { expectedAmountCents: transfer.amountCents }
        });
    });

    test("pays a PIX transfer for the record's company, with the PIN as a string", async () => {
        const { pin } = TEST_LOGINS.manager;
        const storedTransfer = createPixTransfer({ companyId: COMPANIES[1].id });
        fixture.server.getRecords().pix.push(storedTransfer);
        const pixTransfer = { ...storedTransfer, recordType: 'pix', status: 'pending' } as const;
        const { data } = await fixture.api.postPixPayment(fixture.connection, pixTransfer, 'key-1', pin);
        expect(data?.status).toBe('paid');
        expect(getLastRequest()).toMatchObject({
            headers: { 'idempotency-key': 'key-1', 'x-company-id': COMPANIES[1].id },
            body: { pin, expectedAmountCents: pixTransfer.amountCents }
        });
    });

    test('cancels a settlement with its reason', async () => {
        const reason = 'Cobrança em "duplicidade"';
        const storedSettlement = createSettlement();
        fixture.server.getRecords().settlements.push(storedSettlement);
        const settlement = { ...storedSettlement, recordType: 'settlement', status: 'active' } as const;
        const { data } = await fixture.api.postSettlementCancellation(fixture.connection, settlement, 'key-1', reason);
        expect(data?.status).toBe('canceled');
        expect(getLastRequest()).toMatchObject({ headers: { 'idempotency-key': 'key-1' }, body: { reason } });
    });

    test('builds an authorized attachment request', () => {
        const settlement = { ...createSettlement({ id: 's/1' }), recordType: 'settlement', status: 'active' } as const;
        expect(fixture.api.buildAttachmentRequest(fixture.connection, settlement, 'a#1')).toMatchObject({
            url: `${fixture.server.url}/settlements/s%2F1/attachments/a%231`,
            headers: { Authorization: `Bearer ${fixture.connection.accessToken}`, 'X-Company-Id': companyId }
        });
    });

    test('completes a sign-in with a second factor', async () => {
        const { username, password } = TEST_LOGINS.approver;
        const connection = { ...fixture.connection, accessToken: undefined };
        const login = await fixture.api.submitLogin(connection, { ...LOGIN_BODY, username, password });
        const { challengeId } = login.data as { challengeId: string };
        const body = { challengeId, code: generateTotpCode(), remember: true };
        expect((await fixture.api.submitSecondFactor(connection, body)).data).toMatchObject({
            session: { login: username },
            deviceTrust: { deviceToken: expect.any(String) }
        });
    });

    test.each([
        ['without a body', undefined],
        ['with the password', { password: LOGIN_BODY.password }]
    ])('deletes a token %s', async (_description, expectedBody) => {
        const { id } = fixture.server.addToken(LOGIN_BODY.username);
        expect(await fixture.api.deleteToken(fixture.connection, id, expectedBody?.password)).toEqual({ data: null });
        expect(getLastRequest()?.body).toEqual(expectedBody);
    });

    test('does not accept a web page as a deleted token', async () => {
        fixture.server.addFault({ type: 'htmlPage' });
        expect((await fixture.api.deleteToken(fixture.connection, 'token-1')).error?.kind).toBe('invalidResponse');
    });

    test('ignores unknown fields', async () => {
        fixture.stubResponse(200, { items: [{ ...transfer, costCenter: 7 }], nextPage: null, total: 1 });
        expect((await listRecords('spb')).data).toEqual({ items: [transfer], nextPage: null });
    });

    test('maps an unrecognized status to unknown', async () => {
        fixture.stubResponse(200, { items: [{ ...transfer, status: 'on_hold' }], nextPage: null });
        expect((await listRecords('spb')).data?.items[0]?.status).toBe('unknown');
    });

    test.each([
        ['companyId', COMPANIES[1].id],
        ['amountCents', 10.5],
        ['amountCents', '1050'],
        ['amountCents', 2 ** 53],
        ['date', '2026-02-30'],
        ['id', '..']
    ])('fails the whole page when one row has %s %j', async (fieldName, value) => {
        const onSchemaIssues = jest.fn();
        fixture.connection.onSchemaIssues = onSchemaIssues;
        fixture.stubResponse(200, {
            items: [transfer, { ...createSpbTransfer(), [fieldName]: value }],
            nextPage: null
        });
        expect(await listRecords('spb')).toEqual({ error: { kind: 'invalidResponse', isJson: true } });
        expect(onSchemaIssues).toHaveBeenCalledWith([expect.objectContaining({ path: `items.1.${fieldName}` })]);
    });

    test('fails a page whose nextPage does not advance', async () => {
        fixture.stubResponse(200, { items: [], nextPage: 2 });
        expect((await listRecords('spb', {}, 2)).error?.kind).toBe('invalidResponse');
    });

    test.each(['id', 'companyId'])("fails an action's response that has another %s", async (fieldName) => {
        fixture.stubResponse(200, { ...transfer, status: 'approved', [fieldName]: 'other' });
        expect(await approveTransfer()).toEqual({ error: { kind: 'invalidResponse', isJson: true } });
    });
});
