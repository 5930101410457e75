import { copyWithStructuralSharing, type InfiniteData } from '@reduxjs/toolkit/query/react';

import type { FinancialRecord, RecordPage } from '@/api/records';
import type { ObservedPage } from './recordReads';

type RecordPages = InfiniteData<ObservedPage, number>;

/** Returns each record once, at its first position. New rows on the server shift the others to later pages. */
export function flattenPages<Item extends FinancialRecord>(pages: RecordPage<Item>[], maxRowCount = Infinity): Item[] {
    const ids = new Set<string>();
    const records: Item[] = [];
    for (const { items } of pages) {
        if (records.length >= maxRowCount) {
            break;
        }
        for (const record of items) {
            if (ids.add(record.id).size > records.length) {
                records.push(record);
            }
        }
    }
    return records;
}

/** Replaces the first page and keeps the later ones, so that the scroll position survives. */
export function mergeFirstPage({ pages, pageParams }: RecordPages, firstPage: ObservedPage): RecordPages {
    const previousItems = pages[0]?.items ?? [];
    const previousIds = previousItems.map(({ id }) => id);
    const previousIndexes = firstPage.items.map(({ id }) => previousIds.indexOf(id));
    // Unchanged records keep their identity, so that their cards do not re-render.
    const items = firstPage.items.map((record) =>
        copyWithStructuralSharing(previousItems[previousIds.indexOf(record.id)], record)
    );
    const lastOverlapIndex = Math.max(-1, ...previousIndexes);
    const lastPage = pages.slice(1).at(-1);
    if (!lastPage || firstPage.nextPage === null || lastOverlapIndex === -1) {
        return { pages: [{ ...firstPage, items }], pageParams: [1] };
    }

    // Added rows pushed these off the first page, and the loaded second page does not have them.
    const reachesSecondPage = pages[1]?.items.some(({ id }) => id === items.at(-1)?.id);
    const displacedItems = reachesSecondPage ? [] : previousItems.slice(lastOverlapIndex + 1);
    // Removed rows pull unread ones onto the last loaded page, so paging resumes with that page.
    const nextPage = lastPage.nextPage === null ? null : (pageParams.at(-1) ?? null);
    return {
        pages: [
            { ...firstPage, items: [...items, ...displacedItems] },
            ...pages.slice(1, -1),
            { ...lastPage, nextPage }
        ],
        pageParams
    };
}
