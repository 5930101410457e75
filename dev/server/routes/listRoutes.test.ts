import { TEST_LOGINS } from '../../testLogins';
import {
    COMPANIES,
    createAttachment,
    createPixTransfer,
    createSettlement,
    createSpbTransfer,
    DATABASES,
    getLocalDate
} from '../fixtures';
import { createRejection, createSignedInClient } from '../testClient';
import { PERMISSIONS } from '../wireTypes';

const { manager } = TEST_LOGINS;

describe('lists', () => {
    test('pages the period with the newest date first', async () => {
        const spb = [-7, 0, -8, -1, 1].map((dayOffset) => createSpbTransfer({ date: getLocalDate(dayOffset) }));
        const { listRecords } = await createSignedInClient({ records: { spb }, pageSize: 2 });
        expect((await listRecords('/spb')).body).toEqual({ items: [spb[1], spb[3]], nextPage: 2 });
        expect((await listRecords('/spb', { page: '2' })).body).toEqual({ items: [spb[0]], nextPage: null });
    });

    test('hides closed SPB transfers', async () => {
        const spb = ['completed', 'canceled', 'error'].map((status) => createSpbTransfer({ status }));
        const { listRecords } = await createSignedInClient({ records: { spb } });
        expect((await listRecords('/spb', { hideClosed: 'true' })).body.items).toEqual([spb[2]]);
    });

    test('filters PIX transfers by status', async () => {
        const pix = [createPixTransfer(), createPixTransfer({ status: 'paid' })];
        const { listRecords } = await createSignedInClient({ records: { pix } });
        expect((await listRecords('/pix', { status: 'paid' })).body.items).toEqual([pix[1]]);
    });

    test.each<Record<string, string>>([{ text: 'agua A&B #2 100%' }, { account: 'caixa' }])(
        'filters settlements by %j',
        async (query) => {
            const settlements = [
                createSettlement(),
                createSettlement({ description: 'Água A&B #2 100%', account: 'Caixa 1' })
            ];
            const { listRecords } = await createSignedInClient({ records: { settlements } });
            expect((await listRecords('/settlements', query)).body.items).toEqual([settlements[1]]);
        }
    );

    test.each<Record<string, string>>([
        { from: '2027-01-02', to: '2027-01-01' },
        { from: '2027-01-01', to: '2027-04-02' },
        { from: '2027-02-01', to: '2027-02-30' },
        { page: '0' }
    ])('rejects the query %j', async (query) => {
        const { listRecords } = await createSignedInClient();
        expect(await listRecords('/spb', query)).toMatchObject(createRejection(400, 'INVALID_REQUEST'));
    });

    test("returns only the live rows of the session's database and the requested company", async () => {
        const { backend, listRecords } = await createSignedInClient();
        const transfer = createSpbTransfer();
        backend.getRecords().spb.push(transfer, createSpbTransfer({ companyId: COMPANIES[1].id }));
        backend.getRecords(DATABASES[1].id).spb.push(createSpbTransfer());
        expect((await listRecords('/spb')).body.items).toEqual([transfer]);
    });

    test('serves an attachment by percent-encoded IDs', async () => {
        const settlements = [createSettlement({ id: 'a/b 100%', attachments: [createAttachment({ id: 'ç?#' })] })];
        const { sendRequest } = await createSignedInClient({ records: { settlements } });
        expect((await sendRequest('GET', '/settlements/a%2Fb%20100%25/attachments/%C3%A7%3F%23')).body).toMatch(
            /^%PDF/
        );
    });
});

describe('authorization', () => {
    test.each([
        ['GET', '/spb', 'spb.view'],
        ['POST', '/spb/1/approve', 'spb.approve'],
        ['GET', '/pix', 'pix.view'],
        ['POST', '/pix/1/pay', 'pix.pay'],
        ['POST', '/pix/1/sync', 'pix.pay'],
        ['GET', '/settlements', 'settlement.view'],
        ['GET', '/settlements/1/attachments/1', 'settlement.view'],
        ['POST', '/settlements/1/cancel', 'settlement.cancel'],
        ['GET', '/tokens', 'tokens.manage'],
        ['DELETE', '/tokens/1', 'tokens.manage']
    ])('%s %s requires %s', async (method, path, requiredPermission) => {
        const { backend, sendRequest } = await createSignedInClient();
        backend.updateUser(manager.username, {
            permissions: PERMISSIONS.filter((permission) => permission !== requiredPermission)
        });
        expect(await sendRequest(method, path)).toMatchObject(createRejection(403, 'FORBIDDEN'));
    });

    test('rejects a company that the user does not belong to, in the requested language', async () => {
        const { backend, listRecords } = await createSignedInClient();
        backend.updateUser(manager.username, { companies: [COMPANIES[1]] });
        expect((await listRecords('/spb', {}, { 'Accept-Language': 'pt-BR' })).body).toEqual({
            code: 'FORBIDDEN',
            message: 'Seu perfil não permite esta operação.'
        });
    });
});
