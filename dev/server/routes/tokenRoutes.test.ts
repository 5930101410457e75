import { TEST_LOGINS } from '../../testLogins';
import { createSignedInClient } from '../testClient';

const { username, password } = TEST_LOGINS.manager;

describe('/tokens', () => {
    test("lists the user's own tokens and marks the caller's", async () => {
        const { backend, sendRequest } = await createSignedInClient();
        backend.addToken(username, { label: 'Tablet' });
        backend.addToken(TEST_LOGINS.approver.username);
        expect((await sendRequest('GET', '/tokens')).body).toMatchObject([
            { label: 'Test phone', current: true },
            { label: 'Tablet', current: false }
        ]);
    });

    test.each([
        ['no body', username, undefined, 204],
        ['the password', username, { password }, 204],
        ['an invalid password', username, { password: 'invalid' }, 422],
        ["another user's token", TEST_LOGINS.approver.username, undefined, 404]
    ])('answers a deletion with %s', async (_description, owner, body, expectedStatus) => {
        const { backend, sendRequest } = await createSignedInClient();
        const token = backend.addToken(owner);
        expect((await sendRequest('DELETE', `/tokens/${token.id}`, body)).status).toBe(expectedStatus);
        expect(backend.getTokens(owner).includes(token)).toBe(expectedStatus !== 204);
    });
});
