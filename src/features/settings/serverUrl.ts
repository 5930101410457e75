import { URL } from 'react-native-url-polyfill';

import { MAX_SERVER_URL_LENGTH } from '@/constants/limits';
import { removeInvisibleCharacters } from '@/util/text';
import { cleanAddressText, findAddresses, isPartialAddress, TRAILING_PUNCTUATION } from './addressText';

export type AddressError =
    | 'empty'
    | 'tooLong'
    | 'insecure'
    | 'unsupportedScheme'
    | 'credentials'
    | 'nonAsciiHost'
    | 'multipleAddresses'
    | 'wrappedLink'
    | 'partialAddress'
    | 'invalid';

type NormalizedAddress = { apiUrl: string; error?: undefined } | { apiUrl?: undefined; error: AddressError };

/** A colon that is followed by a port does not end a scheme. */
const SCHEME = /^([a-z][a-z\d+-]*):(?!\d+(?:\/|$))\/*/i;
const HOSTNAME = /^\w([\w-]*\w)?(\.\w([\w-]*\w)?)*$/;
/** A misspelled scheme without its colon, which would be read as a one-word host: `htps//erp.example`. */
const SCHEME_AS_HOST = /^h?t+p+s?$/;
/** User information with a character that ends the host for a URL parser: `admin:12#4@host`, `DOMAIN\user@host`. */
const DELIMITED_CREDENTIALS = /(^|\/\/)[^\s/=?#\\]+[?#\\][^\s/=]*@/;
/** The host of each URL in a text, including a percent-encoded URL in a query. */
const EMBEDDED_HOST = /https?(?::\/\/|%3A(?:%2F|\/){2})([\w.-]*[a-z\d])/gi;
/** Characters that every HTTP stack sends unchanged, which the redirect check relies on. */
const PORTABLE_PATH = /^([\w\-.~/:@$&+=!*]|%[\da-f]{2})*$/i;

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
    if (!url || SCHEME_AS_HOST.test(url.hostname)) {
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

/** A link checker such as Outlook's Safe Links puts the address in the query of a URL on its own host. */
function isWrappedLink(text: string): boolean {
    return new Set(Array.from(text.matchAll(EMBEDDED_HOST), ([, host]) => host?.toLowerCase())).size > 1;
}

/** Finds the one https address in typed or pasted text, and returns it without a query, fragment or trailing slash. */
export function normalizeServerUrl(input: string): NormalizedAddress {
    if (input.length > MAX_SERVER_URL_LENGTH) {
        return { error: 'tooLong' };
    }
    const visibleText = removeInvisibleCharacters(input).trim();
    if (visibleText === '') {
        return { error: 'empty' };
    }
    if (DELIMITED_CREDENTIALS.test(visibleText)) {
        return { error: 'credentials' };
    }
    const text = cleanAddressText(visibleText);
    const [address = '', ...otherAddresses] = findAddresses(text);
    const result = parseAddress(address);
    if (otherAddresses.some((otherAddress) => parseAddress(otherAddress).apiUrl !== result.apiUrl)) {
        return { error: 'multipleAddresses' };
    }
    if (result.error) {
        return result;
    }
    if (isWrappedLink(visibleText)) {
        return { error: 'wrappedLink' };
    }
    return isPartialAddress(address, text) ? { error: 'partialAddress' } : result;
}
