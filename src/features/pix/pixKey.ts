import { formatCpf } from '@brazilian-utils/brazilian-utils/format-cpf';
import { formatPhone } from '@brazilian-utils/brazilian-utils/format-phone';
import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils/get-pix-key-info';

import { formatTaxId } from '@/util/taxId';

interface FormattedPixKey {
    /** `evp` is the Central Bank's name for a random key. Undefined when the key is not recognized. */
    type?: 'cpf' | 'cnpj' | 'phone' | 'email' | 'evp';
    text: string;
    /** Replaces `text` in a list: a masked CPF or a shortened random key. */
    listText?: string;
}

/** A key that is not recognized is returned as received. */
export function formatPixKey(pixKey: string): FormattedPixKey {
    const { type, value = pixKey } = getPixKeyInfo(pixKey) ?? {};
    switch (type) {
        case 'cpf':
            return { type, text: formatCpf(value), listText: formatCpf(value, { obfuscate: true }) };
        case 'cnpj':
            return { type, text: formatTaxId(value) };
        case 'phone':
            return { type, text: formatPhone(value, { mask: 'international' }) };
        case 'evp':
            return { type, text: value, listText: `${value.slice(0, 8)}…${value.slice(-4)}` };
        default:
            return { type, text: value };
    }
}
