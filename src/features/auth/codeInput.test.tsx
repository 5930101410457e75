import { Platform } from 'react-native';
import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/i18n';
import { CodeInput } from './codeInput';

afterEach(() => jest.restoreAllMocks());

test.each([
    ['ios', { textContentType: 'oneTimeCode' }],
    ['android', { autoComplete: '2fa-app-otp' }]
] as const)('has the number pad, authenticator autofill and no maxLength on %s', (platform, expectedProps) => {
    jest.replaceProperty(Platform, 'OS', platform);
    render(
        <I18nextProvider i18n={createI18n('en')}>
            <CodeInput ref={null} code="" onChangeText={jest.fn()} />
        </I18nextProvider>
    );

    const input = screen.getByLabelText('Verification code');

    expect(input.props).toMatchObject({ keyboardType: 'number-pad', ...expectedProps });
    expect(input).not.toHaveProp('maxLength');
});
