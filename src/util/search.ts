import { getAmountParts } from './amount';
import { removeInvisibleCharacters } from './text';

/** Removes case, accents and the difference between typographic and straight apostrophes. */
export function normalizeSearchText(text: string): string {
    return removeInvisibleCharacters(text)
        .normalize('NFKD')
        .replace(/[\u0300-\u036F]/g, '')
        .replace(/[‘’]/g, "'")
        .toLowerCase();
}

/** Returns a predicate over normalized text that requires every word of `searchText`, in any order. */
export function createSearchMatcher(searchText: string): (normalizedText: string) => boolean {
    const terms = normalizeSearchText(searchText).replaceAll('r$', ' ').split(/\s+/).filter(Boolean);
    return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}

/** Returns the spellings under which an amount is found: `1.234,56`, `1234,56`, `1,234.56` and `1234.56`. */
export function getAmountSearchText(amountCents: number): string {
    const { integer, fraction } = getAmountParts(amountCents);
    const brazilianSpellings = `${integer}${fraction} ${integer.replaceAll('.', '')}${fraction}`;
    const englishSpellings = brazilianSpellings.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
    return `${brazilianSpellings} ${englishSpellings}`;
}
