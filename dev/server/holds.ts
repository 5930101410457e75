import type { RequestMatcher } from './requestMatcher';

export interface HoldOptions extends RequestMatcher {
    /** `request` pauses before the request is handled; `response` after, before the response leaves. */
    stage: 'request' | 'response';
}

export interface RequestHold {
    /** Resumes the paused requests and stops pausing new ones. */
    release(): void;
    /** Resolves once a request has been paused. */
    waitForRequest(): Promise<void>;
}

function createDeferred() {
    let resolve = () => {};
    const promise = new Promise<void>((resolvePromise) => {
        resolve = resolvePromise;
    });
    return { promise, resolve };
}

export function createHold(options: HoldOptions) {
    return { ...options, arrival: createDeferred(), release: createDeferred() };
}

export type Hold = ReturnType<typeof createHold>;

export async function waitForRelease(holds: Hold[], stage: HoldOptions['stage']): Promise<void> {
    for (const hold of holds.filter((candidate) => candidate.stage === stage)) {
        hold.arrival.resolve();
        await hold.release.promise;
    }
}
