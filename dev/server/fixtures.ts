import dayjs from 'dayjs';

import type { Attachment, Company, Database, PixTransfer, Settlement, SpbTransfer } from './wireTypes';

export const DATABASES: [Database, Database, Database] = [
    { id: 'aurora_prod', name: 'Aurora Produção' },
    { id: 'aurora_hml', name: 'Aurora Homologação' },
    { id: 'aurora_2025', name: 'Exercício 2025' }
];

export const COMPANIES: [Company, Company, Company] = [
    { id: 'alimentos', name: 'Aurora Alimentos', taxId: '12ABC34501DE35' },
    { id: 'logistica', name: 'Aurora Logística', taxId: '11222333000181' },
    { id: 'participacoes', name: 'Aurora Participações', taxId: '11444777000161' }
];

let lastSequenceNumber = 0;

/** Returns the local day `dayOffset` days after `time`, as `YYYY-MM-DD`. */
export function getLocalDate(dayOffset = 0, time = Date.now()): string {
    return dayjs(time).add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** The Central Bank's 32-character format: "E", the payer's ISPB, the UTC minute and an 11-character suffix. */
export function createEndToEndId(time: number, sequenceNumber = ++lastSequenceNumber): string {
    const minute = new Date(time).toISOString().replace(/\D/g, '').slice(0, 12);
    return `E60701190${minute}${sequenceNumber.toString(36).toUpperCase().padStart(11, 'DY5KQ000000')}`;
}

export function createSpbTransfer(overrides: Partial<SpbTransfer> = {}): SpbTransfer {
    const sequenceNumber = ++lastSequenceNumber;
    return {
        id: `spb-${sequenceNumber}`,
        companyId: COMPANIES[0].id,
        beneficiaryName: `Fornecedor ${sequenceNumber} Ltda`,
        bankCode: '341',
        branch: '0912',
        account: `${40_000 + sequenceNumber}-3`,
        amountCents: 100_000 + sequenceNumber * 101,
        date: getLocalDate(),
        status: 'pending',
        purpose: `Nota fiscal ${20_000 + sequenceNumber}`,
        createdBy: 'Contas a Pagar',
        ...overrides
    };
}

export function createPixTransfer(overrides: Partial<PixTransfer> = {}): PixTransfer {
    const sequenceNumber = ++lastSequenceNumber;
    return {
        id: `pix-${sequenceNumber}`,
        companyId: COMPANIES[0].id,
        pixKey: `cobranca${sequenceNumber}@recebedor.example`,
        receiverName: `Recebedor ${sequenceNumber} Ltda`,
        amountCents: 100_000 + sequenceNumber * 101,
        date: getLocalDate(),
        status: 'pending',
        endToEndId: null,
        lastSyncAt: null,
        ...overrides
    };
}

export function createSettlement(overrides: Partial<Settlement> = {}): Settlement {
    const sequenceNumber = ++lastSequenceNumber;
    return {
        id: `settlement-${sequenceNumber}`,
        companyId: COMPANIES[0].id,
        scheduleId: `AG-${String(sequenceNumber).padStart(5, '0')}`,
        description: `Contrato ${sequenceNumber} de serviços`,
        account: `Itaú 0912 / ${10_000 + sequenceNumber}-2`,
        amountCents: 100_000 + sequenceNumber * 101,
        settledAt: getLocalDate(),
        status: 'active',
        attachments: [],
        ...overrides
    };
}

/** The server sends a PNG when `mimeType` is `image/png`, and a PDF otherwise. */
export function createAttachment(overrides: Partial<Attachment> = {}): Attachment {
    const sequenceNumber = ++lastSequenceNumber;
    return {
        id: `attachment-${sequenceNumber}`,
        fileName: `Fatura ${sequenceNumber}.pdf`,
        mimeType: 'application/pdf',
        sizeBytes: 12_000,
        ...overrides
    };
}
