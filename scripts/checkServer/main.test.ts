import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { startFakeServer, type FakeServer } from '../../dev/fakeServer';
import { generateTotpCode, TEST_LOGINS } from '../../dev/testLogins';

let server: FakeServer;

beforeEach(async () => {
    server = await startFakeServer({ basePath: '/api' });
});

afterEach(() => server.close());

async function runCommand(answers: string[]) {
    const child = spawn(`npm run --silent check:server -- ${server.url}`, {
        shell: true,
        env: { ...process.env, NODE_EXTRA_CA_CERTS: 'dev/.certificate/ca.crt' }
    });
    child.stdin.end(answers.join('\n'));
    const [stdout, stderr, [exitCode]] = await Promise.all([
        text(child.stdout),
        text(child.stderr),
        once(child, 'close')
    ]);
    return { output: stdout + stderr, exitCode };
}

describe('npm run check:server', () => {
    test('exits with 0 for the fake server and its sample data, with piped answers', async () => {
        const { username, password } = TEST_LOGINS.approver;
        const { output, exitCode } = await runCommand(['1', username, password, generateTotpCode()]);
        expect(output).toContain(' 0 failed, 0 skipped');
        expect(output).not.toContain(password);
        expect(exitCode).toBe(0);
    });

    test('exits with 1 on a redirect and does not follow it', async () => {
        server.addFault({ type: 'redirect' });
        expect((await runCommand([])).exitCode).toBe(1);
        expect(server.requests).toHaveLength(1);
    });

    test('exits with 2 when an answer is missing', async () => {
        expect(await runCommand(['1'])).toEqual({
            exitCode: 2,
            output: expect.stringContaining('Standard input ended')
        });
    });
});
