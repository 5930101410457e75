// Declared apart from src/api, so that the fake server checks the client independently.

export const PERMISSIONS = [
    'spb.view',
    'spb.approve',
    'pix.view',
    'pix.pay',
    'settlement.view',
    'settlement.cancel',
    'tokens.manage'
] as const;

export type Permission = (typeof PERMISSIONS)[number];

export interface Database {
    id: string;
    name: string;
}

export interface Company {
    id: string;
    name: string;
    taxId: string;
}

/** Also accepts a status that the contract does not list. */
type Status<Known extends string> = Known | (string & {});

export interface FinancialRecord {
    id: string;
    companyId: string;
    amountCents: number;
    status: string;
}

export interface SpbTransfer extends FinancialRecord {
    beneficiaryName: string;
    bankCode: string;
    branch: string;
    account: string;
    date: string;
    status: Status<'pending' | 'approved' | 'sent' | 'completed' | 'canceled' | 'error'>;
    purpose: string;
    createdBy: string;
}

export type PixResult = 'paid' | 'processing' | 'failed';

export interface PixTransfer extends FinancialRecord {
    pixKey: string;
    receiverName: string;
    date: string;
    status: Status<'pending' | 'canceled' | PixResult>;
    endToEndId: string | null;
    lastSyncAt: string | null;
}

export interface Attachment {
    id: string;
    fileName: string;
    mimeType: string;
    sizeBytes: number;
}

export interface Settlement extends FinancialRecord {
    scheduleId: string;
    description: string;
    account: string;
    settledAt: string;
    status: Status<'active' | 'canceled'>;
    attachments: Attachment[];
}

export interface Token {
    id: string;
    label: string;
    createdAt: string;
    lastUsedAt: string | null;
    current: boolean;
}

export interface DatabaseRecords {
    spb: SpbTransfer[];
    pix: PixTransfer[];
    settlements: Settlement[];
}
