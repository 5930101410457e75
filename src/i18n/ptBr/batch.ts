import type { batch as english } from '@/i18n/en/batch';

export const batch: typeof english = {
    select: 'Selecionar',
    cancelSelection: 'Cancelar seleção',
    selectedCount_zero: 'Selecione',
    selectedCount_one: '{{count}} selecionada',
    selectedCount_other: '{{count}} selecionadas',
    selectAll: 'Todas',
    selectAllCount: 'Todas ({{count}})',
    selectFirst: 'Primeiras {{count}}',
    limitReached: 'Um lote tem até {{count}} transferências. Aprove estas e depois selecione as demais.',
    total_zero: 'Nenhuma selecionada',
    total_one: '{{count}} transferência',
    total_other: '{{count}} transferências',
    approveCount: 'Aprovar {{count}}',
    title: 'Aprovar em lote',
    confirmTitle_one: 'Aprovar {{count}} transferência?',
    confirmTitle_other: 'Aprovar {{count}} transferências?',
    excluded_one: '{{count}} transferência ficou de fora, porque mudou depois que você a selecionou.',
    excluded_other: '{{count}} transferências ficaram de fora, porque mudaram depois que você as selecionou.',
    excludedBadge: 'Fora do lote',
    duplicates_one: '{{count}} transferência pode estar em duplicidade.',
    duplicates_other: '{{count}} transferências podem estar em duplicidade.',
    currentStatus: 'A situação agora é “{{status}}”.',
    biometrics: {
        failed: 'Sua identidade não foi confirmada. Nada foi enviado.',
        unavailable: 'A biometria está bloqueada ou mudou. Nada foi enviado. Entre novamente para aprovar em lote.'
    },
    sending: 'Aprovando…',
    progress: '{{finishedCount}} de {{count}}',
    keepOpen: 'Mantenha o Rubrica aberto. Sair do aplicativo ou ficar sem conexão interrompe o lote.',
    stop: 'Parar',
    allApproved_one: '{{count}} transferência aprovada',
    allApproved_other: '{{count}} transferências aprovadas',
    someApproved_one: '{{approvedCount}} de {{count}} transferência aprovada',
    someApproved_other: '{{approvedCount}} de {{count}} transferências aprovadas',
    hasUnconfirmed: 'Uma transferência ficou sem confirmação e pode ter sido aprovada.',
    stopped: 'As marcadas como “Não processada” não foram aprovadas neste lote.',
    approvedTotal: 'Total aprovado',
    results: {
        approved: 'Aprovada',
        alreadyApproved: 'Já aprovada',
        rejected: 'Recusada',
        unconfirmed: 'Sem confirmação',
        notSent: 'Não processada'
    }
};
