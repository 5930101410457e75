export interface RecordedRequest {
    method: string;
    /** As received: percent-encoded, with the base path and without the query. */
    path: string;
    query: Record<string, string>;
    /** Names are lower-case. */
    headers: Record<string, string>;
    /** The parsed JSON, the raw text when it is not JSON, or undefined when empty. */
    body: unknown;
}

export interface RequestMatcher {
    method?: string;
    /** A string matches as a substring of the path. */
    path?: string | RegExp;
    /** The number of requests to match. Unlimited when absent. */
    count?: number;
}

function parseBody(bodyText: string): unknown {
    try {
        return JSON.parse(bodyText);
    } catch {
        return bodyText || undefined;
    }
}

export async function readRequest(request: Request): Promise<RecordedRequest> {
    const { pathname, searchParams } = new URL(request.url);
    return {
        method: request.method,
        path: pathname,
        query: Object.fromEntries(searchParams),
        headers: Object.fromEntries(request.headers),
        body: parseBody(await request.text())
    };
}

/** Returns whether `matcher` applies to `request`, and if so decrements its `count`. */
export function consumeMatch(matcher: RequestMatcher, request: RecordedRequest): boolean {
    const { method = request.method, path = '', count = Infinity } = matcher;
    const matchesPath = typeof path === 'string' ? request.path.includes(path) : request.path.search(path) >= 0;
    if (count <= 0 || method.toUpperCase() !== request.method || !matchesPath) {
        return false;
    }
    matcher.count = count - 1;
    return true;
}
