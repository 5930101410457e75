import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServer } from '../../dev/fakeServer';
import { COMPANIES, createPixTransfer, createSpbTransfer, getLocalDate } from '../../dev/server/fixtures';
import { TEST_LOGINS } from '../../dev/testLogins';
import {
    hideKeyboard,
    INCLUDE_HIDDEN,
    openRecord,
    pressButton,
    pressDrawerItem,
    showKeyboard,
    waitForRequestsToSettle
} from '../support/interactions';
import { renderSpbList } from '../support/listInteractions';
import { renderApp } from '../support/renderApp';

function createRecords() {
    const companyId = COMPANIES[1].id;
    return {
        spb: [
            createSpbTransfer({ beneficiaryName: 'Moinho Vale Verde' }),
            createSpbTransfer({ companyId, beneficiaryName: 'Transportes Serra Azul' }),
            createSpbTransfer({ companyId, date: getLocalDate(-40) }),
            createSpbTransfer({ companyId, status: 'approved' })
        ],
        pix: [createPixTransfer({ companyId })]
    };
}

async function renderWith200Companies() {
    const branches = Array.from({ length: 197 }, (_, index) => ({
        id: `branch-${index}`,
        name: `Filial ${index}`,
        taxId: `99888777${String(index).padStart(4, '0')}00`
    }));
    const app = await renderApp({
        records: createRecords(),
        prepareServer: (server) => server.updateUser('manager', { companies: [...branches, ...COMPANIES] })
    });
    await waitForSummary(app.server);
    return app;
}

/** Also clears the summary's requests from the server's log. */
async function waitForSummary(server: FakeServer) {
    await screen.findByText(/^Updated/);
    server.requests.length = 0;
}

function getCompanyOptions() {
    return screen.queryAllByRole('radio', INCLUDE_HIDDEN);
}

function waitForCaptions(expectedCaptions: string[]) {
    return waitFor(() =>
        expect(getCompanyOptions().map(({ props }) => props.accessibilityHint)).toEqual(expectedCaptions)
    );
}

function selectCompany(name: string) {
    fireEvent.press(screen.getByLabelText(name, INCLUDE_HIDDEN));
}

function searchCompanies(text: string) {
    fireEvent.changeText(screen.getByLabelText('Search companies', INCLUDE_HIDDEN), text);
}

test('a user with one company sees their name and login, and no company selector', async () => {
    await renderApp({ login: TEST_LOGINS.viewer });

    await pressButton('Open menu');

    expect(screen.getAllByText(/^(Finance Analyst|viewer)$/, INCLUDE_HIDDEN)).toHaveLength(2);
    expect(getCompanyOptions()).toHaveLength(0);
});

test('Settings opens from the drawer', async () => {
    await renderApp();

    await pressDrawerItem('Settings');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

describe('pending counts', () => {
    test('cover every page of both modules, and name their dates', async () => {
        await renderApp({ records: createRecords(), pageSize: 1 });

        await pressButton('Open menu');

        await waitForCaptions(['1 pending', '3 pending', '0 pending']);
        expect(screen.getByText('Counts cover 12 Nov – 10 Feb', INCLUDE_HIDDEN)).toBeOnTheScreen();
    });

    test('a failed count is unavailable, and is read again at the next opening', async () => {
        const { server } = await renderApp({ records: createRecords() });
        server.addFault({ type: 'serverError', path: '/pix' });

        await pressButton('Open menu');
        await waitForCaptions(Array(3).fill('Count unavailable'));
        server.clearFaults();
        selectCompany(COMPANIES[0].name);
        await pressButton('Open menu');

        await waitForCaptions(['1 pending', '3 pending', '0 pending']);
    });

    test('are unavailable offline, and return with the connection', async () => {
        const { services } = await renderApp({ records: createRecords() });
        await pressButton('Open menu');
        await waitForCaptions(['1 pending', '3 pending', '0 pending']);

        act(() => services.network.setConnected(false));
        await waitForCaptions(Array(3).fill('Count unavailable'));
        act(() => services.network.setConnected(true));

        await waitForCaptions(['1 pending', '3 pending', '0 pending']);
    });

    test('cover only permitted modules, beside the CNPJ of companies that share a name', async () => {
        const companies = [COMPANIES[0], { ...COMPANIES[1], name: COMPANIES[0].name }];
        await renderApp({
            records: createRecords(),
            prepareServer: (server) => server.updateUser('manager', { companies, permissions: ['pix.view'] })
        });

        await pressButton('Open menu');

        await waitForCaptions(['12.ABC.345/01DE-35\n0 pending', '11.222.333/0001-81\n1 pending']);
    });

    test('closing the drawer stops a count between its pages', async () => {
        const { server } = await renderApp({ records: createRecords(), pageSize: 1 });
        await waitForSummary(server);
        const hold = server.holdRequests({ stage: 'response' });
        await pressButton('Open menu');
        await waitFor(() => expect(server.requests).toHaveLength(3));

        selectCompany(COMPANIES[0].name);
        hold.release();
        await waitForRequestsToSettle(server);

        expect(server.requests).toHaveLength(3);
    });
});

describe('200 companies', () => {
    async function openWithHeldCounts() {
        const { server } = await renderWith200Companies();
        const hold = server.holdRequests({ stage: 'response' });
        await pressButton('Open menu');
        await waitFor(() => expect(server.requests).toHaveLength(3));
        return { server, hold };
    }

    test('mount few rows', async () => {
        await openWithHeldCounts();

        expect(getCompanyOptions().length).toBeLessThan(30);
    });

    test('send three requests at a time', async () => {
        const { server } = await openWithHeldCounts();

        await waitForRequestsToSettle(server);

        expect(server.requests).toHaveLength(3);
    });

    test('send no request after the drawer closes', async () => {
        const { server, hold } = await openWithHeldCounts();

        selectCompany('Filial 0');
        hold.release();
        await waitForRequestsToSettle(server);

        expect(server.requests).toHaveLength(3);
    });

    test('search finds a company by name without accents or by CNPJ, and counts it', async () => {
        await renderWith200Companies();
        await pressButton('Open menu');

        searchCompanies(' LOGISTICA ');
        await waitForCaptions(['11.222.333/0001-81\n3 pending']);
        searchCompanies('12.abc.345/01');
        await waitForCaptions(['12.ABC.345/01DE-35\n1 pending']);
    });

    test('search says when no company matches', async () => {
        await renderWith200Companies();
        await pressButton('Open menu');

        searchCompanies('filial 888');

        expect(screen.getByText('No company has this name or CNPJ.', INCLUDE_HIDDEN)).toBeOnTheScreen();
    });

    test('the keyboard leaves the whole drawer to the search', async () => {
        await renderWith200Companies();
        await pressButton('Open menu');

        showKeyboard();

        expect(screen.queryByText(/^(Logout|Finance Manager)$/, INCLUDE_HIDDEN)).not.toBeOnTheScreen();
        expect(screen.getByLabelText('Search companies', INCLUDE_HIDDEN)).toBeOnTheScreen();
        hideKeyboard();
        expect(screen.getByText('Logout', INCLUDE_HIDDEN)).toBeOnTheScreen();
    });
});

describe('switching company', () => {
    test('stays on the list, and ignores a slow response for the previous company', async () => {
        const { server } = await renderApp({ records: createRecords() });
        await waitForSummary(server);
        const hold = server.holdRequests({ path: '/spb', stage: 'response', count: 1 });
        await pressButton('SPB to Send');
        await hold.waitForRequest();

        await pressButton(COMPANIES[0].name);
        selectCompany(COMPANIES[1].name);
        await screen.findByText('Transportes Serra Azul');
        hold.release();
        await waitForRequestsToSettle(server);

        expect(screen.getByRole('heading', { name: 'SPB to Send' })).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: COMPANIES[1].name })).toBeOnTheScreen();
        expect(screen.queryByText('Moinho Vale Verde')).not.toBeOnTheScreen();
    });

    test('closes the detail and its sheet', async () => {
        const { server } = await renderApp({ records: createRecords() });
        await openRecord('SPB to Send', 'Moinho Vale Verde');
        await pressButton('Approve');
        await screen.findByRole('button', { name: 'Confirm approval' });
        server.holdRequests({ path: '/spb', stage: 'response' });

        selectCompany(COMPANIES[1].name);

        await screen.findByRole('button', { name: COMPANIES[1].name });
        expect(screen.queryAllByText(/Moinho Vale Verde|Confirm approval/).length).toBe(0);
    });

    test('removes the previous rows before the new ones arrive', async () => {
        const { server } = await renderSpbList(createRecords().spb);
        const hold = server.holdRequests({ path: '/spb', stage: 'response' });

        selectCompany(COMPANIES[1].name);

        await screen.findByRole('button', { name: COMPANIES[1].name });
        expect(screen.queryByText('Moinho Vale Verde')).not.toBeOnTheScreen();
        hold.release();
        await screen.findByText('Transportes Serra Azul');
    });
});
