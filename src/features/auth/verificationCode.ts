import { VERIFICATION_CODE_LENGTH } from '@/constants/limits';
import { removeInvisibleCharacters } from '@/util/text';

/** The groupings that authenticator apps use. An account number (`40123-3`) or a date (`11-01-27`) has none of them. */
const GROUPED_CODE = /^(\d{3}\s*[\u2010-\u2015-]?\s*\d{3}|\d\d(\s\d\d){2}|\d(\s\d){5})$/;

/** Returns the digits when `text` is exactly one code, and null otherwise. */
export function parsePastedCode(text: string): string | null {
    const trimmedText = removeInvisibleCharacters(text).normalize('NFKC').trim();
    return GROUPED_CODE.test(trimmedText) ? trimmedText.replace(/\D/g, '') : null;
}

/** Returns the code after the input's text changed from `code` to `text`, or null for a paste that is not a code. */
export function applyCodeInput(code: string, text: string): string | null {
    const isKeystroke = code.startsWith(text) || Math.abs(text.length - code.length) === 1;
    if (isKeystroke && /^\d*$/.test(text)) {
        // A digit typed after a complete code starts the next code.
        return text.length > VERIFICATION_CODE_LENGTH ? text.slice(-1) : text;
    }
    // A paste is inserted after or before the typed digits, and autofill replaces them.
    return (
        (text.startsWith(code) ? parsePastedCode(text.slice(code.length)) : null) ??
        (text.endsWith(code) ? parsePastedCode(text.slice(0, -code.length)) : null) ??
        parsePastedCode(text)
    );
}
