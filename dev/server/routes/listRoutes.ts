import { Hono } from 'hono';
import * as v from 'valibot';

import { createAttachmentBytes } from '../attachmentBytes';
import { RejectionError } from '../rejections';
import type { FinancialRecord } from '../wireTypes';
import { authorizeCompany, parseInput, requireRecord, type RouteContext, type RouteEnvironment } from './context';

const MAX_RANGE_MS = 90 * 86_400_000;

const dateSchema = v.pipe(
    v.string(),
    v.check((date) => new Date(date).toJSON() === `${date}T00:00:00.000Z`)
);

const pageQuerySchema = v.pipe(
    v.object({ from: dateSchema, to: dateSchema, page: v.pipe(v.string(), v.regex(/^[1-9]\d*$/), v.toNumber()) }),
    v.check(({ from, to }) => from <= to && Date.parse(to) - Date.parse(from) <= MAX_RANGE_MS)
);

const hideClosedSchema = v.picklist(['true', 'false']);
const pixStatusSchema = v.optional(v.picklist(['pending', 'processing', 'paid', 'failed', 'canceled']));

interface ListSource<Item> {
    items: Item[];
    companyId: string;
    getDate: (item: Item) => string;
    matchesFilters: (item: Item) => boolean;
}

/**
 * Orders by date, newest first, then by array index. Tests mutate the rows between requests, so nothing is cached;
 * grouping by date keeps a request to one pass over them.
 */
function respondWithPage<Item extends FinancialRecord>(context: RouteContext, source: ListSource<Item>): Response {
    const { from, to, page } = parseInput(pageQuerySchema, context.req.query());
    const itemsByDate = new Map<string, Item[]>();
    source.items.forEach((item) => {
        const date = source.getDate(item);
        if (item.companyId === source.companyId && date >= from && date <= to && source.matchesFilters(item)) {
            const group = itemsByDate.get(date);
            if (group) {
                group.push(item);
            } else {
                itemsByDate.set(date, [item]);
            }
        }
    });
    const dates = Array.from(itemsByDate.keys()).sort().reverse();
    const items = new Array<Item>().concat(...dates.map((date) => itemsByDate.get(date) ?? []));
    const { pageSize } = context.env.state;
    const endIndex = page * pageSize;
    return Response.json({
        items: items.slice(endIndex - pageSize, endIndex),
        nextPage: endIndex < items.length ? page + 1 : null
    });
}

function normalizeText(text: string): string {
    return text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();
}

function containsText(value: string, searchText: string | undefined): boolean {
    return !searchText || normalizeText(value).includes(normalizeText(searchText));
}

export const listRoutes = new Hono<RouteEnvironment>();

listRoutes.get('/spb', (context) => {
    const { records, companyId } = authorizeCompany(context, 'spb.view');
    const hideClosed = parseInput(hideClosedSchema, context.req.query('hideClosed')) === 'true';
    return respondWithPage(context, {
        items: records.spb,
        companyId,
        getDate: (transfer) => transfer.date,
        matchesFilters: ({ status }) => !hideClosed || (status !== 'completed' && status !== 'canceled')
    });
});

listRoutes.get('/pix', (context) => {
    const { records, companyId } = authorizeCompany(context, 'pix.view');
    const status = parseInput(pixStatusSchema, context.req.query('status'));
    return respondWithPage(context, {
        items: records.pix,
        companyId,
        getDate: (transfer) => transfer.date,
        matchesFilters: (transfer) => !status || transfer.status === status
    });
});

listRoutes.get('/settlements', (context) => {
    const { records, companyId } = authorizeCompany(context, 'settlement.view');
    const { account, text } = context.req.query();
    return respondWithPage(context, {
        items: records.settlements,
        companyId,
        getDate: (settlement) => settlement.settledAt,
        matchesFilters: (settlement) =>
            containsText(settlement.account, account) &&
            (containsText(settlement.description, text) || containsText(settlement.scheduleId, text))
    });
});

listRoutes.get('/settlements/:id/attachments/:attachmentId', (context) => {
    const scope = authorizeCompany(context, 'settlement.view');
    const settlement = requireRecord(scope, scope.records.settlements, context.req.param('id'));
    const attachment = settlement.attachments.find(({ id }) => id === context.req.param('attachmentId'));
    if (!attachment) {
        throw new RejectionError('NOT_FOUND');
    }
    return new Response(createAttachmentBytes(attachment), {
        headers: { 'Content-Type': attachment.mimeType, 'Content-Length': String(attachment.sizeBytes) }
    });
});
