import { HOLD_MS } from '../simulation/history';
import type { Command, CommandName } from './command';

export interface Profile {
    /** Runs before the random commands. */
    prefix?: Command[];
    /** Chosen more often. Every other command stays possible. */
    favoredNames: CommandName[];
}

const LATE_PAYMENT: Command = { name: 'payTransfer', faults: [{ delivery: 'late', response: 'connectionReset' }] };

/** Each sequence follows one profile, because an even mix rarely produces the five or six steps of a race in order. */
export const PROFILES: Record<string, Profile> = {
    mixed: { favoredNames: [] },
    retries: {
        favoredNames: ['payTransfer', 'cancelSettlement', 'retryAfterHold', 'restartApp', 'repeatTap', 'checkStatus']
    },
    batches: { favoredNames: ['approveBatch', 'stopBatch', 'repeatTap', 'switchCompany', 'releaseMessage'] },
    storage: { favoredNames: ['cancelSettlement', 'approveTransfer', 'setStorageMode', 'switchCompany', 'restartApp'] },
    accounts: {
        favoredNames: ['switchUser', 'switchDatabase', 'logOut', 'readList', 'approveTransfer', 'queueFaults']
    },
    endOfHold: {
        prefix: [LATE_PAYMENT, { name: 'suspendApp', durationMs: HOLD_MS - 1 }],
        favoredNames: ['openSheet', 'checkStatus', 'advanceTime', 'confirmSheet', 'retryAfterHold', 'releaseMessage']
    },
    overlappingReads: {
        prefix: [
            LATE_PAYMENT,
            { name: 'suspendApp', durationMs: HOLD_MS },
            { name: 'checkStatus', fault: { delivery: 'late' } }
        ],
        favoredNames: ['openSheet', 'confirmSheet', 'retryAction', 'releaseMessage']
    },
    slowWrite: {
        prefix: [
            { name: 'setStorageMode', mode: 'slowWrites' },
            LATE_PAYMENT,
            { name: 'advanceTime', durationMs: 1_000 }
        ],
        favoredNames: ['setStorageMode', 'suspendApp', 'restartApp']
    },
    failedLogout: {
        prefix: [
            { name: 'readList', recordType: 'spb' },
            { name: 'advanceTime', durationMs: 1_000 },
            { name: 'setStorageMode', mode: 'failedWrites' },
            { name: 'logOut' }
        ],
        favoredNames: ['restartApp', 'switchUser', 'switchDatabase', 'setStorageMode']
    }
};
