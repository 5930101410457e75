import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig<{ fontScale: number; safeAreaInsets: { top: number; bottom: number } }>({
    ...baseConfig,
    testDir: '.',
    globalSetup: '../browser/support/globalSetup.ts',
    timeout: 180_000,
    use: { ...baseConfig.use, deviceScaleFactor: 2 },
    projects: [
        { name: 'en-390' },
        { name: 'large-text-390', use: { locale: 'pt-BR', fontScale: 2 } },
        {
            name: 'pt-320',
            use: { locale: 'pt-BR', viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } }
        }
    ]
});
