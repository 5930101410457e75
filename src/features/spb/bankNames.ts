import { getBankByCode } from '@brazilian-utils/brazilian-utils/get-bank-by-code';

import type { SpbTransfer } from '@/api/schemas';
import { joinDetails } from '@/util/text';

/** The names that people use. The library has the long legal names. */
const SHORT_BANK_NAMES: Record<string, string> = {
    '001': 'Banco do Brasil',
    '003': 'Banco da Amazônia',
    '004': 'Banco do Nordeste',
    '033': 'Santander',
    '041': 'Banrisul',
    '070': 'BRB',
    '077': 'Inter',
    '104': 'Caixa',
    '197': 'Stone',
    '208': 'BTG Pactual',
    '237': 'Bradesco',
    '260': 'Nubank',
    '290': 'PagBank',
    '323': 'Mercado Pago',
    '336': 'C6 Bank',
    '341': 'Itaú',
    '422': 'Safra',
    '707': 'Daycoval',
    '745': 'Citibank',
    '748': 'Sicredi',
    '756': 'Sicoob'
};

/** `341 Itaú`, or the code as received when it names no bank. */
export function formatBank(bankCode: string): string {
    const code = bankCode.padStart(3, '0');
    const name = /^\d{3}$/.test(code) && (SHORT_BANK_NAMES[code] ?? getBankByCode(code)?.name);
    return name ? `${code} ${name}` : bankCode;
}

export function formatBankAccount({ bankCode, branch, account }: SpbTransfer): string {
    return joinDetails(formatBank(bankCode), branch, account);
}
