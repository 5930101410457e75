import { COMPANIES, createEndToEndId, getLocalDate } from '../fixtures';
import type { DatabaseRecords, PixTransfer, Settlement, SpbTransfer, Token } from '../wireTypes';
import { ATTACHMENT_FILES, DEPARTMENTS, EXPENSES, PAYING_ACCOUNTS, PIX_RECEIVERS, SUPPLIERS } from './catalog';

const DAY_MS = 86_400_000;

/** `rowCount` rows, spread evenly from the first day offset to the last, that cycle through `statuses`. */
type RowGroup = [rowCount: number, firstDayOffset: number, lastDayOffset: number, statuses: string[]];

const SPB_HISTORY = [
    'sent',
    'approved',
    'sent',
    'completed',
    'sent',
    'approved',
    'error',
    'sent',
    'completed',
    'sent',
    'canceled'
];
const PIX_HISTORY = ['failed', 'paid', 'paid', 'paid', 'canceled', 'paid', 'paid', 'processing', 'paid', 'paid'];
const SETTLEMENT_HISTORY = ['active', 'active', 'active', 'active', 'canceled', 'active', 'active'];

/** In the order of COMPANIES. The first has several pages in the last 7 days; the last has nothing pending. */
const ROW_GROUPS: Record<keyof DatabaseRecords, RowGroup[]>[] = [
    {
        spb: [
            [5, 0, 0, ['pending', 'pending', 'approved']],
            [5, -1, -3, ['pending']],
            [1, -12, -12, ['pending']],
            [2, 3, 10, ['pending']],
            [140, -1, -7, SPB_HISTORY],
            [60, -8, -80, ['completed']]
        ],
        pix: [
            [4, 0, 0, ['pending', 'pending', 'processing']],
            [60, -1, -7, PIX_HISTORY],
            [2, -9, 4, ['pending']],
            [30, -8, -80, ['paid']]
        ],
        settlements: [
            [56, 0, -7, SETTLEMENT_HISTORY],
            [40, -8, -80, SETTLEMENT_HISTORY]
        ]
    },
    {
        spb: [
            [18, 1, -4, ['pending']],
            [30, -1, -30, SPB_HISTORY]
        ],
        pix: [
            [3, 0, -1, ['pending']],
            [20, -1, -30, PIX_HISTORY]
        ],
        settlements: [[20, 0, -30, SETTLEMENT_HISTORY]]
    },
    { spb: [[8, -1, -30, SPB_HISTORY]], pix: [], settlements: [[5, -2, -30, SETTLEMENT_HISTORY]] }
];

interface SampleRow {
    index: number;
    serialNumber: string;
    companyId: string;
    status: string;
    date: string;
    time: number;
    /** Returns a seeded variation of a typical value. */
    varyValue: (typicalValue: number) => number;
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
    return items[index % items.length] as Item;
}

/** The Park-Miller generator. Its values lie between 0 and 1. */
function createRandomGenerator(seed: number): () => number {
    const modulus = 2_147_483_647;
    let value = seed;
    return () => (value = (value * 48_271) % modulus) / modulus;
}

function createRows(collection: keyof DatabaseRecords, databaseIndex: number, time: number): SampleRow[] {
    const getRandom = createRandomGenerator(20_418 * (databaseIndex + 1));
    const placements = COMPANIES.flatMap(({ id: companyId }, companyIndex) =>
        getCyclicItem(ROW_GROUPS, companyIndex + databaseIndex)[collection].flatMap(
            ([rowCount, firstDayOffset, lastDayOffset, statuses]) =>
                Array.from({ length: rowCount }, (_, rowIndex) => ({
                    companyId,
                    status: getCyclicItem(statuses, rowIndex),
                    dayOffset:
                        firstDayOffset +
                        Math.round(((lastDayOffset - firstDayOffset) * rowIndex) / Math.max(1, rowCount - 1))
                }))
        )
    );
    return placements.map(({ dayOffset, ...placement }, placementIndex) => {
        const index = databaseIndex * 1_003 + placementIndex;
        return {
            ...placement,
            index,
            serialNumber: String(318 + index).padStart(5, '0'),
            date: getLocalDate(dayOffset, time),
            time: time + dayOffset * DAY_MS - Math.round(getRandom() * 1_800_000),
            varyValue: (typicalValue) => (index < 5 ? typicalValue : Math.round(typicalValue * (0.3 + getRandom())))
        };
    });
}

function createSampleSpbTransfer(row: SampleRow): SpbTransfer {
    const { index, companyId, status, date } = row;
    const [beneficiaryName, bankCode, branch, account, purpose, typicalCents] = getCyclicItem(SUPPLIERS, index);
    return {
        id: `SPB-${row.serialNumber}`,
        companyId,
        beneficiaryName,
        bankCode,
        branch,
        account,
        amountCents: row.varyValue(typicalCents),
        date,
        status,
        purpose: `${purpose}, NF ${1_000 + ((19_418 + index * 7_919) % 29_000)}`,
        createdBy: getCyclicItem(DEPARTMENTS, index)
    };
}

function createSamplePixTransfer(row: SampleRow): PixTransfer {
    const { index, companyId, status, date, time } = row;
    const [receiverName, pixKey, typicalCents] = getCyclicItem(PIX_RECEIVERS, index);
    return {
        id: `PIX-${row.serialNumber}`,
        companyId,
        pixKey,
        receiverName,
        amountCents: row.varyValue(typicalCents),
        date,
        status,
        endToEndId: ['paid', 'processing'].includes(status) ? createEndToEndId(time, index) : null,
        lastSyncAt: ['processing', 'failed'].includes(status) ? new Date(time).toISOString() : null
    };
}

function createSampleSettlement(row: SampleRow): Settlement {
    const { index, companyId, status, date } = row;
    const [description, typicalCents] = getCyclicItem(EXPENSES, index);
    const attachmentCount = getCyclicItem([2, 1, 0, 3], index);
    return {
        id: `BX-${row.serialNumber}`,
        companyId,
        scheduleId: `AG-${date.slice(0, 4)}-${row.serialNumber}`,
        description,
        account: getCyclicItem(PAYING_ACCOUNTS, index),
        amountCents: row.varyValue(typicalCents),
        settledAt: date,
        status,
        attachments: ATTACHMENT_FILES.slice(0, attachmentCount).map(
            ([fileName, mimeType, typicalBytes], fileIndex) => ({
                id: `ANX-${row.serialNumber}-${fileIndex + 1}`,
                fileName,
                mimeType,
                sizeBytes: row.varyValue(typicalBytes)
            })
        )
    };
}

/** Returns the same rows for the same arguments, dated relative to `time`. */
export function createSampleRecords(databaseIndex: number, time: number): DatabaseRecords {
    const spb = createRows('spb', databaseIndex, time).map(createSampleSpbTransfer);
    // Makes the first transfer a possible duplicate.
    const earlierTransfer = {
        ...getCyclicItem(spb, 0),
        id: `SPB-0000${databaseIndex + 1}`,
        date: getLocalDate(-4, time),
        status: 'completed'
    };
    return {
        spb: [...spb, earlierTransfer],
        pix: createRows('pix', databaseIndex, time).map(createSamplePixTransfer),
        settlements: createRows('settlements', databaseIndex, time).map(createSampleSettlement)
    };
}

export function createSampleTokens(username: string, time: number): Token[] {
    const getPastTimestamp = (dayCount: number) => new Date(time - dayCount * DAY_MS).toISOString();
    return [
        { label: 'Galaxy S26', createdAt: getPastTimestamp(54), lastUsedAt: getPastTimestamp(3) },
        { label: 'iPad da diretoria', createdAt: getPastTimestamp(26), lastUsedAt: getPastTimestamp(12) },
        { label: 'Computador do escritório', createdAt: getPastTimestamp(7), lastUsedAt: null }
    ].map((token, index) => ({ id: `token-${username}-${index + 1}`, ...token, current: false }));
}
