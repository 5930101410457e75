import { parseAddress } from './address';
import { checkServer } from './checkServer';
import { createTerminal, UsageError } from './terminal';

const EXIT_CODES = { conforming: 0, mismatch: 1, usageError: 2 };

async function runCommand([address, ...extraArguments]: string[]): Promise<number> {
    const terminal = createTerminal(process.stdin, process.stdout);
    try {
        if (!address || address.startsWith('-') || extraArguments.length > 0) {
            throw new UsageError('Usage: npm run check:server -- <address>');
        }
        const isConforming = await checkServer({
            apiUrl: parseAddress(address),
            // Following a 307 would send the password to the redirect's target.
            fetch: (request) => fetch(request, { redirect: 'manual' }),
            terminal
        });
        return isConforming ? EXIT_CODES.conforming : EXIT_CODES.mismatch;
    } catch (error) {
        if (!(error instanceof UsageError)) {
            throw error;
        }
        console.error(error.message);
        return EXIT_CODES.usageError;
    } finally {
        terminal.close();
    }
}

runCommand(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));
