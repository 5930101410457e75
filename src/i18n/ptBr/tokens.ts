import type { tokens as english } from '@/i18n/en/tokens';

export const tokens: typeof english = {
    title: 'Tokens',
    introduction: 'Dispositivos e sessões com acesso à sua conta. Exclua os que você não reconhecer.',
    thisDevice: 'Este dispositivo',
    others: 'Outros',
    noOthers: 'Nenhum outro dispositivo está conectado.',
    empty: 'Nenhum token ativo',
    emptyHint: 'Os dispositivos aparecem aqui após o primeiro acesso.',
    unnamed: 'Dispositivo sem nome',
    created: 'Criado em {{date}}',
    lastUsed: 'Último uso há {{duration}}',
    usedJustNow: 'Último uso agora mesmo',
    neverUsed: 'Nunca usado',
    deleteNamed: 'Excluir {{label}}',
    deleteOthers: 'Excluir os outros tokens',
    deletion: {
        title_one: 'Excluir este token?',
        title_other: 'Excluir {{count}} tokens?',
        message_one: 'O dispositivo será desconectado e deixará de ser lembrado. Sua sessão aqui continua.',
        message_other: 'Os dispositivos serão desconectados e deixarão de ser lembrados. Sua sessão aqui continua.',
        currentWarning:
            'Este é o dispositivo que você está usando. Ao excluir o token, você sai da conta e ele deixa de ser lembrado.',
        moreTokens: 'e mais {{count}}',
        confirm: 'Excluir',
        confirmCurrent: 'Excluir e sair',
        prompt_one: 'Excluir {{label}}',
        prompt_other: 'Excluir {{count}} tokens',
        biometricsFailed: 'Biometria não confirmada. Nada foi excluído.',
        biometricsUnavailable: 'Biometria indisponível. Digite a senha que você usa para entrar.',
        invalidPassword: 'A senha não confere. Digite novamente.',
        usePassword: 'Usar a senha'
    },
    results: {
        deleted_one: 'Token excluído: {{labels}}',
        deleted_other: '{{count}} tokens excluídos',
        signedOut: 'Token excluído. Este dispositivo foi desconectado.',
        notDeleted: 'Não foi possível excluir: {{labels}}',
        alreadyDeleted: 'Exclusão já realizada: {{labels}}',
        unlisted: 'O servidor não confirmou, mas a lista não mostra mais {{labels}}',
        listed: 'O servidor não confirmou, e a lista ainda mostra {{labels}}',
        unverified: 'O servidor não confirmou. Atualize a lista para ver se ela ainda mostra {{labels}}'
    }
};
