import { createInterface } from 'node:readline';
import { Writable } from 'node:stream';

export interface Terminal {
    printLine(text: string): void;
    readLine(prompt: string): Promise<string>;
    /** Reads a line without echoing it. */
    readSecret(prompt: string): Promise<string>;
    close(): void;
}

/** An invalid argument or answer. Its message holds no secret and is safe to print. */
export class UsageError extends Error {}

export function createTerminal(
    input: NodeJS.ReadableStream & { isTTY?: boolean },
    output: NodeJS.WritableStream
): Terminal {
    const isInteractive = input.isTTY === true;
    // Off between prompts too, so that a password that is typed or pasted early stays hidden.
    let isEchoEnabled = false;
    const echoOutput = new Writable({
        write(chunk, _encoding, callback) {
            if (isEchoEnabled) {
                output.write(chunk);
            }
            callback();
        }
    });
    const readline = createInterface({ input, output: echoOutput, terminal: isInteractive, historySize: 0 });
    readline.on('line', () => (isEchoEnabled = false));
    // In raw mode, Ctrl+C reaches readline instead of the process.
    readline.on('SIGINT', () => process.kill(process.pid, 'SIGINT'));
    // Unlike question(), the iterator buffers piped lines that arrive before their prompt.
    const lines = readline[Symbol.asyncIterator]();

    async function readAnswer(prompt: string, isEchoed: boolean): Promise<string> {
        readline.setPrompt(`${prompt}: `);
        output.write(`${prompt}: `);
        isEchoEnabled = isEchoed;
        const { done, value } = await lines.next();
        if (!isEchoed || isEchoEnabled) {
            output.write('\n');
        }
        isEchoEnabled = false;
        if (done) {
            throw new UsageError(`Standard input ended before the answer to "${prompt}".`);
        }
        return value;
    }

    return {
        printLine: (text) => output.write(`${text}\n`),
        readLine: (prompt) => readAnswer(prompt, isInteractive),
        readSecret: (prompt) => readAnswer(prompt, false),
        close: () => readline.close()
    };
}
