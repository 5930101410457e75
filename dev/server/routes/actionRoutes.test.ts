import { TEST_LOGINS } from '../../testLogins';
import { COMPANIES, createPixTransfer, createSettlement, createSpbTransfer, DATABASES } from '../fixtures';
import { createRejection, createSignedInClient, type TestClient } from '../testClient';

const records = {
    spb: [createSpbTransfer({ id: '1', amountCents: 500 })],
    pix: [createPixTransfer({ id: '1', amountCents: 500 })],
    settlements: [createSettlement({ id: '1' })]
};
const FIXED_KEY_HEADERS = { 'Idempotency-Key': 'key' };

let client: TestClient;

beforeEach(async () => {
    client = await createSignedInClient({ records });
});

const approveTransfer = (headers?: Record<string, string>) =>
    client.sendRequest('POST', '/spb/1/approve', { expectedAmountCents: 500 }, headers);
const payTransfer = (pin = TEST_LOGINS.manager.pin, headers?: Record<string, string>) =>
    client.sendRequest('POST', '/pix/1/pay', { pin, expectedAmountCents: 500 }, headers);
const syncTransfer = () => client.sendRequest('POST', '/pix/1/sync');
const cancelSettlement = (reason = 'Duplicate') => client.sendRequest('POST', '/settlements/1/cancel', { reason });

describe('financial actions', () => {
    test.each([
        ['spb', approveTransfer, 'approved', 'ALREADY_APPROVED'],
        ['pix', payTransfer, 'paid', 'INVALID_STATUS'],
        ['settlement', cancelSettlement, 'canceled', 'ALREADY_CANCELED']
    ])('applies one of two concurrent %s actions', async (recordType, sendAction, status, code) => {
        expect(await Promise.all([sendAction(), sendAction()])).toMatchObject([
            { body: { status } },
            createRejection(409, code)
        ]);
        expect(client.backend.appliedActions).toEqual([
            { databaseId: DATABASES[0].id, companyId: COMPANIES[0].id, recordType, recordId: '1', username: 'manager' }
        ]);
    });

    test.each([
        [{ amountCents: 501 }, 409, 'RECORD_CHANGED'],
        [{ status: 'canceled' }, 409, 'INVALID_STATUS'],
        [{ companyId: COMPANIES[1].id }, 404, 'NOT_FOUND']
    ])('rejects a transfer that changed to %j', async (changes, status, code) => {
        const { spb, pix } = client.backend.getRecords();
        [...spb, ...pix].forEach((transfer) => Object.assign(transfer, changes));
        expect(await approveTransfer()).toMatchObject(createRejection(status, code));
        expect(await payTransfer()).toMatchObject(createRejection(status, code));
    });

    test.each([4, 501])('rejects a reason of %d characters after trimming', async (length) => {
        expect(await cancelSettlement(` ${'x'.repeat(length)} `)).toMatchObject(createRejection(422, 'INVALID_REASON'));
    });
});

describe('idempotency keys', () => {
    test.each([
        [false, 200],
        [true, 409]
    ])('with ignoreIdempotencyKeys %p, a repeated key returns %d', async (ignoreIdempotencyKeys, expectedStatus) => {
        client = await createSignedInClient({ records, ignoreIdempotencyKeys });
        await approveTransfer(FIXED_KEY_HEADERS);
        expect((await approveTransfer(FIXED_KEY_HEADERS)).status).toBe(expectedStatus);
        expect(client.backend.appliedActions).toHaveLength(1);
    });

    test('does not store a rejection', async () => {
        await payTransfer('9999', FIXED_KEY_HEADERS);
        expect((await payTransfer(undefined, FIXED_KEY_HEADERS)).body.status).toBe('paid');
    });
});

describe('PIX', () => {
    test('locks payments at the third invalid PIN, until unlockPin', async () => {
        expect((await payTransfer('9999')).body).toMatchObject({ code: 'INVALID_PIN', attemptsRemaining: 2 });
        expect((await payTransfer('9999')).body).toMatchObject({ code: 'INVALID_PIN', attemptsRemaining: 1 });
        expect(await payTransfer('9999')).toMatchObject(createRejection(423, 'PIN_LOCKED'));
        expect(await payTransfer()).toMatchObject(createRejection(423, 'PIN_LOCKED'));
        client.backend.unlockPin();
        expect((await payTransfer()).body.status).toBe('paid');
    });

    test('uses setNextPixResult for one call', async () => {
        client.backend.setNextPixResult('processing');
        expect((await payTransfer()).body.status).toBe('processing');
        expect((await syncTransfer()).body).toMatchObject({
            status: 'paid',
            endToEndId: expect.stringMatching(/^E\d{20}\w{11}$/),
            lastSyncAt: new Date(client.clock.time).toISOString()
        });
    });

    test('does not sync a pending transfer', async () => {
        expect(await syncTransfer()).toMatchObject(createRejection(409, 'INVALID_STATUS'));
    });

    test('limits the sync rate of a transfer', async () => {
        client = await createSignedInClient({ records: { pix: [createPixTransfer({ id: '1', status: 'failed' })] } });
        client.backend.setNextPixResult('failed');
        await syncTransfer();
        expect(await syncTransfer()).toMatchObject(createRejection(429, 'RATE_LIMITED'));
        client.clock.time += 10_000;
        expect((await syncTransfer()).status).toBe(200);
    });
});
