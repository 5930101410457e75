import { DeviceEventEmitter, Platform } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import ActionSheet from 'react-native-actions-sheet';

import { advanceTimers, INCLUDE_HIDDEN, pressButton } from '../support/interactions';
import { createNumberedTransfers, renderSpbList } from '../support/listInteractions';

const CLOSE_ANIMATION_TIMEOUT_MS = 1_000;

/** Android's back button, or VoiceOver's escape gesture. */
async function performSystemBack() {
    if (Platform.OS === 'android') {
        act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    } else {
        fireEvent(screen.getByLabelText('Approve this transfer?'), 'accessibilityEscape');
    }
    await advanceTimers(CLOSE_ANIMATION_TIMEOUT_MS);
}

async function pressBackdrop() {
    screen.getAllByLabelText('Dismiss', INCLUDE_HIDDEN).forEach((backdrop) => fireEvent.press(backdrop));
    await advanceTimers(CLOSE_ANIMATION_TIMEOUT_MS);
}

async function renderOpenSheet() {
    const app = await renderSpbList(createNumberedTransfers(1));
    await pressButton(/^Supplier 1,/);
    await pressButton('Approve');
    await screen.findByText('Approve this transfer?');
    return app;
}

async function renderSendingSheet() {
    const hold = (await renderOpenSheet()).server.holdRequests({ path: '/approve', stage: 'request' });
    await pressButton('Confirm approval');
    await hold.waitForRequest();
}

test('an open sheet hides the screen from screen readers', async () => {
    await renderOpenSheet();
    expect(screen.getByText('SPB transfer', INCLUDE_HIDDEN)).not.toBeVisible();
});

test('system back closes the sheet and stays on the detail', async () => {
    await renderOpenSheet();
    await performSystemBack();
    expect(screen.queryByText('Approve this transfer?')).not.toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'SPB transfer' })).toBeOnTheScreen();
});

test('the backdrop closes an idle sheet', async () => {
    await renderOpenSheet();
    await pressBackdrop();
    expect(screen.queryByText('Approve this transfer?')).not.toBeOnTheScreen();
});

describe('while its request is in flight', () => {
    test('system back does not close the sheet', async () => {
        await renderSendingSheet();
        await performSystemBack();
        expect(screen.getByText('Approve this transfer?')).toBeOnTheScreen();
    });

    test('the backdrop does not close the sheet', async () => {
        await renderSendingSheet();
        await pressBackdrop();
        expect(screen.getByText('Approve this transfer?')).toBeOnTheScreen();
    });

    test('the swipe gesture is off', async () => {
        await renderSendingSheet();
        expect(screen.UNSAFE_getByType(ActionSheet).props).toMatchObject({ gestureEnabled: false, closable: false });
    });
});
