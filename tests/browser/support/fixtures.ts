import { test as baseTest, expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/i18n';
import { startFakeServer, type FakeServer, type FakeServerOptions } from '../../../dev/fakeServer';
import { serveBuiltPreview } from '../../../dev/preview/server/previewServer';
import { createFakeClock, type FakeClock } from '../../../dev/standIns/fakeClock';
import { createAppDriver, type AppDriver } from './appDriver';
import { PHONE_INSETS, setSafeAreaInsets } from './browser';
import { createDeviceDriver, type DeviceDriver } from './deviceDriver';
import { getBuildDirectory } from './globalSetup';
import { collectPageProblems } from './pageProblems';

export { expect };

interface Fixtures {
    safeAreaInsets: typeof PHONE_INSETS;
    /** The options of `server`. */
    serverOptions: FakeServerOptions;
    /** The test's fake servers, newest first, and the clock that they share with the app. */
    backend: { clock: FakeClock; servers: [FakeServer, ...FakeServer[]] };
    /** A fresh fake server, with the sample data by default. */
    server: FakeServer;
    /** Starts another fake server, which `app.configureServer` then uses. */
    startServer: (options?: FakeServerOptions) => Promise<FakeServer>;
    /** The app's translations for the browser's locale. */
    t: TFunction;
    app: AppDriver;
    device: DeviceDriver;
}

export const test = baseTest.extend<Fixtures>({
    safeAreaInsets: [PHONE_INSETS, { option: true }],
    serverOptions: [{}, { option: true }],

    async backend({ serverOptions }, provide) {
        const clock = createFakeClock();
        const servers: [FakeServer] = [await startFakeServer({ getTime: clock.getTime, ...serverOptions })];
        await provide({ clock, servers });
        await Promise.all(servers.map((server) => server.close()));
    },

    server: ({ backend }, provide) => provide(backend.servers[0]),

    startServer: ({ backend }, provide) =>
        provide(async (options) => {
            const server = await startFakeServer({ getTime: backend.clock.getTime, ...options });
            backend.servers.unshift(server);
            return server;
        }),

    async baseURL({ backend, server }, provide) {
        const preview = await serveBuiltPreview(getBuildDirectory(), { fakeServer: server, clock: backend.clock });
        await provide(preview.url);
        await preview.close();
    },

    async page({ page, safeAreaInsets }, provide) {
        const problems = collectPageProblems(page);
        await setSafeAreaInsets(page, safeAreaInsets);
        await provide(page);
        expect(problems, 'page errors, console errors and console warnings').toEqual([]);
    },

    t: ({ locale }, provide) => provide(createI18n(locale === 'pt-BR' ? 'pt-BR' : 'en').t),

    app: ({ page, backend, t }, provide) => provide(createAppDriver(page, () => backend.servers[0].url, t)),

    device: ({ page }, provide) => provide(createDeviceDriver(page))
});
