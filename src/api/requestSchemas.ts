// The app imports only the types, so these schemas add no bytecode. `npm run openapi` publishes them.
import * as v from 'valibot';

import {
    MAX_PIN_LENGTH,
    MAX_REASON_LENGTH,
    MIN_PIN_LENGTH,
    MIN_REASON_LENGTH,
    VERIFICATION_CODE_LENGTH
} from '@/constants/limits';

export const loginBodySchema = v.object({
    username: v.string(),
    password: v.string(),
    databaseId: v.string(),
    deviceName: v.string(),
    deviceToken: v.optional(v.string())
});

export const secondFactorBodySchema = v.object({
    challengeId: v.string(),
    code: v.pipe(v.string(), v.digits(), v.length(VERIFICATION_CODE_LENGTH)),
    remember: v.boolean()
});

export const tokenDeletionBodySchema = v.object({ password: v.string() });

export const approvalBodySchema = v.object({
    expectedAmountCents: v.pipe(v.number(), v.safeInteger(), v.description('The amount that the user confirmed.'))
});

export const paymentBodySchema = v.object({
    pin: v.pipe(v.string(), v.digits(), v.minLength(MIN_PIN_LENGTH), v.maxLength(MAX_PIN_LENGTH)),
    ...approvalBodySchema.entries
});

export const cancellationBodySchema = v.object({
    reason: v.pipe(v.string(), v.minLength(MIN_REASON_LENGTH), v.maxLength(MAX_REASON_LENGTH))
});

export type LoginBody = v.InferInput<typeof loginBodySchema>;
export type SecondFactorBody = v.InferInput<typeof secondFactorBodySchema>;
export type TokenDeletionBody = v.InferInput<typeof tokenDeletionBodySchema>;
export type ApprovalBody = v.InferInput<typeof approvalBodySchema>;
export type PaymentBody = v.InferInput<typeof paymentBodySchema>;
export type CancellationBody = v.InferInput<typeof cancellationBodySchema>;
