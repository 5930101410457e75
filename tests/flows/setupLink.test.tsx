import { act, screen } from '@testing-library/react-native';

import { buildSetupLink } from '@/features/settings/setupLink';
import { TEST_LOGINS } from '../../dev/testLogins';
import { enterText, pressButton, submitCredentials, waitForNotice } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { startTestServer } from '../support/testEnvironment';

async function startLinkedServer(databaseId = 'aurora_hml') {
    const linkedServer = await startTestServer({ basePath: '/finance' });
    return {
        link: buildSetupLink({ apiUrl: linkedServer.url, databaseId }),
        /** The form has the link's address and names its host, which has received no request. */
        async expectFilledForm() {
            await screen.findByText(`Setup link for ${new URL(linkedServer.url).host}`);
            expect(screen.getByLabelText('Server address')).toHaveDisplayValue(linkedServer.url);
            expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
            expect(linkedServer.requests).toEqual([]);
        }
    };
}

describe.each(['freshInstall', 'signedOut', 'signedIn'] as const)('at the stage %s', (stage) => {
    test('a link that launches the app fills in the form', async () => {
        const { link, expectFilledForm } = await startLinkedServer();

        await renderApp({ stage, prepareServices: ({ deepLinks }) => deepLinks.setInitialUrl(link) });

        await expectFilledForm();
    });

    test('a link opened in the running app fills in the form, and neither saves nor signs out', async () => {
        const { link, expectFilledForm } = await startLinkedServer();
        const { services } = await renderApp({ stage });
        const { serverConfig, session } = services.storage.getEntries();

        act(() => services.deepLinks.open(link));

        await expectFilledForm();
        expect(services.storage.getEntries().serverConfig).toBe(serverConfig);
        expect(services.storage.getEntries().session).toBe(session);
    });
});

test('a link opened on the code screen keeps the typed digits for the way back', async () => {
    const { link, expectFilledForm } = await startLinkedServer();
    const { services } = await renderApp({ stage: 'signedOut' });
    await submitCredentials(TEST_LOGINS.approver);
    await enterText('Verification code', '4');

    act(() => services.deepLinks.open(link));
    await expectFilledForm();
    await pressButton('Back');

    expect(await screen.findByLabelText('Verification code')).toHaveDisplayValue('4');
});

test('a link waits until the open sheet closes', async () => {
    const { link, expectFilledForm } = await startLinkedServer();
    const { services } = await renderApp({ stage: 'freshInstall' });
    await pressButton('Language');
    await screen.findByRole('heading', { name: 'Language' });

    act(() => services.deepLinks.open(link));
    await pressButton('Done');

    await expectFilledForm();
});

test('the same link fills in the form again after an edit', async () => {
    const { link, expectFilledForm } = await startLinkedServer();
    const { services } = await renderApp({ stage: 'freshInstall' });
    act(() => services.deepLinks.open(link));
    await pressButton('Clear address');

    act(() => services.deepLinks.open(link));

    await expectFilledForm();
});

test('a pasted link selects its database after the user starts the lookup', async () => {
    const { link, expectFilledForm } = await startLinkedServer();
    await renderApp({ stage: 'freshInstall' });
    await enterText('Server address', `Segue o link: ${link}.`);
    await expectFilledForm();

    await pressButton('Find databases');

    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName('Aurora Homologação');
});

test('a link to a database that the server lacks selects nothing and names the ID', async () => {
    const { link } = await startLinkedServer('aurora_2019');
    await renderApp({ stage: 'freshInstall' });
    await enterText('Server address', link);

    await pressButton('Find databases');

    await screen.findByText(/aurora_2019, is not on this server/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('a link that is not a setup link is ignored', async () => {
    const { services } = await renderApp({ stage: 'signedOut' });

    await act(async () => services.deepLinks.open('rubrica://tokens'));

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an invalid setup link shows the cause', async () => {
    const { services } = await renderApp({ stage: 'signedOut' });

    act(() => services.deepLinks.open('rubrica://setup?url=http%3A%2F%2Ferp.example&database=aurora_prod'));

    expect(await screen.findByText(/setup link is incomplete or has no secure address/)).toBeOnTheScreen();
});

test('the current config is shown as a QR code and copied as a link', async () => {
    const { server, services } = await renderApp({ stage: 'signedOut' });
    await pressButton('Settings');
    await pressButton('Set up a colleague');
    await screen.findByRole('img', { name: 'QR code of the setup link' });

    await pressButton('Copy link');

    await waitForNotice('success', 'Link copied');
    expect(await services.clipboard.getText()).toBe(
        `rubrica://setup?url=${encodeURIComponent(server.url)}&database=aurora_prod`
    );
});
