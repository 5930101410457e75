import { toJsonSchemaDefs } from '@valibot/to-json-schema';
import * as v from 'valibot';

import * as requestSchemas from '@/api/requestSchemas';
import * as schemas from '@/api/schemas';

const SCHEMAS = {
    Database: schemas.databaseSchema,
    DatabaseList: v.array(schemas.databaseSchema),
    Company: schemas.companySchema,
    Session: schemas.sessionSchema,
    DeviceTrust: schemas.deviceTrustSchema,
    LoginBody: requestSchemas.loginBodySchema,
    LoginResponse: schemas.loginResponseSchema,
    SecondFactorBody: requestSchemas.secondFactorBodySchema,
    SecondFactorResponse: schemas.secondFactorResponseSchema,
    SpbTransfer: schemas.spbTransferSchema,
    SpbTransferPage: schemas.createPageSchema(schemas.spbTransferSchema),
    ApprovalBody: requestSchemas.approvalBodySchema,
    PixTransfer: schemas.pixTransferSchema,
    PixTransferPage: schemas.createPageSchema(schemas.pixTransferSchema),
    PaymentBody: requestSchemas.paymentBodySchema,
    Attachment: schemas.attachmentSchema,
    Settlement: schemas.settlementSchema,
    SettlementPage: schemas.createPageSchema(schemas.settlementSchema),
    CancellationBody: requestSchemas.cancellationBodySchema,
    Token: schemas.tokenSchema,
    TokenList: v.array(schemas.tokenSchema),
    TokenDeletionBody: requestSchemas.tokenDeletionBodySchema,
    ErrorBody: schemas.errorBodySchema
};

export type SchemaName = keyof typeof SCHEMAS;

export function getSchemaReference(schemaName: string): string {
    return `#/components/schemas/${schemaName}`;
}

export function buildComponentSchemas() {
    return toJsonSchemaDefs(SCHEMAS, {
        target: 'draft-2020-12',
        // The wire format is each schema's input, before the app's transforms.
        typeMode: 'input',
        // The calendar date check has no equivalent, and `format: date` already implies it.
        ignoreActions: ['check'],
        overrideRef: ({ referenceId }) => getSchemaReference(referenceId)
    });
}
