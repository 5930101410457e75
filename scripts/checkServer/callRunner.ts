import type { ApiResult, SchemaIssue } from '@/api/apiError';
import type { Connection } from '@/api/request';
import { parseJson } from '@/util/json';
import { formatApiError, formatIssue, sanitizeText } from './issueText';
import type { Terminal } from './terminal';

const MAX_ISSUES_PER_LINE = 5;

export interface CheckOptions {
    apiUrl: string;
    fetch: Connection['fetch'];
    terminal: Terminal;
}

interface Call<Data> {
    label: string;
    send: (connection: Connection) => Promise<ApiResult<Data>>;
    /** Checks the rules that the schema cannot. `body` is the JSON before the schema's transforms. */
    findIssues?: (data: Data, body: unknown) => SchemaIssue[];
    transformSchemaIssues?: (issues: SchemaIssue[]) => SchemaIssue[];
    /** A failure of an optional call is reported as skipped. */
    isOptional?: boolean;
}

/** Keeps the first issue of each field, so that a mismatch in every row of a list is reported once. */
function deduplicateIssues(issues: SchemaIssue[]): SchemaIssue[] {
    const fields = issues.map(({ path }) => path.replace(/\d+/g, ''));
    return issues.filter((_, index) => fields.findIndex((field) => field === fields[index]) === index);
}

/** Sends calls through the app's API client, prints a line for each and counts the outcomes. */
export function createCallRunner({ apiUrl, fetch, terminal }: CheckOptions) {
    const outcomeCounts = { PASS: 0, FAIL: 0, SKIP: 0 };
    const secrets: string[] = [];
    let accessToken: string | undefined;

    function addSecret(secret: string | undefined): void {
        if (secret) {
            secrets.push(secret, encodeURIComponent(secret));
        }
    }

    function reportOutcome(outcome: keyof typeof outcomeCounts, label: string, detail: string): void {
        outcomeCounts[outcome] += 1;
        terminal.printLine(`${outcome}  ${label}${detail && `: ${detail}`}`);
    }

    function formatIssues(issues: SchemaIssue[]): string {
        const texts = deduplicateIssues(issues).map((issue) => formatIssue(issue, secrets));
        const omittedCount = texts.length - MAX_ISSUES_PER_LINE;
        return texts.slice(0, MAX_ISSUES_PER_LINE).join('; ') + (omittedCount > 0 ? `; and ${omittedCount} more` : '');
    }

    /** Returns the response's data whenever the app would accept it, even if `findIssues` reports a mismatch. */
    async function runCall<Data>(call: Call<Data>): Promise<Data | undefined> {
        let schemaIssues: SchemaIssue[] = [];
        let rawResponse: Response | undefined;
        let networkErrorCode: string | undefined;
        const result = await call.send({
            apiUrl,
            accessToken,
            language: 'en',
            onSchemaIssues: (issues) => (schemaIssues = call.transformSchemaIssues?.(issues) ?? issues),
            async fetch(request) {
                try {
                    const response = await fetch(request);
                    rawResponse = response.clone();
                    return response;
                } catch (error) {
                    networkErrorCode = (error as { cause?: { code?: string } }).cause?.code;
                    throw error;
                }
            }
        });
        let detail: string;
        if (!result.error) {
            const body = parseJson((await rawResponse?.text()) ?? '');
            detail = formatIssues(call.findIssues?.(result.data, body) ?? []);
        } else if (result.error.kind === 'invalidResponse' && result.error.isJson) {
            detail = formatIssues(schemaIssues);
        } else {
            detail = formatApiError(result.error, secrets, networkErrorCode);
        }
        const failureOutcome = call.isOptional ? 'SKIP' : 'FAIL';
        reportOutcome(result.error || detail ? failureOutcome : 'PASS', call.label, detail);
        return result.data;
    }

    return {
        outcomeCounts,
        runCall,
        addSecret,
        skipCall: (label: string, reason: string) => reportOutcome('SKIP', label, reason),
        sanitizeText: (text: string) => sanitizeText(text, secrets),
        setAccessToken(token: string): void {
            accessToken = token;
            addSecret(token);
        }
    };
}

export type CallRunner = ReturnType<typeof createCallRunner>;
