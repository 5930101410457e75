import { generateTotpCode, TEST_LOGINS } from '../../testLogins';
import { COMPANIES, DATABASES } from '../fixtures';
import { createRejection, createTestClient, type TestClient } from '../testClient';
import { CHALLENGE_LIFETIME_MS, DEVICE_TRUST_LIFETIME_MS, SESSION_LIFETIME_MS } from './loginRoutes';

const { approver, manager } = TEST_LOGINS;

let client: TestClient;

beforeEach(() => {
    client = createTestClient();
    client.clock.time = Date.UTC(2027, 0, 11);
});

async function startChallenge() {
    const { challengeId } = (await client.submitLogin(approver)).body;
    return ({ code = generateTotpCode(client.clock.time), remember = false } = {}) =>
        client.sendRequest('POST', '/login/2fa', { challengeId, code, remember });
}

async function trustDevice(): Promise<{ deviceToken: string }> {
    const submitCode = await startChallenge();
    return (await submitCode({ remember: true })).body.deviceTrust;
}

describe('POST /login', () => {
    test('returns a session to a user without a second factor', async () => {
        expect((await client.submitLogin()).body.session).toMatchObject({
            login: manager.username,
            companies: COMPANIES,
            selectedCompanyId: COMPANIES[0].id
        });
    });

    test.each([
        [{ password: 'invalid' }, 401, 'INVALID_CREDENTIALS'],
        [{ username: 'unknown' }, 401, 'INVALID_CREDENTIALS'],
        [{ databaseId: 'unknown' }, 404, 'DATABASE_NOT_FOUND'],
        [{ deviceName: null }, 400, 'INVALID_REQUEST']
    ])('rejects %j', async (overrides, status, code) => {
        expect(await client.submitLogin(manager, overrides)).toMatchObject(createRejection(status, code));
    });

    test('limits a username to 10 failures a minute', async () => {
        await Promise.all(Array.from({ length: 10 }, () => client.submitLogin(manager, { password: 'invalid' })));
        const response = await client.submitLogin();
        expect([response.status, response.headers.get('Retry-After')]).toEqual([429, '60']);
        client.clock.time += 60_000;
        expect((await client.submitLogin()).status).toBe(200);
    });
});

describe('POST /login/2fa', () => {
    test('returns no device trust unless asked', async () => {
        const submitCode = await startChallenge();
        expect(Object.keys((await submitCode()).body)).toEqual(['session']);
    });

    test('rejects a reused code', async () => {
        await trustDevice();
        const submitCode = await startChallenge();
        expect(await submitCode()).toMatchObject(createRejection(401, 'CODE_ALREADY_USED'));
    });

    test('rejects an expired challenge', async () => {
        const submitCode = await startChallenge();
        client.clock.time += CHALLENGE_LIFETIME_MS;
        expect(await submitCode()).toMatchObject(createRejection(410, 'CHALLENGE_EXPIRED'));
    });

    test('ends a challenge after 5 invalid codes', async () => {
        const submitCode = await startChallenge();
        for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
            expect(await submitCode({ code: '000000' })).toMatchObject(createRejection(401, 'INVALID_CODE'));
        }
        expect((await submitCode()).status).toBe(410);
    });
});

describe('device trust', () => {
    test('skips the second factor after a logout and keeps one token', async () => {
        const deviceTrust = await trustDevice();
        await client.sendRequest('POST', '/logout');
        expect((await client.submitLogin(approver, deviceTrust)).body).toHaveProperty('session');
        expect(client.backend.getTokens(approver.username)).toHaveLength(1);
    });

    test.each<[string, () => unknown]>([
        ['its lifetime', () => (client.clock.time += DEVICE_TRUST_LIFETIME_MS)],
        ['revokeDeviceTrust', () => client.backend.revokeDeviceTrust()],
        [
            'the deletion of its token',
            () => client.sendRequest('DELETE', `/tokens/${client.backend.getTokens(approver.username)[0]?.id}`)
        ]
    ])('is rejected after %s', async (_description, invalidateTrust) => {
        const deviceTrust = await trustDevice();
        await invalidateTrust();
        expect((await client.submitLogin(approver, deviceTrust)).body.twoFactorRequired).toBe(true);
    });

    test.each([
        ['user', manager, DATABASES[0].id],
        ['database', approver, DATABASES[1].id]
    ])('is rejected for another %s', async (_scope, login, databaseId) => {
        client.backend.updateUser(manager.username, { totpSecret: approver.totpSecret });
        const { deviceToken } = await trustDevice();
        expect((await client.submitLogin(login, { deviceToken, databaseId })).body.twoFactorRequired).toBe(true);
    });
});

describe('a session', () => {
    test.each<[string, () => unknown]>([
        ['its lifetime', () => (client.clock.time += SESSION_LIFETIME_MS)],
        ['expireSessions', () => client.backend.expireSessions()],
        ['a logout', () => client.sendRequest('POST', '/logout')]
    ])('ends after %s', async (_description, endSession) => {
        await client.submitLogin();
        await endSession();
        expect(await client.listRecords('/spb')).toMatchObject(createRejection(401, 'SESSION_EXPIRED'));
    });
});
