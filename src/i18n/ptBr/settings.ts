import type { settings as english } from '@/i18n/en/settings';

export const settings: typeof english = {
    title: 'Configurações',
    subtitle: 'Conecte-se ao servidor financeiro da empresa.',
    serverAddress: 'Endereço do servidor',
    addressPlaceholder: 'financeiro.suaempresa.com.br',
    addressHint: 'Digite ou cole o endereço informado pela TI, ou o link de configuração de um colega.',
    clearAddress: 'Limpar endereço',
    findDatabases: 'Buscar bases de dados',
    databaseCount_one: '{{count}} base de dados neste servidor',
    databaseCount_other: '{{count}} bases de dados neste servidor',
    searchDatabases: 'Buscar por nome ou ID',
    noDatabaseMatches: 'Nenhuma base de dados corresponde à busca.',
    selectedDatabase: 'Selecionada: {{name}}',
    save: 'Salvar',
    saveFailed:
        'Não foi possível salvar neste celular. As configurações anteriores foram mantidas. Libere espaço e tente novamente.',
    unreadableConfig: 'Não foi possível ler o servidor salvo. Informe o endereço novamente.',
    currentDatabase: 'Base de dados atual',
    savedOn: 'Salva em {{date}}',
    language: 'Idioma',
    languages: {
        system: 'Idioma do celular',
        en: 'English',
        'pt-BR': 'Português'
    },
    version: 'Versão',
    addressErrors: {
        empty: 'Informe o endereço do servidor.',
        tooLong: 'Este texto tem mais de 2.048 caracteres. Cole apenas o endereço.',
        insecure: 'Um endereço http não é seguro. Use o endereço https do servidor.',
        unsupportedScheme: 'O endereço deve começar com https://.',
        credentials: 'O endereço não pode conter usuário nem “@”. Informe apenas o servidor.',
        nonAsciiHost: 'O nome do servidor tem acento ou uma letra que imita outra. Digite-o com letras simples.',
        multipleAddresses: 'Este texto tem mais de um endereço. Deixe apenas o do servidor.',
        wrappedLink:
            'Este link passa por outro site, como um verificador de links de e-mail. Digite o endereço do próprio servidor.',
        partialAddress:
            'O endereço parece dividido, cortado ou misturado a outro texto. Informe apenas o endereço completo.',
        invalid: 'Este endereço não é válido. Ele deve ser como https://financeiro.suaempresa.com.br.',
        invalidLink: 'Este link de configuração está incompleto ou não tem um endereço seguro. Peça um novo.'
    },
    lookupErrors: {
        offline: {
            title: 'Sem conexão',
            message: 'Ative o Wi-Fi ou os dados móveis e tente novamente.'
        },
        unreachable: {
            title: 'Servidor inacessível',
            message: 'Confira o endereço e a VPN. Se estiverem certos, pergunte à TI sobre o certificado do servidor.'
        },
        timeout: {
            title: 'O servidor demorou a responder',
            message: 'Não houve resposta em 20 segundos. Verifique a VPN e tente novamente.'
        },
        notAnApi: {
            title: 'Não há servidor financeiro neste endereço',
            message: 'Outro serviço respondeu. Confira com a TI o final do endereço, como /api.'
        },
        redirected: {
            title: 'Este endereço redireciona',
            message: 'Ele leva a {{url}}. Use esse endereço somente se você o reconhecer.'
        },
        unusableRedirect: {
            title: 'Este endereço redireciona',
            message: 'Ele não leva a um servidor financeiro seguro. Peça à TI o endereço https direto.'
        },
        rejected: {
            title: 'O servidor se recusou a listar as bases de dados',
            message: 'Conecte-se à rede ou à VPN da empresa, ou peça à TI para liberar a lista.'
        },
        serverError: {
            title: 'Erro no servidor',
            message: 'O servidor respondeu com o erro {{status}}. Tente novamente em alguns minutos ou avise a TI.'
        },
        noDatabases: {
            title: 'Nenhuma base de dados neste servidor',
            message: 'Confira o endereço ou peça ao administrador do sistema para liberar uma base.'
        }
    },
    useRedirectTarget: 'Usar esse endereço',
    change: {
        title: 'Trocar a base de dados?',
        message:
            'Isso encerra sua sessão, apaga as listas salvas neste celular e esquece este dispositivo: o código de verificação será pedido novamente.',
        current: 'Atual',
        next: 'Nova',
        confirm: 'Trocar base'
    },
    share: {
        title: 'Configurar para um colega',
        message:
            'Peça que leia este código com a câmera do celular, ou envie o link. Ele contém apenas o endereço e a base de dados.',
        qrCode: 'QR code do link de configuração',
        copyLink: 'Copiar link',
        linkCopied: 'Link copiado'
    },
    link: {
        title: 'Link de configuração de {{host}}',
        message: 'Nada foi enviado nem salvo. Se este é o servidor da sua empresa, toque em Buscar bases de dados.',
        databaseMissing: 'A base de dados do link, {{id}}, não está neste servidor. Escolha uma abaixo.'
    }
};
