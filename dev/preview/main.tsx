import { createRoot } from 'react-dom/client';

import logoUrl from '@/assets/logo.svg';
import { colors } from '@/constants/theme';
import { createPreviewDevice } from './previewDevice';

import './base.css';

for (const [name, value] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, value);
}
document.querySelector('link[rel=icon]')?.setAttribute('href', logoUrl);

// A phone has its fonts before the first layout.
await Promise.all([...document.fonts].map((font) => font.load()));

const root = createRoot(document.getElementById('root') as HTMLElement);
const wideWindowQuery = matchMedia('(min-width: 720px)');
const isFramed = window.frameElement !== null;

if (isFramed) {
    document.body.classList.add('framed');
} else {
    window.previewDevice = await createPreviewDevice();
    wideWindowQuery.addEventListener('change', () => location.reload());
}
const device = (isFramed ? window.parent : window).previewDevice;

if (wideWindowQuery.matches && !isFramed) {
    const { DesktopLayout } = await import('./panel/desktopLayout');
    root.render(<DesktopLayout device={device} />);
} else {
    const { PhoneScreen } = await import('./phone/phoneScreen');
    const { simulateFontScale } = await import('./phone/fontScale');
    simulateFontScale(device.settings.getValue().fontScale);
    root.render(<PhoneScreen services={device.services} />);
}
