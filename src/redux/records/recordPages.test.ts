import { createSpbTransfer } from '../../../dev/server/fixtures';
import { flattenPages, mergeFirstPage } from './recordPages';

const TEMPLATE = { ...createSpbTransfer(), recordType: 'spb' as const };

/** Each character of `ids` is one record. */
function createPage(ids: string, nextPage: number | null) {
    return { items: [...ids].map((id) => ({ ...TEMPLATE, id })), nextPage, sequence: 1, readAt: 0 };
}

const LOADED_PAGES = { pages: [createPage('abc', 2), createPage('def', 3)], pageParams: [1, 2] };

function getIds(pages: Parameters<typeof flattenPages>[0]) {
    return flattenPages(pages)
        .map(({ id }) => id)
        .join('');
}

test('a row that shifted to the next page is listed once', () => {
    expect(getIds([createPage('abc', 2), createPage('cde', null)])).toBe('abcde');
});

test.each([
    ['is unchanged', 'abc', 'abcdef'],
    ['gained a row', 'xab', 'xabcdef'],
    ['lost a row', 'acd', 'acdef'],
    ['lost its last row', 'abd', 'abdef'],
    ['has only new rows', 'xyz', 'xyz']
])('a first page that %s merges without a gap', (_name, firstPageIds, expectedIds) => {
    expect(getIds(mergeFirstPage(LOADED_PAGES, createPage(firstPageIds, 2)).pages)).toBe(expectedIds);
});

test('paging resumes with the last loaded page after a merge', () => {
    expect(mergeFirstPage(LOADED_PAGES, createPage('acd', 2)).pages.at(-1)?.nextPage).toBe(2);
});

test('an unchanged record keeps its identity in a merge', () => {
    expect(mergeFirstPage(LOADED_PAGES, createPage('xab', 2)).pages[0].items[1]).toBe(LOADED_PAGES.pages[0].items[0]);
});
