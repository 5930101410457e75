import type { errors as english } from '@/i18n/en/errors';

export const errors: typeof english = {
    rejected: {
        title: 'Solicitação recusada',
        message: 'O servidor recusou a solicitação (erro {{status}}).'
    },
    sessionExpired: {
        title: 'Sessão expirada',
        message: 'Entre novamente.'
    },
    unreachable: {
        title: 'Servidor inacessível',
        message: 'Verifique sua conexão e a VPN.'
    },
    timeout: {
        title: 'O servidor demorou a responder',
        message: 'Verifique sua conexão e a VPN e tente novamente.'
    },
    redirected: {
        title: 'O endereço do servidor mudou',
        message: 'Peça o novo endereço à TI e atualize-o em Configurações.'
    },
    httpError: {
        title: 'Erro no servidor',
        message: 'O servidor respondeu com o erro {{status}}. Tente novamente em alguns minutos ou avise a TI.'
    },
    invalidResponse: {
        title: 'Resposta inesperada',
        message: 'O servidor enviou algo que o Rubrica não consegue ler. Tente novamente ou avise a TI.'
    },
    tooManyRows: {
        title: 'Muitos registros',
        message: 'Este período tem mais de 10.000 registros. Escolha um período menor.'
    },
    offline: {
        title: 'Sem conexão',
        message: 'Esta lista não está salva neste celular. Verifique sua conexão e a VPN.'
    },
    forbidden: {
        title: 'Sem acesso',
        message: 'Seu perfil não permite isso. Fale com o administrador do sistema.'
    }
};
