import type { TFunction } from 'i18next';

import type { ReadError } from './apiError';

/** What happened and what to do next, for a callout or an error state. */
export function describeApiError(t: TFunction, error: ReadError): { title: string; message: string } {
    const status = 'status' in error ? error.status : undefined;
    const serverMessage = error.kind === 'rejected' ? error.message : '';
    return {
        title: t(`errors.${error.kind}.title`),
        message: serverMessage || t(`errors.${error.kind}.message`, { status })
    };
}

/** The text of a notice. A rejection shows the server's own message. */
export function formatApiError(t: TFunction, error: ReadError): string {
    const { title, message } = describeApiError(t, error);
    return error.kind === 'rejected' ? message : `${title}. ${message}`;
}
