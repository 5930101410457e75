import assert from 'node:assert';

import { selectSnapshot } from '@/redux/offlineCache/offlineCacheSlice';
import { getRecordSnapshotName } from '@/redux/offlineCache/recordSnapshots';
import { selectLatestRecord } from '@/redux/records/trackedRecordsSlice';
import type { Account } from '@/redux/session/sessionStorage';
import { COMPANY_IDS, findRowOrigins, INITIAL_RECORDS, LIST_FILTERS, RECORD_TYPES } from '../simulation/servers';
import type { Simulation } from '../simulation/simulation';
import { getLoginAccount } from '../simulation/transport';

function formatAccount(account: Account | null | undefined): string {
    return account ? `${account.username} on ${account.apiUrl} ${account.databaseId}` : 'nobody';
}

function assertSameAccount(subject: string, owner: Account | undefined, expectedOwner: Account | null | undefined) {
    const [actualName, expectedName] = [formatAccount(owner), formatAccount(expectedOwner)];
    assert(actualName === expectedName, `${subject} belongs to ${actualName}, expected ${expectedName}`);
}

export function assertSessionBelongsToUser({ app, expectedAccount }: Simulation) {
    const { session, settings } = app.getState();
    if (session) {
        assertSameAccount('The session', session, expectedAccount);
        assertSameAccount('The session', session, settings.serverConfig && { ...session, ...settings.serverConfig });
    }
}

export function assertTokensStayWithOwner({ history }: Simulation) {
    for (const exchange of history.exchanges) {
        const { apiUrl, request, tokenOwner, sent } = exchange;
        if (!tokenOwner) {
            continue;
        }
        const subject = `The token in ${request.method} ${apiUrl}${request.path}`;
        assertSameAccount(subject, tokenOwner, { ...tokenOwner, apiUrl });
        // These two leave while nobody is signed in.
        if (request.path !== '/logout' && request.path !== '/login/2fa') {
            assertSameAccount(subject, tokenOwner, getLoginAccount(exchange) ?? sent.session);
        }
    }
}

/** Everything that a screen of `companyId` could display: query results, cached lists and tracked records. */
function getVisibleData({ app }: Simulation, companyId: string) {
    const state = app.getState();
    const queryResults = Object.values(state.serverApi.queries)
        .filter((query) => (query?.originalArgs as unknown as { companyId: string }).companyId === companyId)
        .map((query) => query?.data);
    const snapshots = RECORD_TYPES.flatMap((recordType) =>
        (['list', 'pending'] as const).map((kind) =>
            selectSnapshot(state, getRecordSnapshotName(kind, { recordType, companyId, filters: LIST_FILTERS }))
        )
    );
    const trackedRecords = INITIAL_RECORDS.filter((record) => record.companyId === companyId).map((record) =>
        selectLatestRecord(state, record)
    );
    return [queryResults, snapshots, trackedRecords];
}

export function assertRowsStayWithOwner(simulation: Simulation) {
    for (const companyId of COMPANY_IDS) {
        for (const origin of findRowOrigins(getVisibleData(simulation, companyId))) {
            assertSameAccount(`Row ${origin.globalId}`, origin, simulation.app.getState().session);
            assert(origin.companyId === companyId, `Row ${origin.globalId} is shown for company ${companyId}`);
        }
    }
}

export function assertNoticesStayWithOwner({ app, history }: Simulation) {
    const { session, notices } = app.getState();
    for (const report of [...history.reports, ...notices.map((notice) => ({ notice, session }))]) {
        const { message } = report.notice;
        findRowOrigins(message).forEach((origin) => assertSameAccount(`"${message}"`, origin, report.session));
    }
}
