import { styleText } from 'node:util';
import { renderUnicodeCompact } from 'uqr';

import { startFakeServer } from './fakeServer';
import { getAvailablePort } from './preview/server/ports';
import { startDevPreview } from './preview/server/previewServer';
import { createFakeClock } from './standIns/fakeClock';
import { getTotpUri, TEST_LOGINS } from './testLogins';

function printInstructions(previewUrl: string, fakeServerUrl: string) {
    const { username, pin, totpSecret } = TEST_LOGINS.approver;
    const lines = [
        `Preview      ${previewUrl}`,
        `Fake server  ${fakeServerUrl}`,
        '',
        "Open the preview, enter the fake server's address, and sign in:",
        '',
        ...Object.values(TEST_LOGINS).map(
            (login) => `  ${login.username.padEnd(10)} ${login.password.padEnd(17)} ${login.description}`
        ),
        '',
        `Transaction PIN: ${pin}`,
        '',
        `The preview shows the current code for "${username}". To use an authenticator app,`,
        `scan this QR code or enter the key ${totpSecret}`,
        '',
        // Fixed colors: a light terminal theme would invert the code.
        ...renderUnicodeCompact(getTotpUri(), { border: 2 })
            .split('\n')
            .map((line) => styleText(['whiteBright', 'bgBlack'], line)),
        '',
        `Ready at ${previewUrl} (Ctrl+C stops both servers)`
    ];
    console.log(lines.join('\n'));
}

try {
    const clock = createFakeClock();
    const fakeServer = await startFakeServer({
        port: await getAvailablePort('FAKE_SERVER_PORT', 8443),
        getTime: clock.getTime
    });
    const preview = await startDevPreview({
        port: await getAvailablePort('PREVIEW_PORT', 5173),
        fakeServer,
        clock,
        onProxyFailure: (url, cause) => console.warn(`Request to ${url} failed. ${String(cause)}`)
    });
    printInstructions(preview.url, fakeServer.url);
} catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
}
