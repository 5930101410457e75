import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { NoticeType } from '@/constants/notices';
import { colors } from '@/constants/theme';
import type { TestLogin } from '../../dev/testLogins';

type Name = string | RegExp;

const NOTICE_COLORS = { success: colors.success, warning: colors.warning, error: colors.errorFill };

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
    return waitFor(() =>
        expect(screen.getByRole('alert', { name: message })).toHaveStyle({ backgroundColor: NOTICE_COLORS[type] })
    );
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

/** Starts on the Menu. Under Jest the drawer's animated `aria-hidden` never updates. */
export async function pressDrawerItem(label: Name) {
    await pressButton('Open menu');
    fireEvent.press(await screen.findByLabelText(label, { includeHiddenElements: true }));
}

/** Goes from the Menu to the detail of the record whose card starts with `recordName`. */
export async function openRecord(moduleName: 'SPB to Send' | 'PIX' | 'Settled Schedules', recordName: string) {
    await pressButton(moduleName);
    await pressButton(new RegExp(`^${recordName},`));
}
