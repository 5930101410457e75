import type { batch as english } from '@/i18n/en/batch';

export const batch: typeof english = {
    select: 'Selecionar'
};
