import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

/** Returns the port in the environment variable `variableName`, or `defaultPort`. Rejects if it is invalid or in use. */
export async function getAvailablePort(variableName: string, defaultPort: number): Promise<number> {
    const value = process.env[variableName]?.trim() || String(defaultPort);
    if (!/^\d+$/.test(value) || Number(value) > 65_535) {
        throw new Error(`${variableName} must be a port number from 0 to 65535, received "${value}".`);
    }
    const server = createServer().listen(Number(value), '127.0.0.1');
    await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
        const reason = cause.code === 'EADDRINUSE' ? 'already in use' : `unavailable (${cause.code})`;
        throw new Error(`Port ${value} is ${reason}. Set ${variableName} to another port.`, { cause });
    });
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}
