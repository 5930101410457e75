import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import { createTerminal } from './terminal';

function openTerminal(isTTY: boolean) {
    const input = Object.assign(new PassThrough(), { isTTY });
    const output = new PassThrough();
    return { input, terminal: createTerminal(input, output), readOutput: () => String(output.read()) };
}

describe('createTerminal', () => {
    test('echoes a typed line but not a typed secret', async () => {
        const { input, terminal, readOutput } = openTerminal(true);
        const username = terminal.readLine('Username');
        input.write('ana\r');
        expect(await username).toBe('ana');
        const password = terminal.readSecret('Password');
        input.write('secret\r');
        expect(await password).toBe('secret');
        expect(readOutput()).toBe('Username: ana\r\nPassword: \n');
    });

    test('hides a secret that is pasted together with the previous answer', async () => {
        const { input, terminal, readOutput } = openTerminal(true);
        const username = terminal.readLine('Username');
        input.write('ana\rsecret\r');
        await username;
        expect(await terminal.readSecret('Password')).toBe('secret');
        expect(readOutput()).not.toContain('secret');
    });

    test('keeps piped lines that arrive before their prompts', async () => {
        const { input, terminal } = openTerminal(false);
        input.end('ana\r\n secret ');
        await setImmediate();
        expect([await terminal.readLine('Username'), await terminal.readSecret('Password')]).toEqual([
            'ana',
            ' secret '
        ]);
    });

    test('names the unanswered prompt when the input ends', async () => {
        const { input, terminal } = openTerminal(false);
        input.end();
        await expect(terminal.readLine('Username')).rejects.toThrow('ended before the answer to "Username"');
    });
});
