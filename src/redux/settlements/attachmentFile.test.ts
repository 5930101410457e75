import fc from 'fast-check';

import { describeAttachmentFile } from './attachmentFile';

const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 300 };

const fileNameArbitrary = fc.string({
    unit: fc.oneof(
        fc.string({ unit: 'binary', maxLength: 3 }),
        fc.constantFrom(...'./\\#?%: \n\0çã\u0301\u202E📎', '..', '../', '.pdf', '.exe', '\uD83D', '\uDCCE')
    ),
    size: 'medium'
});
const mimeTypeArbitrary = fc.oneof(fc.constantFrom('application/pdf', 'text/plain', 'constructor'), fc.string());

test.each([
    ['Fatura dezembro.pdf', 'application/pdf', 'Fatura dezembro.pdf'],
    ['cobrança #2.pdf', 'application/pdf', 'cobrança 2.pdf'],
    ['cobranc\u0327a.PDF ', 'application/pdf', 'cobrança.pdf'],
    ['../../x.pdf', 'application/pdf', 'x.pdf'],
    ['NF 12/2026.pdf', 'application/pdf', 'NF 12 2026.pdf'],
    ['NF 12.345', 'Text/XML; charset=utf-8', 'NF 12.345.xml'],
    ['fatura\u202Efdp.exe', 'application/pdf', 'faturafdp.exe.pdf'],
    ['foto 📎.jpeg', 'image/jpeg', 'foto 📎.jpeg'],
    ['CB1101.REM', 'text/plain', 'CB1101.rem'],
    ['extrato.ofx', 'application/octet-stream', 'extrato.ofx'],
    ['.pdf', 'application/pdf', 'anexo.pdf'],
    ['..', '', 'anexo']
])('saves "%s" of type "%s" as "%s"', (fileName, mimeType, expectedName) => {
    expect(describeAttachmentFile({ fileName, mimeType }).fileName).toBe(expectedName);
});

test('truncates a long name by UTF-8 bytes, between characters, and keeps its extension', () => {
    const { fileName } = describeAttachmentFile({ fileName: `${'📎'.repeat(300)}.pdf`, mimeType: 'application/pdf' });

    expect(fileName).toBe(`${'📎'.repeat(36)}.pdf`);
});

test('turns any name into one visible, bounded path segment that survives URL parsing', () => {
    fc.assert(
        fc.property(fc.record({ fileName: fileNameArbitrary, mimeType: mimeTypeArbitrary }), (attachment) => {
            const { fileName } = describeAttachmentFile(attachment);

            expect(fileName).not.toMatch(/^$|^[. ]|[. ]$|[/\\:\p{Cc}\p{Cs}\p{Bidi_Control}]/u);
            expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(150);
            expect(decodeURIComponent(new URL(`file:///cache/${fileName}`).pathname)).toBe(`/cache/${fileName}`);
        }),
        PROPERTY_OPTIONS
    );
});

test('gives any PDF the extension "pdf"', () => {
    fc.assert(
        fc.property(fileNameArbitrary, (fileName) => {
            expect(describeAttachmentFile({ fileName, mimeType: 'application/pdf' }).fileName).toMatch(/.\.pdf$/);
        }),
        PROPERTY_OPTIONS
    );
});
