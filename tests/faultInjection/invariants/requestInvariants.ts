import assert from 'node:assert';

import { selectActionAvailability } from '@/redux/financialActions/actionAvailability';
import {
    findStatusChange,
    getAttempts,
    getConfirmedAttempts,
    getEarlierAttempts,
    isOutcomeUnknown
} from '../simulation/history';
import { getGlobalId, INITIAL_RECORDS } from '../simulation/servers';
import type { Simulation } from '../simulation/simulation';

function hasDuplicates(values: string[]): boolean {
    return new Set(values).size < values.length;
}

export function assertEveryRequestIsConfirmed({ history }: Simulation) {
    const confirmedAttempts = history.confirmations.flatMap((item) => getConfirmedAttempts(history, item));
    for (const attempt of getAttempts(history)) {
        assert(confirmedAttempts.includes(attempt), `${attempt.targetId} was sent without a running confirmation`);
    }
}

export function assertOneRequestPerConfirmation({ history }: Simulation) {
    for (const confirmation of history.confirmations) {
        const targetIds = getConfirmedAttempts(history, confirmation).map(({ targetId }) => targetId);
        assert(!hasDuplicates(targetIds), `One confirmation sent a record twice: ${targetIds}`);
    }
}

export function assertRequestHasConfirmedAmount({ history }: Simulation) {
    for (const confirmation of history.confirmations) {
        for (const { targetId, request } of getConfirmedAttempts(history, confirmation)) {
            const record = confirmation.items.find(({ globalId }) => globalId === targetId)?.record;
            const { expectedAmountCents } = request.body as { expectedAmountCents?: number };
            assert(
                record?.recordType === 'settlement' || expectedAmountCents === record?.amountCents,
                `${targetId} was sent with expectedAmountCents ${expectedAmountCents}, not ${record?.amountCents}`
            );
        }
    }
}

export function assertNoActionIsAppliedTwice({ servers }: Simulation) {
    for (const [apiUrl, { appliedActions }] of Object.entries(servers.backends)) {
        const globalIds = appliedActions.map(({ databaseId, recordId, ...identity }) =>
            getGlobalId({ apiUrl, databaseId }, { ...identity, id: recordId })
        );
        assert(!hasDuplicates(globalIds), `An action was applied twice: ${globalIds}`);
    }
}

/** The client's half of "never twice": the server's atomic status check would hide a repeated request. */
export function assertNoUnsafeRetryIsSent({ history }: Simulation) {
    for (const attempt of getAttempts(history)) {
        const { targetId, sent } = attempt;
        for (const earlierAttempt of getEarlierAttempts(history, attempt)) {
            assert(!isOutcomeUnknown(history, earlierAttempt, sent.index), `${targetId} was resent while unknown`);
            assert(!findStatusChange(history, earlierAttempt, sent.index), `${targetId} was resent after it changed`);
        }
    }
}

export function assertRetryReusesIdempotencyKey({ history }: Simulation) {
    for (const attempt of getAttempts(history)) {
        for (const { received, request } of getEarlierAttempts(history, attempt)) {
            assert(
                received || request.headers['idempotency-key'] === attempt.request.headers['idempotency-key'],
                `${attempt.targetId} was resent with a new Idempotency-Key`
            );
        }
    }
}

function getAvailabilities({ app }: Simulation) {
    const state = app.getState();
    return INITIAL_RECORDS.flatMap((record) =>
        state.session
            ? { globalId: getGlobalId(state.session, record), availability: selectActionAvailability(state, record) }
            : []
    );
}

/** A later session may offer an outdated cached row, because the sheet's opening read then shows the change. */
export function assertNoUnsafeRetryIsOffered(simulation: Simulation) {
    const { history } = simulation;
    const { sessionId } = simulation.createEvent();
    for (const { globalId } of getAvailabilities(simulation).filter((item) => item.availability === 'available')) {
        for (const attempt of getAttempts(history, globalId)) {
            assert(!isOutcomeUnknown(history, attempt), `${globalId} is offered while its outcome is unknown`);
            assert(
                findStatusChange(history, attempt)?.sessionId !== sessionId,
                `${globalId} is offered after a response showed its changed status`
            );
        }
    }
}

/** Liveness, checked after the faults have ended: withholding everything forever would pass every other invariant. */
export function assertEveryOutcomeIsResolved(simulation: Simulation) {
    assert(simulation.app.getState().session, 'The user cannot sign in after the faults ended');
    for (const { globalId, availability } of getAvailabilities(simulation)) {
        assert(['available', 'none'].includes(availability), `${globalId} is still ${availability} after the hold`);
    }
}
