import { PIX_STATUSES } from '@/api/schemas';
import { MAX_RANGE_DAYS } from '@/constants/limits';

const DATE_SCHEMA = { type: 'string', format: 'date' };

function defineParameter(
    location: 'path' | 'query' | 'header',
    description: string,
    schema: object = { type: 'string' }
) {
    return { in: location, description, required: true, schema };
}

function defineFilter(description: string, schema?: object) {
    return { ...defineParameter('query', description, schema), required: false };
}

export const PARAMETERS = {
    id: defineParameter('path', 'An opaque ID, percent-encoded.'),
    attachmentId: defineParameter('path', "The ID of one of the settlement's attachments, percent-encoded."),
    from: defineParameter('query', 'The first day, inclusive.', DATE_SCHEMA),
    to: defineParameter(
        'query',
        `The last day, inclusive, at most ${MAX_RANGE_DAYS} days after the first.`,
        DATE_SCHEMA
    ),
    page: defineParameter('query', "1, then the previous response's `nextPage`.", { type: 'integer', minimum: 1 }),
    hideClosed: defineParameter('query', 'Whether to omit completed and canceled transfers.', { type: 'boolean' }),
    status: defineFilter('Only transfers with this status.', { type: 'string', enum: PIX_STATUSES }),
    account: defineFilter('Only settlements of this account.'),
    text: defineFilter('Only settlements that match this text, as the user typed it.'),
    'Accept-Language': defineParameter('header', "The language for a rejection's `message`."),
    'X-Company-Id': defineParameter('header', "The ID of one of the session's companies."),
    'Idempotency-Key': defineParameter(
        'header',
        'Repeated when the user confirms an action again after an unknown outcome.',
        { type: 'string', maxLength: 40 }
    )
};

export type ParameterName = keyof typeof PARAMETERS;
