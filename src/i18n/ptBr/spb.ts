import type { spb as english } from '@/i18n/en/spb';

export const spb: typeof english = {
    title: 'SPB a enviar',
    detailTitle: 'Transferência SPB',
    hideClosed: 'Ocultar efetivadas/canceladas',
    searchLabel: 'Nome, finalidade ou valor',
    closedHidden: 'As transferências efetivadas e canceladas estão ocultas.',
    branchNumber: 'Agência\u00A0{{branch}}',
    accountNumber: 'Conta\u00A0{{account}}',
    createdBy: 'Incluído por',
    approve: 'Aprovar',
    confirmTitle: 'Aprovar esta transferência?',
    confirm: 'Confirmar aprovação',
    duplicate: {
        title: 'Possível duplicidade.',
        sent: 'O mesmo valor foi enviado a esta conta em {{date}}.',
        notSent: 'Há outra transferência de mesmo valor para esta conta em {{date}} ({{status}}).',
        checking: 'Verificando duplicidades…',
        failed: 'Não foi possível verificar duplicidades.'
    }
};
