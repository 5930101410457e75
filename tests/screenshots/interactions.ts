import assert from 'node:assert';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TestLogin } from '../../dev/testLogins';
import type { AppDriver } from '../browser/support/appDriver';

/** While a sheet animates, Playwright would scroll its clipped container, which a user cannot do. */
export const NO_SCROLL = { scroll: 'none' } as const;

/** Goes from the first launch to the module whose Menu button is labeled `title`. */
export async function openModule(app: AppDriver, title: string, login?: TestLogin) {
    await app.configureServer();
    await app.signIn(login);
    await app.getButton(title).click();
}

export async function enterPin(app: AppDriver, pin: string) {
    for (const digit of pin) {
        await app.getButton(digit).click(NO_SCROLL);
    }
}

/** Resolves once the sheet's button labeled `buttonLabel` has stopped moving. */
export function waitForSheet(app: AppDriver, buttonLabel: string) {
    return app.getButton(buttonLabel).click({ ...NO_SCROLL, trial: true });
}

/** On a short screen, the sheet's warning about an earlier attempt is below the visible part of the receipt. */
export function scrollToEarlierAttempt(page: Page, t: TFunction) {
    const [textBeforeTime] = t('actions.earlierAttempt', { time: '|' }).split('|');
    return page.getByRole('dialog').getByText(textBeforeTime).scrollIntoViewIfNeeded();
}

export function getViewportSize(page: Page) {
    const size = page.viewportSize();
    assert(size, 'The project must set `viewport`');
    return size;
}
