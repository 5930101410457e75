import { listTokens, submitLogout } from '@/api/accountEndpoints';
import type { ApiResult, SchemaIssue } from '@/api/apiError';
import type { Connection } from '@/api/request';
import type { Token } from '@/api/schemas';
import { createCallRunner, type CheckOptions } from './callRunner';
import { hideReceivedValue } from './issueText';
import { checkLogin } from './loginChecks';
import { checkRecords } from './recordChecks';

function findTokenIssues(tokens: Token[]): SchemaIssue[] {
    const hasCurrentToken = tokens.some(({ current }) => current);
    return hasCurrentToken
        ? []
        : [{ path: 'current', expected: "true on this session's token", received: 'false on all' }];
}

/** The app recognizes an expired session by the status 401 alone. */
async function fetchStatusWithInvalidToken(connection: Connection): Promise<ApiResult<number>> {
    const { error } = await listTokens({ ...connection, accessToken: 'invalid-access-token' });
    if (!error || error.kind === 'invalidResponse') {
        return { data: 200 };
    }
    if (error.kind === 'sessionExpired') {
        return { data: 401 };
    }
    return 'status' in error ? { data: error.status } : { error };
}

/** Checks a server with reads and one sign-in only. Returns whether no call failed. */
export async function checkServer(options: CheckOptions): Promise<boolean> {
    const runner = createCallRunner(options);
    const session = await checkLogin(runner, options.terminal);
    if (session) {
        runner.setAccessToken(session.accessToken);
        await checkRecords(runner, session);
        if (session.permissions.includes('tokens.manage')) {
            await runner.runCall({
                label: 'GET /tokens',
                send: listTokens,
                findIssues: findTokenIssues,
                transformSchemaIssues: (issues) => issues.map(hideReceivedValue)
            });
        } else {
            runner.skipCall('GET /tokens', 'the user lacks tokens.manage');
        }
        await runner.runCall({
            label: 'GET /tokens (invalid access token)',
            send: fetchStatusWithInvalidToken,
            findIssues: (status) =>
                status === 401 ? [] : [{ path: 'status', expected: '401', received: String(status) }]
        });
        await runner.runCall({ label: 'POST /logout (optional)', send: submitLogout, isOptional: true });
    }
    const { PASS: passedCount, FAIL: failedCount, SKIP: skippedCount } = runner.outcomeCounts;
    options.terminal.printLine(`\n${passedCount} passed, ${failedCount} failed, ${skippedCount} skipped`);
    return failedCount === 0;
}
