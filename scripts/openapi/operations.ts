import type { Permission } from '@/constants/permissions';
import type { SchemaName } from './componentSchemas';
import type { ParameterName } from './parameters';

export interface Operation {
    method: 'get' | 'post' | 'delete';
    path: string;
    summary: string;
    description?: string;
    /** `session` needs an access token but no permission. */
    access: 'public' | 'session' | Permission;
    parameters?: ParameterName[];
    body?: SchemaName;
    isBodyOptional?: boolean;
    response: SchemaName | 'noContent' | 'file';
    /** Error codes by HTTP status, beside those that any signed-in call may return. */
    rejections?: Record<number, string[]>;
}

const LIST_PARAMETERS: ParameterName[] = ['X-Company-Id', 'from', 'to', 'page'];
const ACTION_PARAMETERS: ParameterName[] = ['X-Company-Id', 'Idempotency-Key', 'id'];

export const OPERATIONS = {
    listDatabases: {
        method: 'get',
        path: '/databases',
        summary: 'List the databases',
        access: 'public',
        response: 'DatabaseList'
    },
    submitLogin: {
        method: 'post',
        path: '/login',
        summary: 'Sign in with a password',
        description: 'Answering `twoFactorRequired` to a request with a `deviceToken` rejects that token.',
        access: 'public',
        body: 'LoginBody',
        response: 'LoginResponse',
        rejections: { 401: ['INVALID_CREDENTIALS'], 404: ['DATABASE_NOT_FOUND'], 429: ['RATE_LIMITED'] }
    },
    submitSecondFactor: {
        method: 'post',
        path: '/login/2fa',
        summary: 'Complete a sign-in with an authenticator code',
        description: 'Return `deviceTrust` only when `remember` is true.',
        access: 'public',
        body: 'SecondFactorBody',
        response: 'SecondFactorResponse',
        rejections: { 401: ['INVALID_CODE', 'CODE_ALREADY_USED'], 410: ['CHALLENGE_EXPIRED'], 429: ['RATE_LIMITED'] }
    },
    submitLogout: {
        method: 'post',
        path: '/logout',
        summary: 'End the session and keep the device trust',
        description: 'Optional: the app ignores any failure.',
        access: 'session',
        response: 'noContent'
    },
    listSpbTransfers: {
        method: 'get',
        path: '/spb',
        summary: 'List SPB transfers, newest date first',
        access: 'spb.view',
        parameters: [...LIST_PARAMETERS, 'hideClosed'],
        response: 'SpbTransferPage'
    },
    approveSpbTransfer: {
        method: 'post',
        path: '/spb/{id}/approve',
        summary: 'Approve a pending SPB transfer',
        access: 'spb.approve',
        parameters: ACTION_PARAMETERS,
        body: 'ApprovalBody',
        response: 'SpbTransfer',
        rejections: { 409: ['ALREADY_APPROVED', 'INVALID_STATUS', 'RECORD_CHANGED'] }
    },
    listPixTransfers: {
        method: 'get',
        path: '/pix',
        summary: 'List PIX transfers, newest date first',
        access: 'pix.view',
        parameters: [...LIST_PARAMETERS, 'status'],
        response: 'PixTransferPage'
    },
    payPixTransfer: {
        method: 'post',
        path: '/pix/{id}/pay',
        summary: 'Pay a pending PIX transfer',
        description: 'The returned status is paid, processing or failed. `INVALID_PIN` may carry `attemptsRemaining`.',
        access: 'pix.pay',
        parameters: ACTION_PARAMETERS,
        body: 'PaymentBody',
        response: 'PixTransfer',
        rejections: { 409: ['INVALID_STATUS', 'RECORD_CHANGED'], 422: ['INVALID_PIN'], 423: ['PIN_LOCKED'] }
    },
    syncPixTransfer: {
        method: 'post',
        path: '/pix/{id}/sync',
        summary: 'Query the bank for a processing or failed PIX transfer',
        access: 'pix.pay',
        parameters: ['X-Company-Id', 'id'],
        response: 'PixTransfer',
        rejections: { 409: ['INVALID_STATUS'], 429: ['RATE_LIMITED'] }
    },
    listSettlements: {
        method: 'get',
        path: '/settlements',
        summary: 'List settlements, newest date first',
        access: 'settlement.view',
        parameters: [...LIST_PARAMETERS, 'account', 'text'],
        response: 'SettlementPage'
    },
    downloadAttachment: {
        method: 'get',
        path: '/settlements/{id}/attachments/{attachmentId}',
        summary: 'Download an attachment',
        access: 'settlement.view',
        parameters: ['X-Company-Id', 'id', 'attachmentId'],
        response: 'file'
    },
    cancelSettlement: {
        method: 'post',
        path: '/settlements/{id}/cancel',
        summary: 'Cancel an active settlement',
        access: 'settlement.cancel',
        parameters: ACTION_PARAMETERS,
        body: 'CancellationBody',
        response: 'Settlement',
        rejections: { 409: ['ALREADY_CANCELED'], 422: ['INVALID_REASON'] }
    },
    listTokens: {
        method: 'get',
        path: '/tokens',
        summary: "List the user's tokens, one per device",
        access: 'tokens.manage',
        response: 'TokenList'
    },
    deleteToken: {
        method: 'delete',
        path: '/tokens/{id}',
        summary: "Revoke a device's session and trust",
        description: 'The app sends no body after a biometric confirmation.',
        access: 'tokens.manage',
        parameters: ['id'],
        body: 'TokenDeletionBody',
        isBodyOptional: true,
        response: 'noContent',
        rejections: { 422: ['INVALID_PASSWORD'] }
    }
} satisfies Record<string, Operation>;
