import { VERIFICATION_CODE_LENGTH } from '@/constants/limits';
import { removeInvisibleCharacters } from '@/util/text';

/** Returns the digits when `text` is one code, with or without spaces and dashes. Otherwise returns null. */
export function parsePastedCode(text: string): string | null {
    const digits = removeInvisibleCharacters(text)
        .normalize('NFKC')
        .replace(/[\s\u2010-\u2015-]/g, '');
    return digits.length === VERIFICATION_CODE_LENGTH && /^\d+$/.test(digits) ? digits : null;
}

/** Returns the code after the input's text changed from `code` to `text`, or null for a paste that is not a code. */
export function applyCodeInput(code: string, text: string): string | null {
    const isKeystroke = text.length <= code.length + 1;
    if (isKeystroke) {
        return text.replace(/\D/g, '').slice(0, VERIFICATION_CODE_LENGTH);
    }
    // A paste lands after the typed digits, and autofill replaces them.
    return parsePastedCode(text.replace(code, '')) ?? parsePastedCode(text);
}
