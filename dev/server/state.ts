import { randomUUID } from 'node:crypto';

import { TEST_LOGINS, type TestLogin } from '../testLogins';
import { DATABASES } from './fixtures';
import { createSampleRecords, createSampleTokens } from './sampleData/sampleRecords';
import type { Database, DatabaseRecords, FinancialRecord, PixResult, Token } from './wireTypes';

interface Credential {
    secret: string;
    expiryTime: number;
}

/** What one `Token` stands for: a device's session and its trust. */
export interface Device {
    token: Token;
    /** Absent for a device that never signed in through the API. */
    databaseId?: string;
    session?: Credential;
    trust?: Credential;
}

export interface User extends TestLogin {
    devices: Device[];
    usedTotpSteps: Set<number>;
    failedPinCount: number;
}

interface Challenge {
    user: User;
    databaseId: string;
    deviceName: string;
    expiryTime: number;
    failedAttemptCount: number;
}

export interface AppliedAction {
    databaseId: string;
    companyId: string;
    recordType: 'spb' | 'pix' | 'settlement';
    recordId: string;
    username: string;
}

export interface StateOptions {
    /** The server's clock, in milliseconds since the Unix epoch. */
    getTime?: () => number;
    pageSize?: number;
    ignoreIdempotencyKeys?: boolean;
    /** Copied into the first database. When given, no database has sample rows and no user has sample tokens. */
    records?: Partial<DatabaseRecords>;
}

export interface ServerState extends Required<Omit<StateOptions, 'records'>> {
    databases: readonly Database[];
    recordsByDatabaseId: Map<string, DatabaseRecords>;
    users: User[];
    challenges: Map<string, Challenge>;
    failedLoginTimesByUsername: Map<string, number[]>;
    lastSyncTimes: WeakMap<FinancialRecord, number>;
    idempotentResults: Map<string, FinancialRecord>;
    nextPixResult: PixResult;
    appliedActions: AppliedAction[];
}

export function isCredentialValid(credential: Credential | undefined, time: number): credential is Credential {
    return credential !== undefined && time < credential.expiryTime;
}

export function addDevice(user: User, time: number, overrides: Partial<Token> = {}): Device {
    const createdAt = new Date(time).toISOString();
    const device = {
        token: { id: randomUUID(), label: 'Other device', createdAt, lastUsedAt: null, current: false, ...overrides }
    };
    user.devices.push(device);
    return device;
}

export function removeDevice(user: User, device: Device): void {
    user.devices = user.devices.filter((candidate) => candidate !== device);
}

export function findUser(state: ServerState, username: string): User | undefined {
    return state.users.find((user) => user.username === username);
}

function copyRecords({ spb = [], pix = [], settlements = [] }: Partial<DatabaseRecords>): DatabaseRecords {
    // structuredClone would return objects of another realm under Jest, which fail toStrictEqual.
    return JSON.parse(JSON.stringify({ spb, pix, settlements }));
}

export function getDatabaseRecords(state: ServerState, databaseId: string): DatabaseRecords {
    const records = state.recordsByDatabaseId.get(databaseId) ?? copyRecords({});
    state.recordsByDatabaseId.set(databaseId, records);
    return records;
}

export function createState(options: StateOptions, appliedActions: AppliedAction[]): ServerState {
    const { getTime = () => Date.now(), pageSize = 50, ignoreIdempotencyKeys = false, records } = options;
    const time = getTime();
    return {
        getTime,
        pageSize,
        ignoreIdempotencyKeys,
        databases: DATABASES,
        recordsByDatabaseId: new Map(
            records
                ? [[DATABASES[0].id, copyRecords(records)]]
                : DATABASES.map(({ id }, databaseIndex) => [id, createSampleRecords(databaseIndex, time)])
        ),
        users: Object.values(TEST_LOGINS).map((login) => ({
            ...login,
            devices: records ? [] : createSampleTokens(login.username, time).map((token) => ({ token })),
            usedTotpSteps: new Set(),
            failedPinCount: 0
        })),
        challenges: new Map(),
        failedLoginTimesByUsername: new Map(),
        lastSyncTimes: new WeakMap(),
        idempotentResults: new Map(),
        nextPixResult: 'paid',
        appliedActions
    };
}
