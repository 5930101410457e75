import type { statuses as english } from '@/i18n/en/statuses';

export const statuses: typeof english = {
    unconfirmed: 'Sem confirmação',
    spb: {
        pending: 'Pendente',
        approved: 'Aprovada',
        sent: 'Enviada',
        completed: 'Efetivada',
        canceled: 'Cancelada',
        error: 'Com erro',
        unknown: 'Desconhecida'
    },
    pix: {
        pending: 'Pendente',
        processing: 'Em processamento',
        paid: 'Pago',
        failed: 'Não efetivado',
        canceled: 'Cancelado',
        unknown: 'Desconhecido'
    },
    settlement: {
        active: 'Baixada',
        canceled: 'Cancelada',
        unknown: 'Desconhecida'
    }
};
