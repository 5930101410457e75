import { useEffect } from 'react';

import { OpenSheetsProvider } from '@/components/sheet/openSheets';
import { ErrorBoundary } from '@/features/shell/errorBoundary';
import { NoticeHost } from '@/features/shell/noticeHost';
import { PrivacyLayers } from '@/features/shell/privacyLayers';
import { RecoveryScreen } from '@/features/shell/recoveryScreen';
import { launchApp } from '@/redux/app/launch';
import { startPlatformListeners } from '@/redux/app/platformListeners';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { RootNavigator } from './rootNavigator';

/** Launches the app and stacks its layers. The native launch screen stays up until there is a screen to show. */
export function AppShell() {
    const dispatch = useAppDispatch();
    const launchStatus = useAppSelector((state) => state.app.launchStatus);

    useEffect(() => {
        void dispatch(launchApp());
        return dispatch(startPlatformListeners());
    }, [dispatch]);

    return (
        <PrivacyLayers>
            <OpenSheetsProvider>
                <ErrorBoundary>
                    {launchStatus === 'ready' && <RootNavigator />}
                    {launchStatus === 'storageFailure' && (
                        <RecoveryScreen cause="storage" onRetry={() => void dispatch(launchApp())} />
                    )}
                </ErrorBoundary>
                <NoticeHost />
            </OpenSheetsProvider>
        </PrivacyLayers>
    );
}
