import type { Account } from '@/redux/session/sessionStorage';
import { applyFault } from '../../../dev/server/faults';
import { readRequest } from '../../../dev/server/requestMatcher';
import type { Exchange, History, HistoryEvent } from './history';
import { findRowOrigins, getGlobalId, READER_PLACEHOLDER, RECORD_TYPES, type Servers } from './servers';

const TOKEN_PATTERN = /(access|device|challenge)-[\da-f-]{36}/g;
const ACTION_PATH_PATTERN = /^\/\w+\/(\w+)\/(approve|pay|cancel)$/;
const ERROR_BODY = { code: 'GATEWAY_ERROR', message: 'The gateway refused the request.' };

/** What replaces the server's response. `connectionReset` leaves it to `delivery` whether the request is applied. */
const RESPONSE_FAULTS = {
    connectionReset: { type: 'dropRequest' },
    noResponse: { type: 'noResponse' },
    serverError: { type: 'customResponse', status: 500, body: ERROR_BODY },
    requestTimeout: { type: 'customResponse', status: 408, body: ERROR_BODY },
    htmlPage: { type: 'htmlPage' },
    htmlForbidden: { type: 'customResponse', status: 403, body: '<html>Forbidden</html>' },
    unauthorized: { type: 'unauthorized' },
    rateLimited: { type: 'customResponse', status: 429, body: ERROR_BODY }
} as const;

export const REJECTION_FAULTS = ['unauthorized', 'rateLimited'] as const;

/** An empty object is a healthy exchange. */
export interface NetworkFault {
    /** A `late` request reaches the server when it is released, whatever became of the app meanwhile. */
    delivery?: 'late' | 'dropped';
    response?: 'late' | keyof typeof RESPONSE_FAULTS;
}

export function getLoginAccount({ apiUrl, request }: Exchange): Account | undefined {
    return request.path === '/login' ? { ...(request.body as Account), apiUrl } : undefined;
}

/** The record that the server would act on: it takes the database from the token and the company from the header. */
function getTargetId({ apiUrl, request: { path, headers }, tokenOwner }: Exchange): string | undefined {
    const id = ACTION_PATH_PATTERN.exec(path)?.[1];
    const recordType = RECORD_TYPES.find((type) => path.startsWith(`/${type}`));
    const scope = { apiUrl, databaseId: tokenOwner?.databaseId ?? '' };
    return id && recordType && getGlobalId(scope, { companyId: headers['x-company-id'], recordType, id });
}

/** The network between the app and the servers. It injects faults and records every exchange in `history`. */
export function createTransport({ backends }: Servers, history: History, createEvent: () => HistoryEvent) {
    const ownersByToken = new Map<string, Account>();
    /** Each request consumes the first fault of its queue. */
    const faultQueues = { action: new Array<NetworkFault>(), other: new Array<NetworkFault>() };
    /** Each function releases one late request or response. */
    const heldMessages: (() => void)[] = [];
    const waitForRelease = () => new Promise<void>((resolve) => heldMessages.push(resolve));

    async function deliverRequest(exchange: Exchange, { delivery }: NetworkFault): Promise<Response> {
        if (delivery) {
            await (delivery === 'late' ? waitForRelease() : new Promise(() => {}));
        }
        const { method, path, query, headers, body } = exchange.request;
        const url = `${exchange.apiUrl}${path}?${new URLSearchParams(query)}`;
        const response = await backends[exchange.apiUrl].handleRequest(
            new Request(url, { method, headers, body: JSON.stringify(body) })
        );
        const account = getLoginAccount(exchange) ?? exchange.tokenOwner;
        const text = (await response.text()).replaceAll(READER_PLACEHOLDER, account?.username ?? '');
        text.match(TOKEN_PATTERN)?.forEach((token) => account && ownersByToken.set(token, account));

        const responseBody = JSON.parse(text || '{}');
        const rows: { status: string }[] = responseBody.items ?? [responseBody];
        const statuses = rows.flatMap((row) => findRowOrigins(row).map(({ globalId }) => [globalId, row.status]));
        const { status } = response;
        exchange.handled = { ...createEvent(), status, statusesByGlobalId: Object.fromEntries(statuses) };
        return new Response(text || null, { status });
    }

    async function getResponse(exchange: Exchange, fault: NetworkFault): Promise<Response> {
        const serverResponse = deliverRequest(exchange, fault);
        if (fault.response === 'late') {
            await serverResponse;
            await waitForRelease();
        } else if (fault.response) {
            await (fault.delivery ?? serverResponse);
            return applyFault(RESPONSE_FAULTS[fault.response], exchange.request, () => serverResponse);
        }
        return serverResponse;
    }

    function abandonExchange(exchange: Exchange, cause: 'fault' | 'abort' | 'restart') {
        if (!exchange.received) {
            exchange.abandoned ??= { ...createEvent(), cause };
        }
    }

    /** Referenced while the app waits: Node stops forwarding aborts to a garbage-collected Request. */
    const openRequests = new Set<Request>();

    async function sendRequest(appRequest: Request): Promise<Response> {
        openRequests.add(appRequest);
        const sent = createEvent();
        const request = await readRequest(appRequest);
        const tokenOwner = ownersByToken.get(JSON.stringify(request).match(TOKEN_PATTERN)?.[0] ?? '');
        const exchange: Exchange = { apiUrl: new URL(appRequest.url).origin, request, tokenOwner, sent };
        exchange.targetId = getTargetId(exchange);
        history.exchanges.push(exchange);

        const fault = faultQueues[exchange.targetId ? 'action' : 'other'].shift() ?? {};
        const isDefinite = [undefined, 'late', ...REJECTION_FAULTS].includes(fault.response);
        return new Promise((resolve, reject) => {
            appRequest.signal.addEventListener('abort', () => {
                abandonExchange(exchange, 'abort');
                reject(appRequest.signal.reason);
            });
            const response = getResponse(exchange, fault);
            void Promise.allSettled([response]).then(() => {
                if (!exchange.abandoned) {
                    exchange.received = isDefinite ? createEvent() : undefined;
                    abandonExchange(exchange, 'fault');
                    resolve(response);
                }
            });
        });
    }

    return {
        faultQueues,
        heldMessages,
        sendRequest,
        /** The process ended: its open requests never settle, and can still be applied. */
        disconnectProcess() {
            history.exchanges.forEach((exchange) => abandonExchange(exchange, 'restart'));
            openRequests.clear();
        }
    };
}
