import type { Fault } from '../fakeServer';

const FINANCIAL_ACTIONS = { method: 'POST', path: /\/(approve|pay|cancel)$/ };

/** The faults that the panel offers, by label. Each lasts until another is selected. */
export const FAULT_PRESETS = {
    None: null,
    'Slow (3 seconds)': { type: 'delay', delayMs: 3000 },
    'No response': { type: 'noResponse' },
    'Actions applied, responses lost': { type: 'dropResponse', ...FINANCIAL_ACTIONS },
    'Actions lost on the way': { type: 'dropRequest', ...FINANCIAL_ACTIONS },
    'HTTP 401': { type: 'unauthorized' },
    'HTTP 500': { type: 'serverError' },
    'HTML page': { type: 'htmlPage' },
    Redirect: { type: 'redirect' },
    'Empty database list': { type: 'noDatabases' },
    'Truncated downloads': { type: 'truncatedBody', path: '/attachments/' },
    'Stalled downloads': { type: 'stalledBody', path: '/attachments/' }
} satisfies Record<string, Fault | null>;

export type FaultName = keyof typeof FAULT_PRESETS;
