import { existsSync } from 'node:fs';
import path from 'node:path';
import type { BrowserContextOptions, LaunchOptions, Page } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_CONTEXT_OPTIONS = {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write']
} satisfies BrowserContextOptions;

export const PHONE_INSETS = { top: 47, bottom: 34 };

export function getLaunchOptions(): LaunchOptions {
    const candidatePaths = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.'
        );
    }
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}

/** Sets the values of `env(safe-area-inset-*)`, which react-native-safe-area-context reads in a browser. */
export async function setSafeAreaInsets(page: Page, insets = PHONE_INSETS): Promise<void> {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
