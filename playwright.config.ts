import path from 'node:path';
import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './tests/browser/support/browser';

// Concurrent runs must not share output. Workers load this file again, and inherit the main process's value.
const runDirectory = (process.env.BROWSER_RUN_DIRECTORY ??= path.resolve('build/playwright', String(process.pid)));

export default defineConfig({
    testDir: 'tests/browser',
    testMatch: '*.spec.ts',
    globalSetup: './tests/browser/support/globalSetup.ts',
    outputDir: path.join(runDirectory, 'results'),
    forbidOnly: Boolean(process.env.CI),
    fullyParallel: true,
    reporter: 'list',
    timeout: 60_000,
    expect: { timeout: 10_000 },
    use: {
        ...PHONE_CONTEXT_OPTIONS,
        launchOptions: getLaunchOptions(),
        actionTimeout: 15_000,
        screenshot: 'only-on-failure'
    }
});
