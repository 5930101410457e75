/** Splits `R$ 1.234,56` into its parts. The space in `prefix` is non-breaking. */
export function getAmountParts(amountCents: number) {
    const digits = String(Math.abs(amountCents)).padStart(3, '0');
    return {
        prefix: amountCents < 0 ? '-R$\u00A0' : 'R$\u00A0',
        integer: digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.'),
        fraction: `,${digits.slice(-2)}`
    };
}

/** Formats from the integer's digits, because Intl's currency output differs between platforms. */
export function formatAmount(amountCents: number): string {
    const { prefix, integer, fraction } = getAmountParts(amountCents);
    return prefix + integer + fraction;
}

export function sumAmounts(records: readonly { amountCents: number }[]): number {
    return records.reduce((totalCents, record) => totalCents + record.amountCents, 0);
}
