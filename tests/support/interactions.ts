import { DeviceEventEmitter } from 'react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NoticeType } from '@/constants/notices';
import { colors } from '@/constants/theme';
import type { AppStatus } from '@/services/platformServices';
import type { FakeServer } from '../../dev/fakeServer';
import type { FakeServices } from '../../dev/standIns/fakeServices';
import type { TestLogin } from '../../dev/testLogins';
import { waitForTimers } from './testEnvironment';

type Name = string | RegExp;

const NOTICE_COLORS = { success: colors.success, warning: colors.warning, error: colors.errorFill };
/** Long enough for a response to arrive and for any request that it triggers to reach the server. */
const ROUND_TRIP_MS = 200;

/** Reaches behind a sheet or the lock, and into the drawer, whose animated `aria-hidden` never updates under Jest. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: 'button' | 'radio' | 'switch' | 'checkbox', name: Name) {
    fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name) {
    return pressControl('button', name);
}

export async function enterText(label: Name, text: string) {
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Waits for the green, yellow or red notice with this text. */
export function waitForNotice(type: NoticeType, message: Name) {
    // A failing `getBy` query would format the whole element tree on each poll.
    return waitFor(() => {
        const notice = screen.queryByRole('alert', { name: message });
        if (!notice) {
            throw new Error(`No notice matches ${message}`);
        }
        expect(notice).toHaveStyle({ backgroundColor: NOTICE_COLORS[type] });
    });
}

/** Waits until a whole round trip passes without a new request, so that a test can assert that none follows. */
export async function waitForRequestsToSettle(server: FakeServer) {
    let requestCount;
    do {
        requestCount = server.requests.length;
        await act(() => waitForTimers(ROUND_TRIP_MS));
    } while (server.requests.length > requestCount);
}

export function setAppStatus({ lifecycle }: FakeServices, status: AppStatus) {
    return act(async () => lifecycle.setStatus(status));
}

export function showKeyboard() {
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300, height: 268 } }));
}

export function hideKeyboard() {
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
}

/** Fires the timers that are due in the next `durationMs`. */
export function advanceTimers(durationMs: number) {
    return act(async () => jest.advanceTimersByTime(durationMs));
}

export async function submitCredentials({ username, password }: Pick<TestLogin, 'username' | 'password'>) {
    await enterText('Username', username);
    await enterText('Password', password);
    await pressButton('Sign in');
}

export function waitForMenu() {
    return screen.findByRole('button', { name: 'Open menu' });
}

/** Starts on the Menu. */
export async function pressDrawerItem(label: Name) {
    await pressButton('Open menu');
    fireEvent.press(await screen.findByLabelText(label, INCLUDE_HIDDEN));
}

/** Goes from the Menu to the detail of the record whose card starts with `recordName`. */
export async function openRecord(moduleName: 'SPB to Send' | 'PIX' | 'Settled Schedules', recordName: string) {
    await pressButton(moduleName);
    await pressButton(new RegExp(`^${recordName},`));
}
