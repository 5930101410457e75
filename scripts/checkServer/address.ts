import { UsageError } from './terminal';

/**
 * Returns an https address without a query, fragment or trailing slash. Errors omit `address`, which may hold a
 * password. The app's own parser needs react-native-url-polyfill, which does not load in Node.
 */
export function parseAddress(address: string): string {
    const trimmedAddress = address.trim();
    const url = URL.parse(trimmedAddress.includes('://') ? trimmedAddress : `https://${trimmedAddress}`);
    if (!url) {
        throw new UsageError('The address is not a valid URL.');
    }
    if (url.protocol !== 'https:') {
        throw new UsageError(`The address must use https:, received ${url.protocol}`);
    }
    if (url.username || url.password) {
        throw new UsageError('The address must not contain a username or password.');
    }
    return url.origin + url.pathname.replace(/\/+$/, '');
}
