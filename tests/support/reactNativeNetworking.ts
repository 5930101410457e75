import { AsyncLocalStorage } from 'node:async_hooks';

import type { PlatformServices } from '@/services/platformServices';

type Fetch = PlatformServices['fetch'];

const activeGlobals = new AsyncLocalStorage<Record<string, unknown> | undefined>();

/** The part of XMLHttpRequest that whatwg-fetch uses. `transport` replaces the native networking module. */
function createXmlHttpRequestClass(transport: Fetch) {
    return class {
        status = 0;
        response = '';
        responseURL = '';
        withCredentials = true;
        onload?: () => void;
        onerror?: () => void;
        onabort?: () => void;
        private requestLine = { method: '', url: '' };
        private requestHeaders: [string, string][] = [];
        private responseHeaders: [string, string][] = [];
        private abortController?: AbortController;

        open(method: string, url: string) {
            this.requestLine = { method, url };
        }

        setRequestHeader(name: string, value: string) {
            this.requestHeaders.push([name, value]);
        }

        getAllResponseHeaders() {
            return this.responseHeaders.map(([name, value]) => `${name}: ${value}\r\n`).join('');
        }

        abort() {
            this.abortController?.abort();
        }

        send(body: string | null) {
            activeGlobals
                .run(undefined, () => this.loadResponse(body))
                .then(this.onload, () => (this.abortController?.signal.aborted ? this.onabort : this.onerror)?.());
        }

        private async loadResponse(body: string | null) {
            this.abortController = new AbortController();
            const response = await transport(
                new Request(this.requestLine.url, {
                    method: this.requestLine.method,
                    headers: this.requestHeaders,
                    body,
                    credentials: this.withCredentials ? 'include' : 'omit',
                    signal: this.abortController.signal
                })
            );
            // Like Android, and unlike `Response.text()`, Buffer keeps a byte order mark.
            this.response = Buffer.from(await response.arrayBuffer()).toString();
            this.status = response.status;
            this.responseURL = response.url;
            this.responseHeaders = [...response.headers];
        }
    };
}

/**
 * Installs the polyfills of React Native's setUpXHR.js as globals. They apply only within the asynchronous context of
 * the returned function's callback, because the fake server runs in the same process and needs Node's own globals.
 */
export function installReactNativeNetworking(transport: Fetch) {
    const { fetch, Headers, Request, Response } = jest.requireActual('whatwg-fetch');
    const { AbortController, AbortSignal } = jest.requireActual('abort-controller/dist/abort-controller');
    const { URL, URLSearchParams } = jest.requireActual('react-native/Libraries/Blob/URL');
    const polyfills = {
        fetch,
        Headers,
        Request,
        Response,
        AbortController,
        AbortSignal,
        URL,
        URLSearchParams,
        XMLHttpRequest: createXmlHttpRequestClass(transport),
        ReadableStream: undefined,
        TextDecoder: undefined
    };
    const nodeGlobals: Record<string, unknown> = {};
    for (const name of Object.keys(polyfills)) {
        nodeGlobals[name] = Reflect.get(globalThis, name);
        Object.defineProperty(globalThis, name, {
            configurable: true,
            get: () => (activeGlobals.getStore() ?? nodeGlobals)[name]
        });
    }
    return <Result>(callback: () => Result) => activeGlobals.run(polyfills, callback);
}
