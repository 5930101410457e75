import { crc32, deflateSync } from 'node:zlib';

import type { Attachment } from './wireTypes';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const PNG_WIDTH = 320;
const PNG_HEIGHT = 400;

function createPdf(title: string, paddingLength: number): Buffer {
    const titleHex = Buffer.from(title.slice(0, 40), 'latin1').toString('hex');
    const content = `BT /F1 24 Tf 72 750 Td <${titleHex}> Tj /F1 12 Tf 0 -28 Td (Documento de exemplo) Tj ET`;
    const objects = [
        '<</Type/Catalog/Pages 2 0 R>>',
        '<</Type/Pages/Kids[3 0 R]/Count 1>>',
        '<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>>>>>',
        `<</Length ${content.length}>>\nstream\n${content}\nendstream`,
        '<</Type/Font/Subtype/Type1/BaseFont/Helvetica/Encoding/WinAnsiEncoding>>'
    ];
    // Offsets have a fixed width, so the file grows by exactly paddingLength.
    const formatOffset = (offset: number) => String(offset).padStart(10, '0');
    let body = `%PDF-1.4\n${'\n'.repeat(paddingLength)}`;
    let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        crossReferences += `${formatOffset(body.length)} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${formatOffset(body.length)}`;
    return Buffer.from(`${body}${crossReferences}${trailer}\n%%EOF\n`, 'latin1');
}

function encodeUint32(value: number): Buffer {
    const bytes = Buffer.alloc(4);
    bytes.writeUInt32BE(value);
    return bytes;
}

function createPngChunk(type: string, data: Buffer): Buffer {
    const payload = Buffer.concat([Buffer.from(type), data]);
    return Buffer.concat([encodeUint32(data.length), payload, encodeUint32(crc32(payload))]);
}

/** A filter byte, then one bit per pixel. The rows draw bars of varying width, like the lines of a receipt. */
function createPngScanline(rowIndex: number): Buffer {
    const scanline = Buffer.alloc(1 + PNG_WIDTH / 8);
    const bandIndex = Math.floor(rowIndex / 16);
    return bandIndex % 3 === 2 ? scanline.fill(0xff, 4, 38 - ((bandIndex * 7) % 18)) : scanline;
}

function createPng(paddingLength: number): Buffer {
    const oneBitIndexedFormat = Buffer.from([1, 3, 0, 0, 0]);
    const scanlines = Array.from({ length: PNG_HEIGHT }, (_, rowIndex) => createPngScanline(rowIndex));
    return Buffer.concat([
        PNG_SIGNATURE,
        createPngChunk('IHDR', Buffer.concat([encodeUint32(PNG_WIDTH), encodeUint32(PNG_HEIGHT), oneBitIndexedFormat])),
        createPngChunk('PLTE', Buffer.from('ffffff9aa3b5', 'hex')),
        createPngChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
        // Decoders skip a private ancillary chunk.
        createPngChunk('paDd', Buffer.alloc(paddingLength)),
        createPngChunk('IEND', Buffer.alloc(0))
    ]);
}

/** Returns exactly `sizeBytes` bytes. They are a valid file when `sizeBytes` is at least 1,000. */
export function createAttachmentBytes({ fileName, mimeType, sizeBytes }: Attachment): Uint8Array<ArrayBuffer> {
    const createFile = (paddingLength: number) =>
        mimeType === 'image/png' ? createPng(paddingLength) : createPdf(fileName, paddingLength);
    const paddingLength = Math.max(0, sizeBytes - createFile(0).length);
    return new Uint8Array(createFile(paddingLength).subarray(0, sizeBytes));
}
