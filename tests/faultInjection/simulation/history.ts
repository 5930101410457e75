// The model: what the user, the network and the servers observed. It copies nothing from the app's own bookkeeping.
import type { FinancialRecord } from '@/api/records';
import type { BatchResult } from '@/redux/batch/batchApproval';
import type { Notice } from '@/redux/notices/noticesSlice';
import type { Account, ActiveSession } from '@/redux/session/sessionStorage';
import type { RecordedRequest } from '../../../dev/server/requestMatcher';

/** Not imported from src/, so that a change of the app's constant fails the test. */
export const HOLD_MS = 120_000;

export interface HistoryEvent {
    /** The total order of events. */
    index: number;
    time: number;
    /** Changes at every sign-in, logout, expiry and restart. */
    sessionId: number;
    /** Who the app showed as signed in. */
    session: ActiveSession | null;
}

/** One request and what became of it. */
export interface Exchange {
    apiUrl: string;
    request: RecordedRequest;
    /** To whom the access token, device token or challenge in the request was issued. */
    tokenOwner?: Account;
    /** The record that an approval, payment or cancellation addresses. */
    targetId?: string;
    sent: HistoryEvent;
    /** The server's own response, before any fault replaced it. */
    handled?: HistoryEvent & { status: number; statusesByGlobalId: Record<string, string> };
    /** The arrival of a definite response at the process that sent the request. */
    received?: HistoryEvent;
    /** When the app stopped waiting without a definite response. */
    abandoned?: HistoryEvent & { cause: 'fault' | 'abort' | 'restart' };
}

/** An approval, payment or cancellation request. */
export type Attempt = Exchange & { targetId: string };

/** One use of a Confirm button, however often it was tapped. */
export interface Confirmation {
    kind: 'single' | 'batch';
    items: { globalId: string; record: FinancialRecord }[];
    /** How many leading `items` may be sent. Stopping a batch lowers it. */
    authorizedCount: number;
    tapCount: number;
    started: HistoryEvent;
    finished?: HistoryEvent;
    batchResults?: BatchResult[];
}

export interface Report extends HistoryEvent {
    notice: Notice;
    /** The record that the notice is about, with the server's status at that time. */
    subject?: { globalId: string; companyId: string; serverStatus: string };
}

export interface History {
    exchanges: Exchange[];
    confirmations: Confirmation[];
    reports: Report[];
}

export function getAttempts({ exchanges }: History, globalId?: string): Attempt[] {
    return exchanges.filter(
        (exchange): exchange is Attempt => !!exchange.targetId && (!globalId || exchange.targetId === globalId)
    );
}

export function getEarlierAttempts(history: History, { targetId, sent }: Attempt): Attempt[] {
    return getAttempts(history, targetId).filter((attempt) => attempt.sent.index < sent.index);
}

/** Idempotency keys are off, so every 200 changed the record. */
export function isApplied({ handled }: Attempt, beforeIndex = Infinity): boolean {
    return handled?.status === 200 && handled.index < beforeIndex;
}

export function isRunningAt({ started, finished }: Confirmation, { index }: HistoryEvent): boolean {
    return started.index < index && index < (finished?.index ?? Infinity);
}

/** The attempts for the confirmation's records that left while it ran. Of two that ran, the later one counts. */
export function getConfirmedAttempts(history: History, confirmation: Confirmation): Attempt[] {
    return getAttempts(history).filter(
        ({ targetId, sent }) =>
            history.confirmations.findLast(
                (candidate) =>
                    isRunningAt(candidate, sent) &&
                    candidate.started.sessionId === sent.sessionId &&
                    candidate.items.slice(0, candidate.authorizedCount).some(({ globalId }) => globalId === targetId)
            ) === confirmation
    );
}

/** The responses that showed the attempt's record after the send, to the session that asked, in order of arrival. */
function getObservations({ exchanges }: History, attempt: Attempt, beforeIndex: number) {
    return exchanges
        .flatMap(({ sent, handled, received }) => {
            const status = handled?.statusesByGlobalId[attempt.targetId];
            return status && received?.sessionId === sent.sessionId ? { sent, received, status } : [];
        })
        .filter(({ received }) => attempt.sent.index < received.index && received.index < beforeIndex)
        .sort((first, second) => first.received.index - second.received.index);
}

export function isActionableStatus(status: string): boolean {
    return status === 'pending' || status === 'active';
}

export function isRejected(attempt: Attempt, beforeIndex = Infinity): boolean {
    return !!attempt.received && attempt.received.index < beforeIndex && !isApplied(attempt);
}

/** When the app first saw the attempt's record with a changed status. A rejected attempt ends with its session. */
export function findStatusChange(history: History, attempt: Attempt, beforeIndex = Infinity) {
    const event = getObservations(history, attempt, beforeIndex).find(
        ({ status }) => !isActionableStatus(status)
    )?.received;
    return event?.sessionId === attempt.sent.sessionId || !isRejected(attempt) ? event : undefined;
}

/** An outcome is unknown until a rejection, a changed status, or an unchanged read begun after the hold. */
export function isOutcomeUnknown(history: History, attempt: Attempt, beforeIndex = Infinity): boolean {
    const isResolved = getObservations(history, attempt, beforeIndex).some(
        ({ sent, status }) => !isActionableStatus(status) || sent.time - attempt.sent.time >= HOLD_MS
    );
    return !isRejected(attempt, beforeIndex) && !isResolved;
}
