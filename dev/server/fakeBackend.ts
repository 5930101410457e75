import {
    applyFault,
    consumeFaults,
    createConnectionError,
    createHtmlResponse,
    PORTAL_PATH,
    type Fault
} from './faults';
import { createHold, waitForRelease, type Hold, type HoldOptions, type RequestHold } from './holds';
import { consumeMatch, readRequest, type RecordedRequest } from './requestMatcher';
import { app } from './routes/app';
import { createState, type AppliedAction, type StateOptions } from './state';
import { createStateControls } from './stateControls';

export interface FakeBackendOptions extends StateOptions {
    /** The subpath of the API, with a leading slash and no trailing one. */
    basePath?: string;
}

interface OpenRequest {
    /** Referenced until it is answered: Node stops forwarding aborts to a garbage-collected Request. */
    request: Request;
    reject: (error: unknown) => void;
    cancelDelay?: () => void;
}

/** The whole fake server without a socket. */
export function createFakeBackend({ basePath = '', ...stateOptions }: FakeBackendOptions = {}) {
    const requests: RecordedRequest[] = [];
    const appliedActions: AppliedAction[] = [];
    const openRequests = new Set<OpenRequest>();
    let state = createState(stateOptions, appliedActions);
    let faults: Fault[] = [];
    let holds: Hold[] = [];

    async function routeRequest({ method, path, query, headers, body }: RecordedRequest): Promise<Response> {
        if (!path.startsWith(`${basePath}/`)) {
            return new Response('404 Not Found', { status: 404 });
        }
        const apiPath = `${path.slice(basePath.length)}?${new URLSearchParams(query)}`;
        return app.request(apiPath, { method, headers }, { state, body });
    }

    async function processRequest(openRequest: OpenRequest): Promise<Response> {
        // A request that was dropped while it waited must not reach the state that reset() has created since.
        function requireOpenRequest(): void {
            if (!openRequests.has(openRequest)) {
                throw createConnectionError();
            }
        }

        const request = await readRequest(openRequest.request);
        requireOpenRequest();
        requests.push(request);
        if (request.path === PORTAL_PATH) {
            return createHtmlResponse();
        }
        const { delayMs, responseFault } = consumeFaults(faults, request);
        const matchingHolds = holds.filter((hold) => consumeMatch(hold, request));
        if (delayMs > 0) {
            await new Promise<void>((resolve) => {
                const timeoutId = setTimeout(resolve, delayMs);
                openRequest.cancelDelay = () => clearTimeout(timeoutId);
            });
        }
        await waitForRelease(matchingHolds, 'request');
        requireOpenRequest();
        try {
            return await (responseFault
                ? applyFault(responseFault, request, () => routeRequest(request))
                : routeRequest(request));
        } finally {
            await waitForRelease(matchingHolds, 'response');
        }
    }

    function addDateHeader(response: Response): Response {
        if (!response.headers.has('Date')) {
            response.headers.set('Date', new Date(state.getTime()).toUTCString());
        }
        return response;
    }

    function dropOpenRequests(): void {
        openRequests.forEach(({ reject, cancelDelay }) => {
            cancelDelay?.();
            reject(createConnectionError());
        });
        openRequests.clear();
    }

    return {
        ...createStateControls(() => state),
        /** Every request received, oldest first. */
        requests,
        /** Every approve, pay and cancel that changed a record, oldest first. */
        appliedActions,
        /** Rejects when the connection drops or `request.signal` aborts. An abort does not stop the server's work. */
        handleRequest(request: Request): Promise<Response> {
            return new Promise((resolve, reject) => {
                request.signal.throwIfAborted();
                request.signal.addEventListener('abort', () => reject(request.signal.reason));
                const openRequest = { request, reject };
                openRequests.add(openRequest);
                processRequest(openRequest)
                    .then(addDateHeader)
                    .then(resolve, reject)
                    .finally(() => openRequests.delete(openRequest));
            });
        },
        addFault(fault: Fault): void {
            faults.push({ ...fault });
        },
        clearFaults(): void {
            faults = [];
        },
        holdRequests(options: HoldOptions): RequestHold {
            const hold = createHold(options);
            holds.push(hold);
            return {
                waitForRequest: () => hold.arrival.promise,
                release() {
                    holds = holds.filter((candidate) => candidate !== hold);
                    hold.release.resolve();
                }
            };
        },
        /** Drops every unanswered request. One that is still delayed or held is never applied. */
        dropOpenRequests,
        /** Returns to the initial state. Arrays that `getRecords` returned earlier are no longer live. */
        reset(): void {
            dropOpenRequests();
            requests.length = 0;
            appliedActions.length = 0;
            faults = [];
            holds = [];
            state = createState(stateOptions, appliedActions);
        }
    };
}

export type FakeBackend = ReturnType<typeof createFakeBackend>;
