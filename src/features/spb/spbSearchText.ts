import type { SpbTransfer } from '@/api/schemas';

export function getSpbSearchText({ beneficiaryName, purpose }: SpbTransfer): string {
    return `${beneficiaryName} ${purpose}`;
}
