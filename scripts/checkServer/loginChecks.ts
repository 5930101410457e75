import { listDatabases, submitLogin, submitSecondFactor } from '@/api/accountEndpoints';
import type { SchemaIssue } from '@/api/apiError';
import type { Database, Session } from '@/api/schemas';
import { VERIFICATION_CODE_LENGTH } from '@/constants/limits';
import type { CallRunner } from './callRunner';
import { hideReceivedValue } from './issueText';
import { UsageError, type Terminal } from './terminal';

const DEVICE_NAME = 'Rubrica server check';

async function readDatabaseId(runner: CallRunner, terminal: Terminal, databases: Database[]): Promise<string> {
    databases.forEach(({ id, name }, index) => {
        terminal.printLine(`  ${index + 1}. ${runner.sanitizeText(name)} (${runner.sanitizeText(id)})`);
    });
    const answer = (await terminal.readLine('Database ID or number')).trim();
    const database = databases.find(({ id }) => id === answer) ?? databases[Number(answer) - 1];
    if (!database) {
        throw new UsageError(`The database must be a listed ID or a number from 1 to ${databases.length}.`);
    }
    return database.id;
}

async function readVerificationCode(terminal: Terminal): Promise<string> {
    const code = (await terminal.readSecret('Authenticator code')).replace(/[\s-]/g, '');
    if (code.length !== VERIFICATION_CODE_LENGTH || /\D/.test(code)) {
        throw new UsageError(`The authenticator code must have ${VERIFICATION_CODE_LENGTH} digits.`);
    }
    return code;
}

/** An invalid login response fails both variants of its schema. Keeps the issues of the one that the server meant. */
function selectVariantIssues(issues: SchemaIssue[]): SchemaIssue[] {
    const isMissing = (field: string) =>
        issues.some(({ path, received }) => path === field && received === 'undefined');
    const hasSession = !isMissing('session');
    const hasChallenge = !isMissing('twoFactorRequired');
    return hasSession === hasChallenge
        ? issues
        : issues.filter(({ path }) => path.startsWith('session') === hasSession);
}

async function checkSecondFactor(runner: CallRunner, terminal: Terminal, challengeId: string) {
    runner.addSecret(challengeId);
    const code = await readVerificationCode(terminal);
    runner.addSecret(code);
    const response = await runner.runCall({
        label: 'POST /login/2fa',
        send: (connection) => submitSecondFactor(connection, { challengeId, code, remember: false }),
        transformSchemaIssues: (issues) => issues.map(hideReceivedValue)
    });
    runner.addSecret(response?.deviceTrust?.deviceToken);
    return response?.session;
}

/** Returns undefined when a failed call prevents the sign-in. */
export async function checkLogin(runner: CallRunner, terminal: Terminal): Promise<Session | undefined> {
    const databases = await runner.runCall({
        label: 'GET /databases',
        send: listDatabases,
        findIssues: ({ length }) =>
            length > 0 ? [] : [{ path: '', expected: 'at least one database', received: '[]' }]
    });
    if (!databases?.length) {
        return undefined;
    }
    const databaseId = await readDatabaseId(runner, terminal, databases);
    const username = (await terminal.readLine('Username')).trim();
    const password = await terminal.readSecret('Password');
    runner.addSecret(password);
    const response = await runner.runCall({
        label: 'POST /login',
        send: (connection) => submitLogin(connection, { username, password, databaseId, deviceName: DEVICE_NAME }),
        transformSchemaIssues: (issues) => selectVariantIssues(issues).map(hideReceivedValue)
    });
    return response && 'challengeId' in response
        ? checkSecondFactor(runner, terminal, response.challengeId)
        : response?.session;
}
