import type { PlatformServices } from '@/services/platformServices';
import { replaceLoneSurrogates } from '@/util/text';
import type { SchemaIssue } from './apiError';

export interface Connection {
    fetch: PlatformServices['fetch'];
    /** Normalized https address without a trailing slash. */
    apiUrl: string;
    language: string;
    accessToken?: string;
    /** Receives the details of an `invalidResponse` error, for diagnostic tools. */
    onSchemaIssues?: (issues: SchemaIssue[]) => void;
}

export interface ApiRequest {
    method: 'GET' | 'POST' | 'DELETE';
    pathSegments: string[];
    /** Parameters whose value is undefined or empty are omitted. */
    query?: Record<string, string | number | boolean | undefined>;
    body?: object;
    companyId?: string;
    idempotencyKey?: string;
}

/**
 * Percent-encodes everything but RFC 3986's unreserved characters. No HTTP stack re-encodes the result, so
 * `response.url` differs from the request's URL only after a redirect.
 */
function encodeUrlComponent(value: string): string {
    return encodeURIComponent(replaceLoneSurrogates(value, '\uFFFD')).replace(
        /[!'()*]/g,
        (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`
    );
}

export function buildUrl({ apiUrl }: Connection, { pathSegments, query = {} }: ApiRequest): string {
    const path = pathSegments.map(encodeUrlComponent).join('/');
    const queryString = Object.entries(query)
        .filter(([, value]) => value !== undefined && value !== '')
        .map(([name, value]) => `${name}=${encodeUrlComponent(String(value))}`)
        .join('&');
    return queryString ? `${apiUrl}/${path}?${queryString}` : `${apiUrl}/${path}`;
}

export function buildHeaders({ language, accessToken }: Connection, request: ApiRequest): Record<string, string> {
    return {
        'Accept-Language': language,
        'Cache-Control': 'no-cache, no-store',
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(request.companyId && { 'X-Company-Id': request.companyId }),
        ...(request.idempotencyKey && { 'Idempotency-Key': request.idempotencyKey })
    };
}
