import fc from 'fast-check';

import { formatAmount } from './amount';

test.each([
    [0, 'R$ 0,00'],
    [5, 'R$ 0,05'],
    [50, 'R$ 0,50'],
    [123_456, 'R$ 1.234,56'],
    [-123_456, '-R$ 1.234,56'],
    [99_999_999_999, 'R$ 999.999.999,99']
])('formats %i cents as %s', (amountCents, expectedText) => {
    expect(formatAmount(amountCents)).toBe(expectedText.replace(' ', '\u00A0'));
});

test('keeps every digit of any safe integer', () => {
    fc.assert(
        fc.property(fc.maxSafeInteger(), (amountCents) => {
            expect(Number(formatAmount(amountCents).replace(/[^\d-]/g, ''))).toBe(amountCents);
        }),
        { seed: 1 }
    );
});
