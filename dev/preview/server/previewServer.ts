import type { AddressInfo } from 'node:net';
import { build, createServer, mergeConfig, preview, type Connect, type HttpServer, type Plugin } from 'vite';

import type { FakeServer } from '../../fakeServer';
import type { FakeClock } from '../../standIns/fakeClock';
import { CONTROL_PATH, PROXY_PATH } from '../protocol';
import { createControlListener } from './control';
import { createProxyListener, type ProxyOptions } from './proxy';
import { createViteConfig } from './viteConfig';

interface PreviewOptions extends Pick<ProxyOptions, 'onProxyFailure'> {
    fakeServer: FakeServer;
    /** The clock of `fakeServer`. The app starts with the same offset. */
    clock: FakeClock;
    /** 0, the default, picks a free port. */
    port?: number;
}

function createServerConfig({ fakeServer, clock, onProxyFailure, port = 0 }: PreviewOptions) {
    function addEndpoints({ middlewares }: { middlewares: Connect.Server }) {
        middlewares.use(PROXY_PATH, createProxyListener({ certificate: fakeServer.certificate, onProxyFailure }));
        middlewares.use(CONTROL_PATH, createControlListener(fakeServer, clock));
    }
    const plugin: Plugin = { name: 'endpoints', configureServer: addEndpoints, configurePreviewServer: addEndpoints };
    const listenOptions = { host: '127.0.0.1', port, strictPort: true, cors: false };
    return { plugins: [plugin], server: listenOptions, preview: listenOptions };
}

function createHandle(server: { httpServer: HttpServer | null; close: () => Promise<void> }) {
    const { port } = server.httpServer?.address() as AddressInfo;
    return { url: `http://localhost:${port}`, close: () => server.close() };
}

/** Serves the preview from source, and reloads it on every change. */
export async function startDevPreview(options: PreviewOptions) {
    const server = await createServer(mergeConfig(createViteConfig('development'), createServerConfig(options)));
    return createHandle(await server.listen());
}

/** Writes a production build to `outputDirectory`, an absolute path. */
export async function buildPreview(outputDirectory: string): Promise<void> {
    await build(createViteConfig('production', outputDirectory));
}

/** Serves the output of `buildPreview`. */
export async function serveBuiltPreview(outputDirectory: string, options: PreviewOptions) {
    const config = mergeConfig(createViteConfig('production', outputDirectory), createServerConfig(options));
    return createHandle(await preview(config));
}
