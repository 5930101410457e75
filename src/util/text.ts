/** Removes soft hyphens, zero-width and bidirectional marks, which messaging apps add to copied text. */
export function removeInvisibleCharacters(text: string): string {
    return text.replace(/[\u00AD\u061C\u180E\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ');
}

/** A lone surrogate makes `encodeURIComponent` throw. The pattern avoids the `u` flag, which Babel mistranslates here. */
export function replaceLoneSurrogates(text: string, replacement: string): string {
    return text.replace(/[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g, (match) =>
        match.length === 2 ? match : replacement
    );
}
