import type { lists as english } from '@/i18n/en/lists';

export const lists: typeof english = {
    period: 'Período',
    periodLabel: 'Período: {{range}}',
    presetDays: '{{count}} dias',
    startDate: 'Data inicial',
    endDate: 'Data final',
    datePlaceholder: 'DD/MM/AAAA',
    previousMonth: 'Mês anterior',
    nextMonth: 'Próximo mês',
    apply: 'Aplicar',
    changeDates: 'Alterar datas',
    outsideRange_one: '{{count}} transferência pendente está fora destas datas.',
    outsideRange_other: '{{count}} transferências pendentes estão fora destas datas.',
    show: 'Mostrar',
    rangeErrors: {
        invalidStart: 'Informe uma data inicial válida, como DD/MM/AAAA.',
        invalidEnd: 'Informe uma data final válida, como DD/MM/AAAA.',
        endBeforeStart: 'A data final deve ser igual ou posterior à data inicial.',
        rangeTooLong: 'O período não pode passar de 90 dias.'
    },
    loadingMore: 'Carregando mais…',
    searchingPeriod: 'Buscando em todo o período…',
    nextPageFailed: 'Não foi possível carregar mais',
    searchIncomplete: 'Os resultados podem estar incompletos',
    snapshotIncomplete: 'Conecte-se para ver o restante do período.',
    noTransfers: 'Nenhuma transferência neste período',
    noMatches: 'Nenhum resultado encontrado',
    noMatchesHint: 'Período da busca: {{range}}.'
};
