import { Hono } from 'hono';
import * as v from 'valibot';

import { createEndToEndId } from '../fixtures';
import { RejectionError } from '../rejections';
import type { AppliedAction, ServerState, User } from '../state';
import type { FinancialRecord, PixTransfer } from '../wireTypes';
import {
    authorizeCompany,
    parseInput,
    requireRecord,
    type CompanyScope,
    type RouteContext,
    type RouteEnvironment
} from './context';

const MAX_PIN_ATTEMPTS = 3;
/** One second under the client's 10-second cooldown, so that latency jitter cannot trigger the limit. */
const MIN_SYNC_INTERVAL_MS = 9_000;

const idempotencyKeySchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(40));
const approvalSchema = v.object({ expectedAmountCents: v.pipe(v.number(), v.safeInteger()) });
const paymentSchema = v.object({ ...approvalSchema.entries, pin: v.pipe(v.string(), v.regex(/^\d{4,6}$/)) });
const cancellationSchema = v.object({ reason: v.string() });

interface ActionTarget {
    scope: CompanyScope;
    recordType: AppliedAction['recordType'];
    record: FinancialRecord;
}

/**
 * `updateRecord` is synchronous, which makes its status check and its write atomic. It throws to reject, so only
 * applied results are stored under an idempotency key.
 */
function applyAction(context: RouteContext, target: ActionTarget, updateRecord: () => void): Response {
    const { state } = context.env;
    const { scope, recordType, record } = target;
    const { databaseId, companyId, user } = scope;
    const idempotencyKey = parseInput(idempotencyKeySchema, context.req.header('Idempotency-Key'));
    const resultKey = JSON.stringify([databaseId, companyId, recordType, record.id, idempotencyKey]);
    const storedResult = state.idempotentResults.get(resultKey);
    if (storedResult && !state.ignoreIdempotencyKeys) {
        return Response.json(storedResult);
    }
    updateRecord();
    state.appliedActions.push({ databaseId, companyId, recordType, recordId: record.id, username: user.username });
    state.idempotentResults.set(resultKey, { ...record });
    return Response.json(record);
}

function requirePendingAmount(transfer: FinancialRecord, expectedAmountCents: number): void {
    if (transfer.status !== 'pending') {
        throw new RejectionError('INVALID_STATUS');
    }
    if (transfer.amountCents !== expectedAmountCents) {
        throw new RejectionError('RECORD_CHANGED');
    }
}

function verifyPin(user: User, pin: string): void {
    if (user.failedPinCount < MAX_PIN_ATTEMPTS) {
        user.failedPinCount = pin === user.pin ? 0 : user.failedPinCount + 1;
    }
    if (user.failedPinCount >= MAX_PIN_ATTEMPTS) {
        throw new RejectionError('PIN_LOCKED');
    }
    if (user.failedPinCount > 0) {
        throw new RejectionError('INVALID_PIN', { attemptsRemaining: MAX_PIN_ATTEMPTS - user.failedPinCount });
    }
}

function applyBankResult(state: ServerState, transfer: PixTransfer): void {
    transfer.status = state.nextPixResult;
    state.nextPixResult = 'paid';
    if (transfer.status !== 'failed') {
        transfer.endToEndId ??= createEndToEndId(state.getTime());
    }
}

export const actionRoutes = new Hono<RouteEnvironment>();

actionRoutes.post('/spb/:id/approve', (context) => {
    const scope = authorizeCompany(context, 'spb.approve');
    const record = requireRecord(scope, scope.records.spb, context.req.param('id'));
    const { expectedAmountCents } = parseInput(approvalSchema, context.env.body);
    return applyAction(context, { scope, recordType: 'spb', record }, () => {
        if (['approved', 'sent', 'completed'].includes(record.status)) {
            throw new RejectionError('ALREADY_APPROVED');
        }
        requirePendingAmount(record, expectedAmountCents);
        record.status = 'approved';
    });
});

actionRoutes.post('/pix/:id/pay', (context) => {
    const scope = authorizeCompany(context, 'pix.pay');
    const record = requireRecord(scope, scope.records.pix, context.req.param('id'));
    const { pin, expectedAmountCents } = parseInput(paymentSchema, context.env.body);
    verifyPin(scope.user, pin);
    return applyAction(context, { scope, recordType: 'pix', record }, () => {
        requirePendingAmount(record, expectedAmountCents);
        applyBankResult(context.env.state, record);
    });
});

actionRoutes.post('/pix/:id/sync', (context) => {
    const { state } = context.env;
    const scope = authorizeCompany(context, 'pix.pay');
    const record = requireRecord(scope, scope.records.pix, context.req.param('id'));
    if (record.status !== 'processing' && record.status !== 'failed') {
        throw new RejectionError('INVALID_STATUS');
    }
    const time = state.getTime();
    const retryAfterMs = (state.lastSyncTimes.get(record) ?? -Infinity) + MIN_SYNC_INTERVAL_MS - time;
    if (retryAfterMs > 0) {
        throw new RejectionError('RATE_LIMITED', { retryAfterMs });
    }
    state.lastSyncTimes.set(record, time);
    record.lastSyncAt = new Date(time).toISOString();
    applyBankResult(state, record);
    return context.json(record);
});

actionRoutes.post('/settlements/:id/cancel', (context) => {
    const scope = authorizeCompany(context, 'settlement.cancel');
    const record = requireRecord(scope, scope.records.settlements, context.req.param('id'));
    const reasonLength = parseInput(cancellationSchema, context.env.body).reason.trim().length;
    return applyAction(context, { scope, recordType: 'settlement', record }, () => {
        if (record.status !== 'active') {
            throw new RejectionError(record.status === 'canceled' ? 'ALREADY_CANCELED' : 'INVALID_STATUS');
        }
        if (reasonLength < 5 || reasonLength > 500) {
            throw new RejectionError('INVALID_REASON');
        }
        record.status = 'canceled';
    });
});
