import fc from 'fast-check';

import { HOLD_MS } from '../simulation/history';
import { RECORD_IDS, RECORD_TYPES, SCOPES } from '../simulation/servers';
import { REJECTION_FAULTS, type NetworkFault } from '../simulation/transport';
import type { Command, CommandName, CommandOptions } from './command';
import { PROFILES, type Profile } from './profiles';

const MAX_COMMAND_COUNT = 36;
const FAVORED_WEIGHT_FACTOR = 10;

function createWeightedUnion<Value>(...entries: [weight: number, arbitrary: fc.Arbitrary<Value>][]) {
    return fc.oneof({ withCrossShrink: true }, ...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function createObject<Value>(fields: { [Key in keyof Value]: fc.Arbitrary<Value[Key]> }) {
    return fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

function defineCommand<Name extends CommandName>(
    weight: number,
    name: Name,
    fields?: { [Key in keyof CommandOptions<Name>]: fc.Arbitrary<CommandOptions<Name>[Key]> }
) {
    const arbitrary = createObject<object>({ name: fc.constant(name), ...fields }) as fc.Arbitrary<Command>;
    return { weight, name, arbitrary };
}

const indefiniteResponse = fc.constantFrom(
    'connectionReset',
    'noResponse',
    'serverError',
    'requestTimeout',
    'htmlPage',
    'htmlForbidden'
);

const healthyExchange = fc.constant<NetworkFault>({});
const slowExchange = fc.constantFrom<NetworkFault>({ response: 'late' }, { delivery: 'late' });

const actionFault = createWeightedUnion<NetworkFault>(
    [4, healthyExchange],
    [4, slowExchange],
    [2, createObject({ response: indefiniteResponse })],
    [2, createObject({ delivery: fc.constant('dropped'), response: indefiniteResponse })],
    [4, createObject({ delivery: fc.constant('late'), response: indefiniteResponse })],
    [1, createObject({ delivery: fc.constant('dropped'), response: fc.constantFrom(...REJECTION_FAULTS) })]
);

const readFault = createWeightedUnion([1, healthyExchange], [4, slowExchange], [2, actionFault]);
const batchFault = createWeightedUnion([1, healthyExchange], [1, slowExchange], [1, actionFault]);
const rareFlag = fc.constantFrom(false, false, false, true);

function createConfirmFields(fault = actionFault, requestCount = 1) {
    return {
        faults: fc.array(fault, { minLength: requestCount, maxLength: requestCount }),
        isDoubleTap: rareFlag,
        hasInvalidInput: rareFlag
    };
}

const sheetTarget = fc.constantFrom('lastAttempt', 'lastAttempt', 'batch', ...RECORD_TYPES);
const storageMode = fc.constantFrom(
    'healthy',
    'healthy',
    'healthy',
    'failedWrites',
    'slowWrites',
    'failedKeychainWrites'
);
const recordIndex = fc.nat(Object.values(RECORD_IDS).flat().length - 1);
const recordChange = fc.constantFrom('completion', 'cancellation', 'amount');

const COMMANDS = [
    defineCommand(12, 'releaseMessage', { index: fc.nat(3) }),
    defineCommand(3, 'approveTransfer', createConfirmFields()),
    defineCommand(4, 'approveBatch', createConfirmFields(batchFault, RECORD_IDS.spb.length)),
    defineCommand(4, 'payTransfer', createConfirmFields()),
    defineCommand(3, 'cancelSettlement', createConfirmFields()),
    defineCommand(2, 'retryAction', createConfirmFields()),
    defineCommand(4, 'retryAfterHold', createConfirmFields()),
    defineCommand(4, 'openSheet', { target: sheetTarget, fault: readFault }),
    defineCommand(5, 'confirmSheet', createConfirmFields()),
    defineCommand(3, 'repeatTap'),
    defineCommand(3, 'stopBatch'),
    defineCommand(3, 'readList', { recordType: fc.constantFrom(...RECORD_TYPES), fault: readFault }),
    defineCommand(4, 'checkStatus', { fault: readFault }),
    defineCommand(4, 'switchCompany'),
    defineCommand(1, 'logOut'),
    defineCommand(2, 'switchUser', { username: fc.constantFrom('approver', 'manager') }),
    defineCommand(2, 'switchDatabase', { scopeIndex: fc.nat(SCOPES.length - 1) }),
    defineCommand(3, 'restartApp'),
    defineCommand(5, 'advanceTime', { durationMs: fc.constantFrom(1_000, 10_000, 20_000) }),
    defineCommand(3, 'suspendApp', { durationMs: fc.constantFrom(HOLD_MS, HOLD_MS - 1, HOLD_MS / 2) }),
    defineCommand(1, 'interruptNetwork'),
    defineCommand(2, 'queueFaults', { faults: fc.array(readFault, { maxLength: 3 }) }),
    defineCommand(5, 'setStorageMode', { mode: storageMode }),
    defineCommand(1, 'expireSessions'),
    defineCommand(1, 'setBankResult', { result: fc.constantFrom('processing', 'failed') }),
    defineCommand(3, 'changeRecord', { index: recordIndex, change: recordChange })
];

function createSequence({ prefix = [], favoredNames }: Profile) {
    const commands = COMMANDS.map(({ weight, name, arbitrary }) => ({
        weight: favoredNames.includes(name) ? weight * FAVORED_WEIGHT_FACTOR : weight,
        arbitrary
    }));
    return fc
        .array(fc.oneof(...commands), { maxLength: MAX_COMMAND_COUNT, size: 'max' })
        .map((randomCommands) => [...prefix, ...randomCommands]);
}

export const commandSequence = fc.oneof(...Object.values(PROFILES).map(createSequence));
