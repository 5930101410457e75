import { URLSearchParams } from 'react-native-url-polyfill';

import { MAX_SERVER_URL_LENGTH } from '@/constants/limits';
import type { DatabaseScope } from '@/redux/settings/settingsSlice';
import { removeInvisibleCharacters } from '@/util/text';
import { normalizeServerUrl } from './serverUrl';

/** Leaves room for a percent-encoded address of the maximum length, and a database ID. */
const MAX_LINK_LENGTH = 4 * MAX_SERVER_URL_LENGTH;
const LINK_QUERY = /rubrica:\/\/setup\/?\?([^\s#<>"]*)/gi;
/** Punctuation, chat markers and emoji that a message puts directly after a link. */
const TRAILING_SYMBOLS = /[^a-z\dÀ-ÿ]+$/i;

export function buildSetupLink({ apiUrl, databaseId }: DatabaseScope): string {
    const query = new URLSearchParams({ url: apiUrl, database: databaseId })
        .toString()
        .replaceAll('+', '%20')
        // Chat apps read "*" as a marker for bold, and `parseSetupLink` drops a trailing symbol.
        .replace(/\*|[._-]$/g, (symbol) => `%${symbol.charCodeAt(0).toString(16).toUpperCase()}`);
    return `rubrica://setup?${query}`;
}

export function containsSetupLink(text: string): boolean {
    return /rubrica:\/\/setup/i.test(text);
}

/** Reads the one setup link in `text`, which may be a whole message. Its address follows the rules of a typed one. */
export function parseSetupLink(text: string): DatabaseScope | null {
    if (text.length > MAX_LINK_LENGTH) {
        return null;
    }
    const [query = '', ...otherQueries] = Array.from(
        removeInvisibleCharacters(text).matchAll(LINK_QUERY),
        ([, linkQuery = '']) => linkQuery.replace(TRAILING_SYMBOLS, '').replaceAll('&amp;', '&')
    );
    const parameters = new URLSearchParams(query);
    if (otherQueries.some((otherQuery) => otherQuery !== query) || parameters.getAll('url').length > 1) {
        return null;
    }
    const { apiUrl } = normalizeServerUrl(parameters.get('url') ?? '');
    const databaseId = parameters.get('database');
    return apiUrl && databaseId ? { apiUrl, databaseId } : null;
}
