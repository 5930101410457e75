import { createFakeBackend, type FakeBackend } from '../../dev/server/fakeBackend';
import type { Fault } from '../../dev/server/faults';
import {
    createAttachment,
    createPixTransfer,
    createSettlement,
    createSpbTransfer,
    DATABASES,
    getLocalDate
} from '../../dev/server/fixtures';
import { generateTotpCode, TEST_LOGINS, type TestLogin } from '../../dev/testLogins';
import { checkServer } from './checkServer';

const { approver, manager, viewer } = TEST_LOGINS;
const transfer = createSpbTransfer();
const SECRET = 'a-secret-from-the-server';

let backend: FakeBackend;

beforeEach(() => {
    backend = createFakeBackend({
        pageSize: 2,
        records: {
            spb: [transfer, createSpbTransfer({ status: 'completed' }), createSpbTransfer({ date: getLocalDate(-3) })],
            pix: [createPixTransfer(), createPixTransfer({ status: 'paid' })],
            settlements: [createSettlement({ attachments: [createAttachment({ sizeBytes: 2_000 })] })]
        }
    });
});

async function runCheck({
    login = manager as TestLogin,
    database = DATABASES[0].id,
    code = generateTotpCode(),
    fetch = backend.handleRequest
} = {}) {
    const answers = [database, login.username];
    const secretAnswers = [login.password, code];
    const lines: string[] = [];
    const isConforming = await checkServer({
        apiUrl: 'https://localhost',
        fetch,
        terminal: {
            printLine: (line) => lines.push(line),
            readLine: async () => answers.shift() ?? '',
            readSecret: async () => secretAnswers.shift() ?? '',
            close: () => {}
        }
    });
    return { isConforming, output: lines.join('\n') };
}

function createResponseFault(path: string | RegExp, body: unknown, status = 200): Fault {
    return { type: 'customResponse', path, status, body, count: 1 };
}

function createPageFault(rowChanges: object[], nextPage: number | null = null): Fault {
    return createResponseFault('/spb', { items: rowChanges.map((changes) => ({ ...transfer, ...changes })), nextPage });
}

describe('a conforming server', () => {
    test('passes every call, across pages and companies', async () => {
        const { isConforming, output } = await runCheck({ login: approver });
        expect(output).toContain('PASS  POST /login/2fa');
        expect(output).toContain('PASS  GET /spb (company alimentos, page 2)');
        expect(output).toContain('PASS  GET /settlements (company participacoes, page 1)');
        expect(output).toContain(`${backend.requests.length} passed, 0 failed, 0 skipped`);
        expect(isConforming).toBe(true);
    });

    test('receives only reads, the sign-in and the logout', async () => {
        await runCheck({ login: approver });
        const writePaths = backend.requests.filter(({ method }) => method !== 'GET').map(({ path }) => path);
        expect(writePaths).toEqual(['/login', '/login/2fa', '/logout']);
    });

    test('skips a call that the user has no permission for', async () => {
        expect(await runCheck({ login: viewer })).toEqual({
            isConforming: true,
            output: expect.stringContaining('SKIP  GET /tokens: the user lacks tokens.manage')
        });
    });

    test('needs no logout call', async () => {
        backend.addFault(createResponseFault('/logout', 'Not found', 404));
        expect((await runCheck()).isConforming).toBe(true);
    });

    test('accepts a database number and a code with a space', async () => {
        const code = generateTotpCode().replace(/^.../, '$& ');
        expect((await runCheck({ login: approver, database: ' 1 ', code })).isConforming).toBe(true);
    });

    test('rejects an unlisted database before the login', async () => {
        await expect(runCheck({ database: 'other' })).rejects.toThrow('a listed ID or a number from 1 to 3');
        expect(backend.requests).toHaveLength(1);
    });
});

describe('a nonconforming server', () => {
    test.each<[string, Fault]>([
        ['items.0.amountCents: expected a safe integer, received 10.5', createPageFault([{ amountCents: 10.5 }])],
        ['items.0.date: expected a date as YYYY-MM-DD, received "11/01/27"', createPageFault([{ date: '11/01/27' }])],
        ['items.0.purpose: missing', createPageFault([{ purpose: undefined }])],
        ['items.0.companyId: expected "alimentos", received "other"', createPageFault([{ companyId: 'other' }])],
        ['a status that the contract lists, received "PENDENTE"', createPageFault([{ status: 'PENDENTE' }])],
        ['items.0.date: expected a date from', createPageFault([{ date: '2001-01-01' }])],
        ['or earlier (newest first)', createPageFault([{ date: getLocalDate(-1) }, { id: 'newer' }])],
        ['nextPage: expected >=2, received 1', createPageFault([{}], 1)],
        ['nextPage: expected null on a page with no new record, received 2', createPageFault([], 2)],
        ['items: expected the record "unlisted", received a list without it', createPageFault([{ id: 'unlisted' }])],
        ['body: expected 2000 bytes (sizeBytes), received 5 bytes', createResponseFault('/attachments/', 'short')],
        ["current: expected true on this session's token", createResponseFault('/tokens', [])],
        ['status: expected 401, received 403', { type: 'customResponse', path: '/tokens', status: 403 }],
        ['POST /login: challengeId: missing\n', createResponseFault('/login', { twoFactorRequired: true })],
        ['POST /login: session.accessToken: missing', createResponseFault('/login', { session: {} })],
        ['GET /databases: body: expected at least one database', { type: 'noDatabases' }],
        ['GET /databases: the body is not JSON', { type: 'htmlPage' }],
        ['GET /databases: HTTP 302, a redirect', { type: 'redirect' }],
        ['GET /databases: HTTP 500', { type: 'serverError' }],
        ['GET /databases: unreachable', { type: 'dropRequest' }],
        ['HTTP 401 to a valid access token', { type: 'unauthorized', path: '/pix' }]
    ])('fails with %j', async (expectedText, fault) => {
        backend.addFault(fault);
        expect(await runCheck()).toEqual({ isConforming: false, output: expect.stringContaining(expectedText) });
    });

    test.each([
        ['hideClosed=true', 'hideClosed=false', 'expected neither completed nor canceled, received "completed"'],
        ['status=pending', '', 'expected "pending", received "paid"']
    ])('fails when it ignores %s', async (parameter, replacement, expectedText) => {
        const fetch = (request: Request) =>
            backend.handleRequest(
                request.method === 'GET'
                    ? new Request(request.url.replace(parameter, replacement), { headers: request.headers })
                    : request
            );
        expect(await runCheck({ fetch })).toEqual({
            isConforming: false,
            output: expect.stringContaining(expectedText)
        });
    });
});

describe('the output', () => {
    test.each<[string, Fault]>([
        ['a session that is a string', createResponseFault(/login$/, { session: SECRET })],
        ['a body that is a string', createResponseFault(/login$/, JSON.stringify(SECRET))],
        ['another field of the session', createResponseFault('/2fa', { session: { expiresAt: SECRET } })],
        ['a rejection', createResponseFault('/2fa', { code: SECRET, message: SECRET }, 400)],
        ['a list of tokens', createResponseFault('/tokens', [SECRET])],
        ['a redirect', { type: 'redirect', path: '/login', location: `/${SECRET}` }]
    ])('hides a secret in %s', async (_description, fault) => {
        backend.addFault(fault);
        expect(await runCheck({ login: approver })).toEqual({
            isConforming: false,
            output: expect.not.stringContaining(SECRET)
        });
    });

    test.each(['password', 'code', 'challengeId', 'authorization'])(
        'hides the %s in a mismatching value',
        async (secretName) => {
            const { output } = await runCheck({
                login: approver,
                fetch: async (request) => {
                    if (!request.url.includes('/pix')) {
                        return backend.handleRequest(request);
                    }
                    const sentValues = Object.assign(
                        {},
                        ...backend.requests.flatMap(({ headers, body }) => [headers, body])
                    );
                    return Response.json({ items: `echo ${sentValues[secretName]}`, nextPage: null });
                }
            });
            expect(output).toContain('items: expected Array, received (hidden)');
            expect(output).not.toContain('echo');
        }
    );

    test('has no terminal control character from the server', async () => {
        backend.setDatabases([{ ...DATABASES[0], name: 'Aurora\u001b[2J' }]);
        expect((await runCheck()).output).toContain('1. Aurora [2J (aurora_prod)');
    });
});
