import type { AppStatus } from '@/services/platformServices';
import { startStore } from '../../../tests/support/startStore';
import { selectIsPrivacyOverlayVisible } from './appSlice';
import { promptBiometrics } from './biometricPrompt';

/** Emits `statuses` during a prompt that resolves before the app is active again, as on iOS. */
async function runPrompt(statuses: AppStatus[]) {
    const { dispatch, getState, services } = await startStore({ hasBiometrics: true });
    const isOverlayVisible = () => selectIsPrivacyOverlayVisible(getState());
    const overlayHistory: boolean[] = [];
    services.biometrics.authenticate = async () => {
        for (const status of statuses) {
            services.lifecycle.setStatus(status);
            overlayHistory.push(isOverlayVisible());
        }
        return 'success';
    };
    await dispatch(promptBiometrics('Title'));
    return { services, isOverlayVisible, overlayHistory: [...overlayHistory, isOverlayVisible()] };
}

test('the overlay stays hidden during a prompt and after its result', async () => {
    const { overlayHistory } = await runPrompt(['inactive']);

    expect(overlayHistory).toEqual([false, false]);
});

test('the overlay appears and stays when the app goes to the background during a prompt', async () => {
    const { overlayHistory } = await runPrompt(['inactive', 'background', 'inactive']);

    expect(overlayHistory).toEqual([false, true, true, true]);
});

test('the overlay appears when the app stays inactive after a prompt', async () => {
    const { isOverlayVisible } = await runPrompt(['inactive']);

    jest.advanceTimersByTime(3_000);

    expect(isOverlayVisible()).toBe(true);
});

test('the overlay appears in an app switcher opened right after a prompt', async () => {
    const { services, isOverlayVisible } = await runPrompt(['inactive']);

    services.lifecycle.setStatus('active');
    services.lifecycle.setStatus('inactive');

    expect(isOverlayVisible()).toBe(true);
});
