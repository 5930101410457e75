import type { AppLifecycle, AppStatus } from '@/services/platformServices';
import { createObservable } from './emitter';

export interface FakeLifecycle extends AppLifecycle {
    setStatus: (status: AppStatus) => void;
}

export function createFakeLifecycle(): FakeLifecycle {
    const status = createObservable<AppStatus>('active');
    return { getStatus: status.getValue, setStatus: status.setValue, subscribe: status.subscribe };
}
