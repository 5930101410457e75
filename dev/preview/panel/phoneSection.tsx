import { useState, useSyncExternalStore } from 'react';

import type { AppStatus } from '@/services/platformServices';
import { DATABASES } from '../../server/fixtures';
import type { PreviewDevice } from '../previewDevice';
import { ActionButton, Row, Section, SelectRow, SwitchRow } from './controls';
import { useObservable } from './hooks';

const APP_STATUSES: AppStatus[] = ['active', 'inactive', 'background'];
const MINUTE_MS = 60_000;

export function PhoneSection({ device }: { device: PreviewDevice }) {
    const { biometrics, deepLinks, lifecycle } = device.services;
    const settings = useObservable(device.settings);
    const { url, clockOffsetMs } = useObservable(device.serverStatus);
    const appStatus = useSyncExternalStore(lifecycle.subscribe, lifecycle.getStatus);
    const [link, setLink] = useState(`rubrica://setup?${new URLSearchParams({ url, database: DATABASES[0].id })}`);

    return (
        <Section title="Phone">
            <SwitchRow
                label="Airplane mode"
                isOn={settings.isAirplaneMode}
                onChange={(isAirplaneMode) => device.updateSettings({ isAirplaneMode })}
            />
            <SwitchRow
                label="Biometrics available"
                isOn={settings.hasBiometrics}
                onChange={(hasBiometrics) => device.updateSettings({ hasBiometrics })}
            />
            <SwitchRow
                label="200% text"
                isOn={settings.fontScale > 1}
                onChange={(isLarge) => {
                    device.updateSettings({ fontScale: isLarge ? 2 : 1 });
                    location.reload();
                }}
            />
            <Row label="Biometric enrollment">
                <ActionButton label="Add a face" onPress={biometrics.invalidateEnrollment} />
            </Row>
            <SelectRow label="App state" options={APP_STATUSES} value={appStatus} onChange={lifecycle.setStatus} />
            <Row
                label="Clock"
                caption={
                    clockOffsetMs > 0 ? `Both ${Math.round(clockOffsetMs / MINUTE_MS)} min ahead` : 'Phone and server'
                }
            >
                <ActionButton
                    label="Advance 5 min"
                    onPress={() => device.sendCommand({ type: 'advanceClock', durationMs: 5 * MINUTE_MS })}
                />
            </Row>
            <Row label="Deep link" isStacked>
                <input
                    type="text"
                    aria-label="Deep link URL"
                    spellCheck={false}
                    value={link}
                    onChange={(event) => setLink(event.target.value)}
                />
                <ActionButton label="Launch" onPress={() => deepLinks.open(link)} />
            </Row>
        </Section>
    );
}
