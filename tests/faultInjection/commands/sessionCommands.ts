import { signOut, switchCompany } from '@/redux/session/sessionLifecycle';
import { signIn, verifySecondFactor } from '@/redux/session/signIn';
import { saveServerConfig } from '@/redux/settings/settingsThunks';
import { generateTotpCode, TEST_LOGINS } from '../../../dev/testLogins';
import { COMPANY_IDS, SCOPES } from '../simulation/servers';
import type { Simulation } from '../simulation/simulation';
import { waitUntilIdle } from '../simulation/waitUntilIdle';

/** `approver` has a second factor and remembers the device. */
type Username = 'manager' | 'approver';

/** A running batch may finish the transfer in progress, and no later one. */
export function revokeBatchRemainder({ app }: Simulation) {
    if (app.screen.submission && !app.screen.submission.confirmation.finished) {
        const { confirmation, finishedCount } = app.screen.submission;
        confirmation.authorizedCount = Math.min(confirmation.authorizedCount, finishedCount + 1);
    }
}

async function submitLoginForm({ app: { dispatch, screen } }: Simulation, username: Username) {
    screen.isSigningIn = true;
    const { data } = await dispatch(signIn(username, TEST_LOGINS[username].password));
    if (data?.step === 'secondFactor') {
        await dispatch(verifySecondFactor(generateTotpCode(), true));
    }
    screen.isSigningIn = false;
}

/** Signs in if Login is showing. Resolves to null when a fault keeps the sign-in from finishing. */
export async function ensureSession(simulation: Simulation, username: Username = 'manager') {
    const { getState, screen } = simulation.app;
    const { session, settings } = getState();
    if (!session && !screen.isSigningIn && settings.serverConfig) {
        simulation.expectedAccount = { ...settings.serverConfig, username };
        void submitLoginForm(simulation, username);
        await waitUntilIdle();
    }
    return getState().session;
}

export const sessionCommands = {
    logOut(simulation: Simulation) {
        if (simulation.app.getState().session) {
            simulation.expectedAccount = null;
            void simulation.app.dispatch(signOut());
        }
    },

    async switchUser(simulation: Simulation, { username }: { username: Username }) {
        sessionCommands.logOut(simulation);
        await ensureSession(simulation, username);
    },

    switchCompany(simulation: Simulation) {
        const { dispatch, getState } = simulation.app;
        revokeBatchRemainder(simulation);
        dispatch(switchCompany(COMPANY_IDS[getState().session?.selectedCompanyId === COMPANY_IDS[0] ? 1 : 0]));
    },

    switchDatabase({ app: { dispatch, screen } }: Simulation, { scopeIndex }: { scopeIndex: number }) {
        if (!screen.isSavingConfig) {
            const { apiUrl, databaseId } = SCOPES[scopeIndex];
            screen.isSavingConfig = true;
            void dispatch(saveServerConfig(apiUrl, { id: databaseId, name: databaseId })).then(
                () => (screen.isSavingConfig = false)
            );
        }
    }
};
