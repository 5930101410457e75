import { inflateSync } from 'node:zlib';

import { createAttachmentBytes } from './attachmentBytes';
import { createAttachment } from './fixtures';

function createFile(mimeType: string, sizeBytes: number): Buffer {
    return Buffer.from(
        createAttachmentBytes(createAttachment({ fileName: 'cobrança (2) '.repeat(20), mimeType, sizeBytes }))
    );
}

describe('createAttachmentBytes', () => {
    test.each([0, 10, 1_000, 412_000])('returns exactly %d bytes', (sizeBytes) => {
        expect(createFile('application/pdf', sizeBytes)).toHaveLength(sizeBytes);
        expect(createFile('image/png', sizeBytes)).toHaveLength(sizeBytes);
    });

    test.each([1_000, 412_000])('writes a PDF of %d bytes whose offsets point to its objects', (sizeBytes) => {
        const text = createFile('application/pdf', sizeBytes).toString('latin1');
        const table = text.slice(Number(/startxref\n(\d+)\n%%EOF\n$/.exec(text)?.[1]));
        const offsets = table.match(/\d{10}(?= 00000 n)/g)?.map(Number);
        expect(table).toMatch(/^xref/);
        expect(offsets?.map((offset) => text.slice(offset, offset + 7))).toEqual(
            [1, 2, 3, 4, 5].map((objectNumber) => `${objectNumber} 0 obj`)
        );
    });

    test.each([1_000, 412_000])('writes a PNG of %d bytes with all of its scanlines and its end chunk', (sizeBytes) => {
        const bytes = createFile('image/png', sizeBytes);
        expect(inflateSync(bytes.subarray(bytes.indexOf('IDAT') + 4))).toHaveLength(400 * (1 + 320 / 8));
        expect(bytes.subarray(-12).toString('hex')).toBe('0000000049454e44ae426082');
    });
});
