import { URL } from 'react-native-url-polyfill';

import { MAX_SERVER_URL_LENGTH } from '@/constants/limits';
import { removeInvisibleCharacters } from '@/util/text';

export type AddressError =
    | 'empty'
    | 'tooLong'
    | 'insecure'
    | 'unsupportedScheme'
    | 'credentials'
    | 'nonAsciiHost'
    | 'multipleAddresses'
    | 'invalid';

type NormalizedAddress = { apiUrl: string; error?: undefined } | { apiUrl?: undefined; error: AddressError };

const WORD_SEPARATORS = /[\s,;<>()"'`“”‘’«»]+/;
/** Sentence punctuation, slashes, and the markers that chat apps use for bold and italics. */
const TRAILING_PUNCTUATION = /[/.:!*_…]+$/;
const LEADING_PUNCTUATION = /^[*_]+|^\/\//;
/** `https:/host`, `https//host`, `https;//host` and `https: //host`. */
const MISTYPED_SCHEME = /\b(https?)(?:[:;] ?\/+|\/\/+) ?/gi;
/** A colon that is followed by a port does not end a scheme. */
const SCHEME = /^([a-z][a-z\d+-]*):(?!\d+(?:\/|$))\/*/i;
/** A word that has a scheme, a domain name or an IPv4 address. */
const ADDRESS_LIKE = /:\/\/|^([^@/]+\.[a-z]{2,}|\d+(\.\d+){3})(:\d+)?(\/|$)/i;
const HOSTNAME = /^[\w-]+(\.[\w-]+)*$/;
/** Characters that every HTTP stack sends unchanged, which the redirect check relies on. */
const PORTABLE_PATH = /^([\w\-.~/:@$&+=!*]|%[\da-f]{2})*$/i;

function splitIntoWords(input: string): string[] {
    return removeInvisibleCharacters(input)
        .replaceAll('\\', '/')
        .replace(/[?#]\S*/g, '')
        .replace(MISTYPED_SCHEME, ' $1://')
        .split(WORD_SEPARATORS)
        .map((word) => word.replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, ''))
        .filter(Boolean);
}

function parseAddress(address: string): NormalizedAddress {
    const scheme = SCHEME.exec(address)?.[1]?.toLowerCase() ?? 'https';
    const location = address.replace(SCHEME, '');
    const [authority = ''] = location.toLowerCase().split('/');
    if (authority.includes('@')) {
        return { error: 'credentials' };
    }
    if (scheme !== 'https') {
        return { error: scheme === 'http' ? 'insecure' : 'unsupportedScheme' };
    }
    if (/[\u0080-\uFFFF]/.test(location.slice(0, authority.length))) {
        return { error: 'nonAsciiHost' };
    }
    const url = URL.parse(`https://${location}`);
    if (!url || /^https?$/.test(url.hostname)) {
        return { error: 'invalid' };
    }
    // The parser reads `192.168.1.010` as octal and `8443` as an IPv4 address. A host that it rewrote is rejected.
    const isHostValid =
        url.hostname.startsWith('[') || (HOSTNAME.test(url.hostname) && url.hostname === authority.split(':')[0]);
    const path = url.pathname.replace(/\/+/g, '/').replace(TRAILING_PUNCTUATION, '');
    const apiUrl = url.origin + path;
    if (!isHostValid || !PORTABLE_PATH.test(path) || TRAILING_PUNCTUATION.test(apiUrl)) {
        return { error: 'invalid' };
    }
    return apiUrl.length > MAX_SERVER_URL_LENGTH ? { error: 'tooLong' } : { apiUrl };
}

/** Finds the one https address in typed or pasted text, and returns it without a query, fragment or trailing slash. */
export function normalizeServerUrl(input: string): NormalizedAddress {
    if (input.length > MAX_SERVER_URL_LENGTH) {
        return { error: 'tooLong' };
    }
    if (removeInvisibleCharacters(input).trim() === '') {
        return { error: 'empty' };
    }
    const words = splitIntoWords(input);
    // A one-word intranet host cannot be told from prose, so it is accepted only on its own.
    const addresses = words.length === 1 ? words : words.filter((word) => ADDRESS_LIKE.test(word));
    const [result, ...otherResults] = addresses.map(parseAddress);
    if (otherResults.some(({ apiUrl }) => apiUrl !== result?.apiUrl)) {
        return { error: 'multipleAddresses' };
    }
    return result ?? { error: 'invalid' };
}
