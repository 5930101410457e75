import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { getRequests } from '../support/testEnvironment';

test('check 11: a token remains after a failed biometric prompt', async () => {
    const { server, services } = await renderApp({ hasBiometrics: true });
    const token = server.addToken('manager', { label: 'Galaxy S26' });
    await pressButton('Tokens');
    services.biometrics.setPromptHandler(async () => false);

    await pressButton('Delete Galaxy S26');
    await pressButton('Delete');

    await screen.findByRole('button', { name: 'Use password instead' });
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Delete Galaxy S26' });
    expect(services.biometrics.prompts.at(-1)?.title).toBe('Delete Galaxy S26');
    expect(getRequests(server, token.id)).toEqual([]);
    expect(server.getTokens('manager')).toContain(token);
});
