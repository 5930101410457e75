import { formatCnpj } from '@brazilian-utils/brazilian-utils/format-cnpj';

/** Formats a numeric or alphanumeric CNPJ. Any other value is returned as received. */
export function formatTaxId(taxId: string): string {
    return /^[\dA-Z]{12}\d{2}$/i.test(taxId) ? formatCnpj(taxId, { version: 2 }) : taxId;
}
