import { once } from 'node:events';
import { createServer } from 'node:net';

import { getAvailablePort } from './ports';

afterEach(() => {
    delete process.env.EXAMPLE_PORT;
});

test('prefers the environment variable to the default', async () => {
    const freePort = await getAvailablePort('EXAMPLE_PORT', 0);
    process.env.EXAMPLE_PORT = String(freePort);

    await expect(getAvailablePort('EXAMPLE_PORT', 0)).resolves.toBe(freePort);
});

test.each(['http', '-1', '65536'])('rejects the value %s', async (value) => {
    process.env.EXAMPLE_PORT = value;

    await expect(getAvailablePort('EXAMPLE_PORT', 0)).rejects.toThrow('EXAMPLE_PORT must be a port number');
});

test('names the variable to set when the port is in use', async () => {
    const port = await getAvailablePort('EXAMPLE_PORT', 0);
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening');

    await expect(getAvailablePort('EXAMPLE_PORT', port).finally(() => server.close())).rejects.toThrow(
        `Port ${port} is already in use. Set EXAMPLE_PORT to another port.`
    );
});
