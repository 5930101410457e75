import type { Database } from '@/api/schemas';
import { normalizeSearchText } from '@/util/search';

export interface DatabaseEntry {
    database: Database;
    searchText: string;
}

/** Sorts by name, ignoring accents and case, with "Filial 2" before "Filial 10". `localeCompare` is slow in Hermes. */
export function createDatabaseEntries(databases: Database[]): DatabaseEntry[] {
    return databases
        .map((database) => {
            const searchText = normalizeSearchText(`${database.name}\n${database.id}`);
            return { database, searchText, sortKey: searchText.replace(/\d+/g, (digits) => digits.padStart(16, '0')) };
        })
        .sort((entry, otherEntry) => (entry.sortKey < otherEntry.sortKey ? -1 : 1));
}
