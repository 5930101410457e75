import { URL } from 'react-native-url-polyfill';

/** The host and port of a normalized address. */
export function getServerHost(apiUrl: string): string {
    return URL.parse(apiUrl)?.host ?? apiUrl;
}
