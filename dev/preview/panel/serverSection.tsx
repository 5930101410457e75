import type { PixResult } from '../../server/wireTypes';
import { FAULT_PRESETS, type FaultName } from '../faultPresets';
import type { PreviewDevice } from '../previewDevice';
import { ActionButton, Row, Section, SelectRow } from './controls';
import { useObservable } from './hooks';

const FAULT_NAMES = Object.keys(FAULT_PRESETS) as FaultName[];
const PIX_RESULTS: PixResult[] = ['paid', 'processing', 'failed'];

export function ServerSection({ device }: { device: PreviewDevice }) {
    const { sendCommand } = device;
    const status = useObservable(device.serverStatus);

    return (
        <Section title="Fake server">
            <SelectRow
                label="Fault"
                options={FAULT_NAMES}
                value={status.faultName}
                onChange={(faultName) => sendCommand({ type: 'setFault', faultName })}
            />
            <Row label="Next PIX result" caption="Applies once" isStacked>
                {PIX_RESULTS.map((result) => (
                    <ActionButton
                        key={result}
                        label={result}
                        onPress={() => sendCommand({ type: 'setNextPixResult', result })}
                    />
                ))}
            </Row>
            <Row label="All users" isStacked>
                <ActionButton label="Expire sessions" onPress={() => sendCommand({ type: 'expireSessions' })} />
                <ActionButton label="Lift PIN lockout" onPress={() => sendCommand({ type: 'unlockPin' })} />
            </Row>
        </Section>
    );
}
