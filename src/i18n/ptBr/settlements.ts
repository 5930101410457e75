import type { settlements as english } from '@/i18n/en/settlements';

export const settlements: typeof english = {
    title: 'Agendamentos baixados',
    detailTitle: 'Baixa',
    searchLabel: 'Descrição ou agendamento',
    empty: 'Nenhuma baixa neste período',
    snapshotSearch: 'Sem conexão, só os resultados de “{{text}}” estão disponíveis.',
    settledOn: 'Baixa feita em {{date}}',
    linkedSchedule: 'Agendamento',
    company: 'Empresa',
    accountFilter: {
        title: 'Filtrar por conta',
        label: 'Conta: {{account}}',
        placeholder: 'Banco, agência ou número',
        all: 'Todas as contas',
        applied: 'A lista está filtrada pela conta “{{account}}”.',
        clear: 'Ver todas as contas'
    },
    attachments: {
        count_one: '{{count}} anexo',
        count_other: '{{count}} anexos',
        none: 'Sem anexos',
        unknownType: 'Arquivo',
        megabytes: '{{integer}},{{fraction}} MB',
        download: 'Abrir anexo {{name}}',
        downloading: 'Carregando {{name}}',
        cancel: 'Cancelar download de {{name}}',
        ready: 'Pronto. Toque para abrir.',
        open: 'Abrir {{name}}',
        tooLarge: 'Este anexo tem mais de {{limit}} MB. Abra-o no sistema financeiro.',
        interrupted: 'O download foi interrompido. Confira sua conexão e o espaço livre no celular.',
        invalidFile: 'O servidor enviou um arquivo incompleto ou diferente. Tente novamente ou avise a TI.',
        shareFailed: 'O celular não conseguiu abrir o anexo. Tente novamente.'
    },
    cancellation: {
        start: 'Cancelar baixa',
        reason: 'Motivo',
        reasonPlaceholder: 'Por que a baixa será cancelada?',
        reasonLength: '{{length}} de {{limit}} caracteres',
        reasonTooShort: 'Escreva pelo menos {{limit}} caracteres.',
        reasonTooLong: 'O motivo tem {{length}} caracteres. Reduza para {{limit}}.',
        continue: 'Continuar',
        confirmTitle: 'Cancelar esta baixa?',
        warning: 'Cancelar a baixa não estorna o pagamento.',
        confirm: 'Confirmar'
    }
};
