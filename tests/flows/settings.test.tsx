import { act, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Fault } from '../../dev/fakeServer';
import {
    advanceTimers,
    enterText,
    hideKeyboard,
    pressButton,
    pressControl,
    pressDrawerItem,
    showKeyboard,
    waitForMenu
} from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests, startTestServer, waitForTimers } from '../support/testEnvironment';

const getAddressInput = () => screen.getByLabelText('Server address');

async function submitAddress(address: string) {
    await enterText('Server address', address);
    await pressButton('Find databases');
}

function createDatabases(count: number) {
    return Array.from({ length: count }, (_, index) => ({
        id: `db_${count - index}`,
        name: `São João ${count - index}`
    }));
}

test('normalizes the address on submit, never while typing', async () => {
    const { server } = await renderApp({ stage: 'freshInstall', basePath: '/finance' });
    const message = `Segue o endereço: ${server.url}/.`;
    await enterText('Server address', message);
    expect(getAddressInput()).toHaveDisplayValue(message);

    await pressButton('Find databases');

    await screen.findByText('3 databases on this server');
    expect(getAddressInput()).toHaveDisplayValue(server.url);
});

test('a rejected address shows the cause, keeps the text and sends nothing', async () => {
    const { server, services } = await renderApp({ stage: 'freshInstall' });
    const fetchSpy = jest.spyOn(services, 'fetch');
    const address = server.url.replace('https', 'http');

    await submitAddress(address);

    expect(await screen.findByText(/http address is not secure/)).toBeOnTheScreen();
    expect(getAddressInput()).toHaveDisplayValue(address);
    expect(fetchSpy).not.toHaveBeenCalled();
});

test('each server failure has its own message and next step', async () => {
    const { server } = await renderApp({ stage: 'freshInstall' });
    const cases: [fault: Fault, expectedTitle: string, expectedNextStep: RegExp][] = [
        [{ type: 'dropRequest' }, 'Server unreachable', /address and your VPN.*certificate/],
        [{ type: 'htmlPage' }, 'No finance server at this address', /end of the address/],
        [
            { type: 'customResponse', status: 403, body: { code: 'FORBIDDEN', message: 'Intranet only.' } },
            'The server refused to list its databases',
            /^Intranet only.*ask IT/
        ],
        [{ type: 'customResponse', status: 404 }, 'No finance server at this address', /end of the address/],
        [{ type: 'serverError' }, 'Server error', /error 500. Try again/],
        [{ type: 'noDatabases' }, 'No databases on this server', /system administrator/]
    ];
    for (const [fault, expectedTitle, expectedNextStep] of cases) {
        server.addFault({ ...fault, count: 1 });
        await submitAddress(server.url);
        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
        expect(screen.getByText(expectedNextStep)).toBeOnTheScreen();
    }
});

describe('during a lookup', () => {
    async function startHeldLookup() {
        const app = await renderApp({ stage: 'freshInstall' });
        const fetchSpy = jest.spyOn(app.services, 'fetch');
        const hold = app.server.holdRequests({ stage: 'response' });
        await submitAddress(app.server.url);
        await hold.waitForRequest();
        return { ...app, hold, response: fetchSpy.mock.results[0]?.value };
    }

    test('a skeleton shows until the timeout', async () => {
        await startHeldLookup();
        expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();

        await advanceTimers(REQUEST_TIMEOUT_MS);

        expect(await screen.findByText('The server took too long')).toBeOnTheScreen();
    });

    test('a lost connection is reported as offline', async () => {
        const { services } = await startHeldLookup();

        act(() => services.network.setConnected(false));

        expect(await screen.findByText(/Turn on Wi-Fi or mobile data/)).toBeOnTheScreen();
    });

    test('the response for an earlier address is dropped', async () => {
        const { hold, response } = await startHeldLookup();
        const otherServer = await startTestServer();
        otherServer.setDatabases(createDatabases(1));
        await submitAddress(otherServer.url);
        await screen.findByText('1 database on this server');

        hold.release();
        await response;
        await act(() => waitForTimers(50));

        expect(getAddressInput()).toHaveDisplayValue(otherServer.url);
        expect(screen.getByRole('radio')).toHaveAccessibleName('São João 1');
    });
});

test('a redirect is offered, and adopted only on request', async () => {
    const { server } = await renderApp({ stage: 'freshInstall' });
    const otherServer = await startTestServer({ basePath: '/finance' });
    server.addFault({ type: 'redirect', location: `${otherServer.url}/databases` });
    await submitAddress(server.url);
    await screen.findByText(`It leads to ${otherServer.url}.`, { exact: false });
    expect(getAddressInput()).toHaveDisplayValue(server.url);
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();

    await pressButton('Use that address');

    await screen.findByText('3 databases on this server');
    expect(getAddressInput()).toHaveDisplayValue(otherServer.url);
});

test('8 databases are sorted and show their IDs, without a search', async () => {
    const { server } = await renderApp({ stage: 'freshInstall' });
    server.setDatabases(createDatabases(8));

    await submitAddress(server.url);

    expect((await screen.findAllByRole('radio'))[0]).toHaveTextContent('São João 1db_1');
    expect(screen.queryByLabelText('Search databases')).not.toBeOnTheScreen();
});

test('500 databases are searched by name without accents, or by ID', async () => {
    const { server } = await renderApp({ stage: 'freshInstall' });
    server.setDatabases(createDatabases(500));
    await submitAddress(server.url);

    await enterText('Search databases', 'SAO joao 499');
    expect(screen.getByRole('radio')).toHaveAccessibleName('São João 499');
    await enterText('Search databases', 'db_317');
    expect(screen.getByRole('radio')).toHaveAccessibleName('São João 317');
    await enterText('Search databases', 'matriz');
    expect(screen.getByText('No database matches your search.')).toBeOnTheScreen();
});

test('editing the address clears the list and the choice', async () => {
    const { server } = await renderApp({ stage: 'freshInstall' });
    await submitAddress(server.url);
    await pressControl('radio', 'Aurora Produção');

    await enterText('Server address', `${server.url}/`);

    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('Save is hidden while the keyboard is open', async () => {
    await renderApp({ stage: 'freshInstall' });

    showKeyboard();
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();

    hideKeyboard();
    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('shows the current config, the date it was saved and the version', async () => {
    const { server } = await renderApp({ stage: 'signedOut' });

    await pressButton('Settings');

    for (const expectedText of ['Aurora Produção', server.url, 'Saved on 11 Jan 2027', '1.0.0']) {
        expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
});

describe('while signed in', () => {
    async function saveDatabase(name: string) {
        await pressDrawerItem('Settings');
        await pressButton('Find databases');
        await pressControl('radio', name);
        await pressButton('Save');
    }

    test('changing the database asks first, then signs out', async () => {
        const { server } = await renderApp();
        await saveDatabase('Aurora Homologação');
        await screen.findByText(/This signs you out/);
        expect(getRequests(server, '/logout')).toEqual([]);

        await pressButton('Change database');

        expect(await screen.findByText(/ · Aurora Homologação$/)).toBeOnTheScreen();
        expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    });

    test('saving the same database returns to the Menu without a question', async () => {
        await renderApp();
        await saveDatabase('Aurora Produção');
        expect(await waitForMenu()).toBeOnTheScreen();
    });
});

test('the language applies at once and is kept after a restart', async () => {
    const { restart } = await renderApp({ stage: 'freshInstall' });
    await pressButton('Language');
    await pressControl('radio', 'Português');
    await screen.findByRole('heading', { name: 'Idioma' });

    await restart();

    expect(screen.getByRole('heading', { name: 'Configurações' })).toBeOnTheScreen();
});
