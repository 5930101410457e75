import * as v from 'valibot';

import { isCalendarDate } from '@/util/calendarDate';

// URL parsers resolve the path segments "." and ".." even when they are percent-encoded.
const idSchema = v.pipe(v.string(), v.nonEmpty(), v.regex(/^(?!\.\.?$)/));
const dateSchema = v.pipe(v.string(), v.isoDate(), v.check(isCalendarDate, 'Invalid calendar date'));
// isoTimestamp alone accepts offsets such as `-03`, which Date.parse cannot read.
const dateTimeSchema = v.pipe(v.string(), v.isoTimestamp(), v.regex(/\d(Z|[+-]\d\d:?\d\d)$/));
/** A value that is sent back in an HTTP header. */
const headerValueSchema = v.pipe(v.string(), v.regex(/^[ -~]+$/));
const integerSchema = v.pipe(v.number(), v.safeInteger());

/** Accepts any string, and maps a value outside `knownStatuses` to `unknown`. */
function createStatusSchema<const Status extends string>(knownStatuses: readonly Status[]) {
    return v.pipe(
        v.string(),
        v.description(`One of: ${knownStatuses.join(', ')}. Any other value allows no action.`),
        v.transform((status) => knownStatuses.find((knownStatus) => knownStatus === status) ?? ('unknown' as const))
    );
}

/** Adds the `recordType` discriminant, which is not part of the wire format. */
function createRecordSchema<const Type extends string, const Entries extends v.ObjectEntries>(
    recordType: Type,
    entries: Entries
) {
    return v.pipe(
        v.object(entries),
        v.transform((record) => ({ ...record, recordType }))
    );
}

export function createPageSchema<Item extends v.GenericSchema>(itemSchema: Item) {
    return v.object({ items: v.array(itemSchema), nextPage: v.nullable(integerSchema) });
}

export const databaseSchema = v.object({ id: idSchema, name: v.string() });

export const companySchema = v.object({ id: headerValueSchema, name: v.string(), taxId: v.string() });

export const sessionSchema = v.object({
    accessToken: headerValueSchema,
    userId: idSchema,
    login: v.string(),
    name: v.string(),
    companies: v.array(companySchema),
    selectedCompanyId: v.string(),
    permissions: v.array(v.string()),
    expiresAt: dateTimeSchema
});

export const deviceTrustSchema = v.object({
    deviceToken: v.pipe(v.string(), v.nonEmpty()),
    expiresAt: dateTimeSchema
});

export const loginResponseSchema = v.union([
    v.object({ twoFactorRequired: v.literal(true), challengeId: v.pipe(v.string(), v.nonEmpty()) }),
    v.object({ session: sessionSchema })
]);

export const secondFactorResponseSchema = v.object({
    session: sessionSchema,
    deviceTrust: v.nullish(deviceTrustSchema)
});

export const spbTransferSchema = createRecordSchema('spb', {
    id: idSchema,
    companyId: idSchema,
    beneficiaryName: v.string(),
    bankCode: v.string(),
    branch: v.string(),
    account: v.string(),
    amountCents: integerSchema,
    date: dateSchema,
    status: createStatusSchema(['pending', 'approved', 'sent', 'completed', 'canceled', 'error']),
    purpose: v.string(),
    createdBy: v.string()
});

export const PIX_STATUSES = ['pending', 'processing', 'paid', 'failed', 'canceled'] as const;

export const pixTransferSchema = createRecordSchema('pix', {
    id: idSchema,
    companyId: idSchema,
    pixKey: v.string(),
    receiverName: v.string(),
    amountCents: integerSchema,
    date: dateSchema,
    status: createStatusSchema(PIX_STATUSES),
    endToEndId: v.nullable(v.string()),
    lastSyncAt: v.nullable(dateTimeSchema)
});

export const attachmentSchema = v.object({
    id: idSchema,
    fileName: v.string(),
    mimeType: v.string(),
    sizeBytes: v.pipe(integerSchema, v.minValue(0))
});

export const settlementSchema = createRecordSchema('settlement', {
    id: idSchema,
    companyId: idSchema,
    scheduleId: v.string(),
    description: v.string(),
    account: v.string(),
    amountCents: integerSchema,
    settledAt: dateSchema,
    status: createStatusSchema(['active', 'canceled']),
    attachments: v.array(attachmentSchema)
});

export const tokenSchema = v.object({
    id: idSchema,
    label: v.string(),
    createdAt: dateTimeSchema,
    lastUsedAt: v.nullable(dateTimeSchema),
    current: v.boolean()
});

export const errorBodySchema = v.object({
    code: v.string(),
    message: v.string(),
    attemptsRemaining: v.nullish(integerSchema)
});

export type Database = v.InferOutput<typeof databaseSchema>;
export type Company = v.InferOutput<typeof companySchema>;
export type Session = v.InferOutput<typeof sessionSchema>;
export type DeviceTrust = v.InferOutput<typeof deviceTrustSchema>;
export type SpbTransfer = v.InferOutput<typeof spbTransferSchema>;
export type PixTransfer = v.InferOutput<typeof pixTransferSchema>;
export type Attachment = v.InferOutput<typeof attachmentSchema>;
export type Settlement = v.InferOutput<typeof settlementSchema>;
export type Token = v.InferOutput<typeof tokenSchema>;
