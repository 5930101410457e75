import type { ConsoleMessage, Page } from '@playwright/test';

import { PROXY_PATH } from '../../../dev/preview/protocol';

/** react-native-web logs these for calls that are correct on a phone. */
const RENDERER_MESSAGES = [/^Animated: `useNativeDriver` is not supported/, /^BackHandler is not supported on web/];

function isProblem(message: ConsoleMessage): boolean {
    // Chromium itself logs each transfer that a test interrupts.
    const isNetworkLog = message.location().url.endsWith(PROXY_PATH);
    const isRendererLog = RENDERER_MESSAGES.some((pattern) => pattern.test(message.text()));
    return ['error', 'warning'].includes(message.type()) && !isNetworkLog && !isRendererLog;
}

/** Returns a live array of the page's uncaught errors, console errors and console warnings. */
export function collectPageProblems(page: Page): string[] {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.stack || error.message));
    page.on('console', (message) => {
        if (isProblem(message)) {
            problems.push(`Console ${message.type()}: ${message.text()}`);
        }
    });
    return problems;
}
