import type { Locator } from '@playwright/test';

import { TEST_LOGINS } from '../../dev/testLogins';
import { expect, test } from './fixtures';
import { getViewportSize, NO_SCROLL, openModule, waitForSheet } from './interactions';

/** The height of an iPhone's keyboard with its suggestion bar, by viewport width. It covers the bottom inset. */
const KEYBOARD_HEIGHTS: Record<number, number> = { 320: 253, 390: 336 };

async function focusField(field: Locator) {
    await field.click();
    await expect(field).toBeInViewport({ ratio: 1 });
}

// react-native-web sends no keyboard events, so what a phone hides while its keyboard is open stays in these captures.
test.beforeEach(({ page, safeAreaInsets }) => {
    const { width, height } = getViewportSize(page);
    return page.setViewportSize({ width, height: height - KEYBOARD_HEIGHTS[width] + safeAreaInsets.bottom });
});

test('sign-in forms', async ({ app, t, capture }) => {
    await app.launch();
    await focusField(app.getField(t('settings.serverAddress')));
    await capture('keyboard-settings');
    await app.configureServer();
    await focusField(app.getField(t('common.password')));
    await capture('keyboard-login');
    await app.submitCredentials(TEST_LOGINS.approver);
    await focusField(app.getField(t('auth.code.label')));
    await capture('keyboard-code');
});

test('dates and reason', async ({ app, t, capture }) => {
    await openModule(app, t('settlements.title'));
    await app.getButton(new RegExp(`^${t('lists.period')}`)).click();
    await waitForSheet(app, t('lists.apply'));
    await focusField(app.getField(t('lists.startDate')));
    await capture('keyboard-dates');
    await app.getButton(t('lists.apply')).click();

    const activeRows = app.getButton(new RegExp(`, ${t('statuses.settlement.active')},`));
    await activeRows.first().click();
    await app.getButton(t('settlements.cancellation.start')).click();
    await waitForSheet(app, t('settlements.cancellation.continue'));
    await focusField(app.getField(t('settlements.cancellation.reason')));
    await capture('keyboard-reason');
});

test('token password', async ({ app, device, t, capture }) => {
    await openModule(app, t('tokens.title'));
    await device.invalidateEnrollment();
    await app.getButton(t('tokens.deleteOthers')).click();
    await app.getButton(t('tokens.deletion.confirm')).click(NO_SCROLL);
    await expect(app.getField(t('common.password'))).toBeInViewport({ ratio: 1 });
    await capture('keyboard-token-password');
});
