/** White space, enclosing punctuation, bullets and emoji. */
const WORD_SEPARATORS = /[\s,;<>()|"'`“”‘’«»•\u2190-\u2BFF\u{1F300}-\u{1FAFF}]+|\uFE0F/u;
/** Sentence punctuation, slashes, and the markers that chat apps use for bold and italics. */
export const TRAILING_PUNCTUATION = /[/.:!*_…]+$/;
const LEADING_PUNCTUATION = /^[*_]+|^\/\//;
/** Also matches `https:/host`, `https//host`, `https;//host` and `https: //host`. */
const WEB_SCHEME = /(https?)(?: ?[:;] ?\/+|\/\/+) ?/gi;
/** A word that has a scheme, a domain name or an IPv4 address. */
const ADDRESS_LIKE = /:\/\/|^([^@/]+\.[a-z]{2,}|\d+(\.\d+){3})(:\d+)?(\/|$)/i;

/** Without a scheme or this introduction, a name may be part of a host (`erp example.com`) or a user (`ana.lima`). */
const ADDRESS_INTRODUCTION =
    /\b((endere[cç]o|servidor|address|server|url|link|api|segue)[^:.,é\n]{0,30}(:|\sé|\sis)|(use|acesse|open)(\so|:)?)\s+[<("'`“‘«*_]*$/i;
/** `. local`, ` com br` or `: 8443` after a host. */
const HOST_CONTINUATION = /^\.\s+[a-z]+\s*$|^[\s.,]+(com[\s.,]+)?br\b|^[\s.,:;]+\d+([\s/]|\.?$)/i;
/** One last lowercase word, a path or port, a word attached without a space, or an ellipsis after an address. */
const ADDRESS_CONTINUATION = /^[\s.,;/]+[a-z-]+\s*$|^[\s.,;]+[a-z\d]*(\/|:\d)|^[,;'(]\w|^(…|\.\.)/;
const PORT_IN_PROSE = /\bporta?:?\s+\d/i;

/** Corrects backslashes and mistyped schemes, and removes queries, fragments and square brackets around a URL. */
export function cleanAddressText(text: string): string {
    return text
        .replaceAll('\\', '/')
        .replace(/\[(http[^\s[\]]*)\]/gi, ' $1 ')
        .replace(/[?#]\S*/g, '')
        .replace(WEB_SCHEME, ' $1://');
}

function splitIntoWords(text: string): string[] {
    return text
        .split(WORD_SEPARATORS)
        .map((word) => word.replace(LEADING_PUNCTUATION, '').replace(TRAILING_PUNCTUATION, ''))
        .filter(Boolean);
}

export function findAddresses(text: string): string[] {
    const words = splitIntoWords(text);
    // A one-word intranet host cannot be told from prose, so it is accepted only on its own.
    return words.length === 1 ? words : words.filter((word) => ADDRESS_LIKE.test(word));
}

/** Whether `address` may be one part of an address that a stray space, a line wrap or truncation split in `text`. */
export function isPartialAddress(address: string, text: string): boolean {
    const startIndex = text.indexOf(address);
    const suffix = text.slice(startIndex + address.length);
    const location = address.replace(/^.*:\/\//, '');
    const needsIntroduction = location === address && splitIntoWords(text).length > findAddresses(text).length;
    return (
        (needsIntroduction && !ADDRESS_INTRODUCTION.test(text.slice(0, startIndex))) ||
        ADDRESS_CONTINUATION.test(suffix) ||
        (!location.includes('/') && HOST_CONTINUATION.test(suffix)) ||
        (!location.includes(':') && PORT_IN_PROSE.test(text))
    );
}
