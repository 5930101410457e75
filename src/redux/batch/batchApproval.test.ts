import { refetchRecords } from '@/redux/records/recordRefetch';
import { switchCompany } from '@/redux/session/sessionLifecycle';
import { COMPANIES, createSpbTransfer } from '../../../dev/server/fixtures';
import { startStore } from '../../../tests/support/startStore';
import { getRequests } from '../../../tests/support/testEnvironment';
import { approveBatch } from './batchApproval';

async function startBatchScenario() {
    const rows = ['first', 'second', 'third'].map((id) => createSpbTransfer({ id }));
    const app = await startStore({ records: { spb: rows } });
    const transfers = rows.map((row) => ({ ...row, recordType: 'spb' as const }));
    await app.dispatch(refetchRecords(transfers));
    const abortController = new AbortController();
    const onProgress = jest.fn();
    async function runBatch() {
        const results = await app.dispatch(approveBatch(transfers, { signal: abortController.signal, onProgress }));
        return results.map(({ status }) => status);
    }
    return { ...app, abortController, onProgress, runBatch };
}

type Scenario = Awaited<ReturnType<typeof startBatchScenario>>;

async function runInterruptedBatch(app: Scenario, interruptBatch: (app: Scenario) => void) {
    const hold = app.server.holdRequests({ path: '/second/', stage: 'request' });
    const statuses = app.runBatch();
    await hold.waitForRequest();
    interruptBatch(app);
    hold.release();
    return statuses;
}

test('requests go one at a time, with progress', async () => {
    const app = await startBatchScenario();
    await runInterruptedBatch(app, () => {
        expect(getRequests(app.server, '/approve')).toHaveLength(2);
        expect(app.onProgress.mock.calls).toEqual([[1]]);
    });
    expect(app.onProgress).toHaveBeenLastCalledWith(3);
});

test('a rejection is recorded and the batch goes on', async () => {
    const app = await startBatchScenario();
    app.server.getRecords().spb[0].status = 'approved';
    app.server.getRecords().spb[1].status = 'canceled';
    expect(await app.runBatch()).toEqual(['alreadyApproved', 'rejected', 'approved']);
    expect(app.getState().notices).toMatchObject([{ type: 'warning', message: '1 of 3 transfers approved' }]);
});

test('an unknown outcome stops the batch', async () => {
    const app = await startBatchScenario();
    app.server.addFault({ type: 'serverError', path: '/second/' });
    expect(await app.runBatch()).toEqual(['approved', 'unconfirmed', 'notSent']);
});

test.each(['on_hold', 'pending'])('a 2xx with the status %s is unconfirmed and stops the batch', async (status) => {
    const app = await startBatchScenario();
    const body = { ...app.server.getRecords().spb[1], status };
    app.server.addFault({ type: 'customResponse', path: '/second/', status: 200, body });
    expect(await app.runBatch()).toEqual(['approved', 'unconfirmed', 'notSent']);
    expect(app.getState().notices).toMatchObject([
        { type: 'warning', message: expect.stringMatching(/One is unconfirmed/) }
    ]);
});

test('a 401 stops the batch, and the notice says how far it got', async () => {
    const app = await startBatchScenario();
    app.server.addFault({ type: 'unauthorized', path: '/second/' });
    await app.runBatch();
    expect(getRequests(app.server, '/approve')).toHaveLength(2);
    expect(app.getState().notices).toMatchObject([{ message: 'Session expired. 1 of 3 transfers approved' }]);
});

test.each<[string, (app: Scenario) => void]>([
    ['Stop', (app) => app.abortController.abort()],
    [
        'a moment in the background',
        ({ services }) => (['background', 'active'] as const).forEach((status) => services.lifecycle.setStatus(status))
    ],
    [
        'a company switch and back',
        ({ dispatch }) => [COMPANIES[1], COMPANIES[0]].forEach(({ id }) => dispatch(switchCompany(id)))
    ]
])('%s ends the batch after the request in flight', async (_name, interruptBatch) => {
    const statuses = await runInterruptedBatch(await startBatchScenario(), interruptBatch);
    expect(statuses).toEqual(['approved', 'approved', 'notSent']);
});

test('a moment offline between two requests ends the batch', async () => {
    const app = await startBatchScenario();
    app.onProgress.mockImplementation(() =>
        [false, true].forEach((isConnected) => app.services.network.setConnected(isConnected))
    );
    expect(await app.runBatch()).toEqual(['approved', 'notSent', 'notSent']);
});

test("the result after a company switch names the batch's company", async () => {
    const app = await startBatchScenario();
    await runInterruptedBatch(app, () => app.dispatch(switchCompany(COMPANIES[1].id)));
    expect(app.getState().notices).toMatchObject([{ message: 'Aurora Alimentos: 2 of 3 transfers approved' }]);
});
