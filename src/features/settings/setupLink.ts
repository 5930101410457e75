import { URLSearchParams } from 'react-native-url-polyfill';

import { MAX_SERVER_URL_LENGTH } from '@/constants/limits';
import type { DatabaseScope } from '@/redux/settings/settingsSlice';
import { removeInvisibleCharacters } from '@/util/text';
import { normalizeServerUrl } from './serverUrl';

/** Leaves room for a percent-encoded address of the maximum length, and a database ID. */
const MAX_LINK_LENGTH = 4 * MAX_SERVER_URL_LENGTH;

export function buildSetupLink({ apiUrl, databaseId }: DatabaseScope): string {
    const query = new URLSearchParams({ url: apiUrl, database: databaseId }).toString();
    // An unencoded "." or "*" at the end would be read as punctuation around the link.
    return `rubrica://setup?${query.replace(/\.$/, '%2E').replace(/\*$/, '%2A')}`;
}

export function containsSetupLink(text: string): boolean {
    return /rubrica:\/\/setup/i.test(text);
}

/** Reads the setup link in `text`, which may be a whole message. Its address must pass the same rules as a typed one. */
export function parseSetupLink(text: string): DatabaseScope | null {
    if (text.length > MAX_LINK_LENGTH) {
        return null;
    }
    const query = /rubrica:\/\/setup\/?\?([^\s#]*)/i.exec(removeInvisibleCharacters(text))?.[1] ?? '';
    const parameters = new URLSearchParams(query.replace(/[.,;:!?*)>"'”’]+$/, '').replaceAll('&amp;', '&'));
    const { apiUrl } = normalizeServerUrl(parameters.get('url') ?? '');
    const databaseId = parameters.get('database');
    return apiUrl && databaseId ? { apiUrl, databaseId } : null;
}
