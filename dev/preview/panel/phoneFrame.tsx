import type { CSSProperties } from 'react';
import { useWindowDimensions } from 'react-native';
import dayjs from 'dayjs';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';

import type { PreviewDevice } from '../previewDevice';
import { useClockTime, useObservable } from './hooks';

/** The 844-pixel screen with its bezel and margins. */
const FULL_SCALE_WINDOW_HEIGHT = 892;

function StatusBar({ device }: { device: PreviewDevice }) {
    const { isAirplaneMode } = useObservable(device.settings);
    const time = useClockTime(device.services.clock);
    const icons = isAirplaneMode ? [Plane, BatteryFull] : [Signal, Wifi, BatteryFull];

    return (
        <div className="status-bar" aria-hidden>
            <time>{dayjs(time).format('H:mm')}</time>
            {icons.map((Icon, index) => (
                <Icon key={index} size={18} />
            ))}
        </div>
    );
}

/** The iframe gives the app a 390 × 844 window at any scale. */
export function PhoneFrame({ device }: { device: PreviewDevice }) {
    const scale = Math.min(1, useWindowDimensions().height / FULL_SCALE_WINDOW_HEIGHT);

    return (
        <main className="phone-frame" style={{ '--scale': scale } as CSSProperties}>
            <div className="phone-screen">
                <iframe title="Rubrica" src="/" />
                <StatusBar device={device} />
                <div className="home-indicator" />
            </div>
        </main>
    );
}
