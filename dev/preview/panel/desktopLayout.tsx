import logoUrl from '@/assets/logo.svg';
import type { PreviewDevice } from '../previewDevice';
import { ActionButton } from './controls';
import { CredentialSections } from './credentialSections';
import { PhoneFrame } from './phoneFrame';
import { PhoneSection } from './phoneSection';
import { ServerSection } from './serverSection';

import './layout.css';
import './controls.css';

export function DesktopLayout({ device }: { device: PreviewDevice }) {
    return (
        <div className="desktop">
            <PhoneFrame device={device} />
            <aside aria-label="Preview controls">
                <header>
                    <img src={logoUrl} alt="" width={36} height={36} />
                    <h1>
                        RUBRICA <small>Development preview</small>
                    </h1>
                    <div className="row-controls">
                        <ActionButton label="Restart app" onPress={() => location.reload()} />
                        <ActionButton label="Reset everything" onPress={device.resetAll} />
                    </div>
                </header>
                <div>
                    <CredentialSections device={device} />
                </div>
                <div>
                    <PhoneSection device={device} />
                    <ServerSection device={device} />
                </div>
            </aside>
        </div>
    );
}
