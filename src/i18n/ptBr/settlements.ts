import type { settlements as english } from '@/i18n/en/settlements';

export const settlements: typeof english = {
    title: 'Agendamentos baixados'
};
