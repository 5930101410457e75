import { getRecordKey, type FinancialRecord } from '@/api/records';
import { launchApp } from '@/redux/app/launch';
import { startPlatformListeners } from '@/redux/app/platformListeners';
import type { Notice } from '@/redux/notices/noticesSlice';
import type { Account, ActiveSession } from '@/redux/session/sessionStorage';
import { createAppStore } from '@/redux/store';
import { createFakeServices } from '../../../dev/standIns/fakeServices';
import { createDisk } from './disk';
import type { Confirmation, History, HistoryEvent } from './history';
import { createServers, getGlobalId, INITIAL_RECORDS } from './servers';
import { createTransport } from './transport';

/** What React components would hold. */
interface ScreenState {
    /** An open confirmation sheet. `records` is the result of its opening read. */
    sheet?: { kind: Confirmation['kind']; session: ActiveSession; records?: FinancialRecord[] };
    /** The latest confirmation, with the handlers of its buttons. */
    submission?: {
        confirmation: Confirmation;
        tapConfirm: () => unknown;
        stopBatch: () => void;
        finishedCount: number;
    };
    /** A form that waits for its thunk and takes no second submission. */
    isSigningIn?: boolean;
    isSavingConfig?: boolean;
}

/** One phone, two servers and the network between them. Needs Jest's fake timers. */
export function createSimulation() {
    const history: History = { exchanges: [], confirmations: [], reports: [] };
    const servers = createServers();
    const transport = createTransport(servers, history, createEvent);
    const disk = createDisk();
    let eventCount = 0;
    let sessionId = 0;
    let session: ActiveSession | null = null;

    function createEvent(): HistoryEvent {
        return { index: eventCount++, time: Date.now(), sessionId, session };
    }

    function findSubject({ recordKey }: Notice) {
        const record = recordKey && INITIAL_RECORDS.find((candidate) => getRecordKey(candidate) === recordKey);
        if (!record || !session) {
            return undefined;
        }
        const globalId = getGlobalId(session, record);
        return { globalId, companyId: record.companyId, serverStatus: servers.rowsByGlobalId[globalId].status };
    }

    function createProcess() {
        const services = createFakeServices({ ...disk, fetch: transport.sendRequest });
        services.biometrics.setAvailable(false);
        const { dispatch, getState, subscribe } = createAppStore(services).store;
        subscribe(() => {
            const state = getState();
            sessionId += Number(!state.session !== !session);
            session = state.session;
            state.notices
                .filter(({ id }) => !history.reports.some(({ notice }) => notice.id === id))
                .forEach((notice) => history.reports.push({ ...createEvent(), notice, subject: findSubject(notice) }));
        });
        const screen: ScreenState = {};
        return { services, dispatch, getState, screen };
    }

    const simulation = {
        history,
        servers,
        transport,
        disk,
        createEvent,
        app: createProcess(),
        /** Who last typed their password and has not logged out. */
        expectedAccount: null as Account | null,
        async launchProcess() {
            await simulation.app.dispatch(launchApp());
            simulation.app.dispatch(startPlatformListeners());
        },
        /** No timer, response or write of the previous process settles again, so none of its code runs again. */
        replaceProcess() {
            // clearAllTimers also resets the clock.
            const time = Date.now();
            jest.clearAllTimers();
            jest.setSystemTime(time);
            transport.disconnectProcess();
            disk.discardQueuedWrites();
            session = null;
            sessionId += 1;
            history.confirmations.forEach((confirmation) => (confirmation.finished ??= createEvent()));
            simulation.app = createProcess();
        }
    };
    return simulation;
}

export type Simulation = ReturnType<typeof createSimulation>;
