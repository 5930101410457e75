import type { common as english } from '@/i18n/en/common';

export const common: typeof english = {
    back: 'Voltar',
    done: 'Fechar',
    cancel: 'Cancelar',
    dismiss: 'Dispensar',
    retry: 'Atualizar',
    tryAgain: 'Tentar novamente',
    loading: 'Carregando',
    search: 'Buscar',
    clearSearch: 'Limpar busca',
    password: 'Senha',
    showPassword: 'Mostrar senha',
    hidePassword: 'Ocultar senha',
    copy: 'Copiar {{label}}',
    attemptsRemaining_one: 'Resta {{count}} tentativa',
    attemptsRemaining_other: 'Restam {{count}} tentativas',
    copied: 'Copiado',
    offline: 'Sem conexão',
    refreshFailed: 'Não atualizado',
    refreshing: 'Atualizando',
    dataFrom: 'Dados de {{time}}',
    switchCompany: 'Trocar de empresa',
    durations: {
        second_one: '{{count}} segundo',
        second_other: '{{count}} segundos',
        minute_one: '{{count}} minuto',
        minute_other: '{{count}} minutos',
        hour_one: '{{count}} hora',
        hour_other: '{{count}} horas',
        day_one: '{{count}} dia',
        day_other: '{{count}} dias'
    },
    today: 'Hoje',
    yesterday: 'Ontem',
    tomorrow: 'Amanhã'
};
