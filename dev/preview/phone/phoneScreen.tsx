import { App } from '@/App';
import type { FakeServices } from '../../standIns/fakeServices';
import { BiometricDialog } from './biometricDialog';

import './phone.css';

export function PhoneScreen({ services }: { services: FakeServices }) {
    return (
        <>
            <BiometricDialog biometrics={services.biometrics} />
            <App services={services} />
        </>
    );
}
