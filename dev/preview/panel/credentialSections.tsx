import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';

import { colors } from '@/constants/theme';
import { generateTotpCode, TEST_LOGINS } from '../../testLogins';
import type { PreviewDevice } from '../previewDevice';
import { CopyButton, Row, Section } from './controls';
import { useClockTime, useObservable } from './hooks';

const TOTP_PERIOD_SECONDS = 30;
const ICON_PROPS = { size: 14, color: colors.link };

export function CredentialSections({ device }: { device: PreviewDevice }) {
    const { clipboard, clock } = device.services;
    const { url } = useObservable(device.serverStatus);
    const time = useClockTime(clock);
    const remainingSeconds = TOTP_PERIOD_SECONDS - ((time / 1000) % TOTP_PERIOD_SECONDS);

    return (
        <>
            <Section title="Start here">
                <Row label="API URL" caption="Paste it into the app’s first screen" isStacked>
                    <CopyButton value={url} onCopy={clipboard.setText} className="primary" />
                </Row>
            </Section>
            <Section title="Test logins">
                {Object.values(TEST_LOGINS).map(({ username, password, description }) => (
                    <Row key={username} label={description} isStacked>
                        <CopyButton value={username} icon={<User {...ICON_PROPS} />} onCopy={clipboard.setText} />
                        <CopyButton
                            value={password}
                            icon={<KeyRound {...ICON_PROPS} />}
                            className="wide"
                            onCopy={clipboard.setText}
                        />
                    </Row>
                ))}
            </Section>
            <Section title="Codes">
                <Row label="Authenticator" caption={`Changes in ${remainingSeconds} s`}>
                    <svg className="countdown" viewBox="0 0 24 24" aria-hidden>
                        <circle cx="12" cy="12" r="10" />
                        <circle
                            cx="12"
                            cy="12"
                            r="10"
                            pathLength={TOTP_PERIOD_SECONDS}
                            strokeDasharray={`${remainingSeconds} ${TOTP_PERIOD_SECONDS}`}
                        />
                    </svg>
                    <CopyButton value={generateTotpCode(time)} onCopy={clipboard.setText} className="digits" />
                </Row>
                <Row label="Payment PIN">
                    <CopyButton value={TEST_LOGINS.approver.pin} onCopy={clipboard.setText} className="digits" />
                </Row>
            </Section>
        </>
    );
}
