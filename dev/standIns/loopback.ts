/** The URL parser has already normalized `hostname`, so `127.1` and `0x7f000001` arrive as `127.0.0.1`. */
export function isLoopbackUrl({ hostname }: URL): boolean {
    return hostname === 'localhost' || hostname === '[::1]' || /^127(\.\d{1,3}){3}$/.test(hostname);
}

export function isLoopbackHttpsUrl(url: URL): boolean {
    return url.protocol === 'https:' && isLoopbackUrl(url);
}
