import type { Attachment } from '@/api/schemas';
import { removeInvisibleCharacters, replaceLoneSurrogates } from '@/util/text';

/** File systems allow 255. The margin covers iOS, which stores accents decomposed. */
const MAX_FILE_NAME_BYTES = 150;
const DEFAULT_BASE_NAME = 'anexo';

/** Path and URL syntax, characters that Windows reserves, and control characters. */
const UNSAFE_CHARACTERS = /["#%*/:<>?\\|]|[^ -~\u00A0-\uFFFD]/g;
/** Requires a letter, so that the end of "NF 12.345" is not an extension. */
const EXTENSION_PATTERN = /\.((?=\d*[a-z])[a-z\d]{2,7})$/i;

/** The first extension is the default. `*` marks a type that servers also use for other formats, such as CNAB or OFX. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string[]> = {
    'application/msword': ['doc', '*'],
    'application/pdf': ['pdf'],
    'application/vnd.ms-excel': ['xls', '*'],
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': ['xlsx'],
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['docx'],
    'application/xml': ['xml', '*'],
    'application/zip': ['zip', '*'],
    'image/jpeg': ['jpg', 'jpeg'],
    'image/png': ['png'],
    'image/tiff': ['tif', 'tiff'],
    'text/csv': ['csv'],
    'text/html': ['html', 'htm'],
    'text/plain': ['txt', '*'],
    'text/xml': ['xml', '*']
};

function truncateToBytes(text: string, maxByteCount: number): string {
    let truncatedText = '';
    let byteCount = 0;
    for (const character of text) {
        byteCount += encodeURIComponent(character).replace(/%../g, '%').length;
        if (byteCount > maxByteCount) {
            break;
        }
        truncatedText += character;
    }
    return truncatedText;
}

/** The safe name and the type under which an attachment is saved. `extension` is lower-case, and empty when unknown. */
export function describeAttachmentFile(attachment: Pick<Attachment, 'fileName' | 'mimeType'>) {
    const mimeType =
        /^[\w.+-]+\/[\w.+-]+/.exec(attachment.mimeType.trim().toLowerCase())?.[0] ?? 'application/octet-stream';
    const safeName = replaceLoneSurrogates(removeInvisibleCharacters(attachment.fileName), '')
        .replace(UNSAFE_CHARACTERS, ' ')
        .normalize('NFC')
        .replace(/\s+/g, ' ')
        .trim();

    const allowedExtensions = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? ['', '*'];
    const nameExtension = EXTENSION_PATTERN.exec(safeName)?.[1]?.toLowerCase();
    const keepsExtension =
        nameExtension !== undefined && (allowedExtensions.includes(nameExtension) || allowedExtensions.includes('*'));
    const extension = keepsExtension ? nameExtension : (allowedExtensions[0] ?? '');
    const suffix = extension && `.${extension}`;

    const baseName = (keepsExtension ? safeName.slice(0, -suffix.length) : safeName).replace(/^[. ]+/, '');
    const boundedName = truncateToBytes(baseName, MAX_FILE_NAME_BYTES - suffix.length).replace(/[. ]+$/, '');
    return { fileName: (boundedName || DEFAULT_BASE_NAME) + suffix, extension, mimeType };
}
