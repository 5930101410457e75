import type { Fault } from '../../dev/fakeServer';

export const RATE_LIMIT_FAULT: Fault = {
    type: 'customResponse',
    count: 1,
    status: 429,
    body: { code: 'RATE_LIMITED', message: 'Slow down' },
    headers: { 'Retry-After': '119' }
};
