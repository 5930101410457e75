import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';

import { isLoopbackUrl } from '../../standIns/loopback';

/** A DNS-rebinding page has matching Origin and Host headers too, so the host must also be a loopback name. */
function isOwnOrigin({ headers: { origin, host } }: IncomingMessage): boolean {
    return origin === `http://${host}` && URL.canParse(origin) && isLoopbackUrl(new URL(origin));
}

/** Answers 403 unless the request comes from the preview's own page, and 400 when `handleRequest` rejects. */
export function restrictToOwnOrigin(
    handleRequest: (request: IncomingMessage, response: ServerResponse) => Promise<void>
): RequestListener {
    return (request, response) => {
        const sendError = (status: number, message: string) =>
            response.writeHead(status, { 'Content-Type': 'text/plain' }).end(message);

        if (!isOwnOrigin(request)) {
            sendError(403, "The Origin header must be the preview's own origin.");
            return;
        }
        handleRequest(request, response).catch((error: unknown) =>
            response.headersSent ? response.destroy() : sendError(400, String(error))
        );
    };
}
