import type { auth as english } from '@/i18n/en/auth';

export const auth: typeof english = {
    tagline: 'Sua tesouraria, onde você estiver',
    username: 'Usuário',
    usernameRequired: 'Informe seu usuário.',
    passwordRequired: 'Informe sua senha.',
    inputTooLong: 'Há mais de 1.024 caracteres. Confira o que você colou.',
    signIn: 'Entrar',
    invalidCredentials: 'Usuário ou senha incorretos',
    retryIn: 'Tente novamente em {{time}}',
    rateLimited: 'Muitas tentativas',
    sessionNotSaved: 'O celular não conseguiu salvar sua sessão. Você precisará entrar novamente na próxima vez.',
    clockPastExpiry: 'O relógio do celular está muito adiantado. Ative data e hora automáticas e entre novamente.',
    deviceNotRemembered: 'Não foi possível lembrar este dispositivo. O código será pedido na próxima vez.',
    code: {
        title: 'Verificação em duas etapas',
        step: 'Etapa 2 de 2',
        instruction: 'Digite o código de 6 dígitos do seu aplicativo autenticador para',
        label: 'Código de verificação',
        remember: 'Lembrar este dispositivo',
        rememberHint: 'Sem código no próximo acesso',
        paste: 'Colar código',
        verifying: 'Verificando o código…',
        notACode: 'Isso não é um código de 6 dígitos. Copie apenas o código do aplicativo autenticador.',
        incorrect: 'Código incorreto',
        tooManyAttempts: 'Cinco códigos incorretos. Entre novamente para tentar outra vez.',
        challengeExpired: 'A verificação demorou demais e expirou. Entre novamente.',
        alreadyUsed: 'Cada código vale só uma vez. Espere o aplicativo autenticador mostrar o próximo.',
        notChecked: 'Não foi possível verificar o código, e isso não contou como tentativa.',
        trustRejected: 'O servidor não reconhece mais este dispositivo e por isso pede o código novamente.',
        clockBehind: 'O relógio do celular está {{duration}} atrasado. Ative data e hora automáticas.',
        clockAhead: 'O relógio do celular está {{duration}} adiantado. Ative data e hora automáticas.'
    },
    help: {
        title: 'Ajuda',
        source: {
            title: 'De onde vem o código',
            message:
                'Abra o aplicativo autenticador que você configurou com a empresa, como o Google ou o Microsoft Authenticator. O código muda a cada 30 segundos e nunca chega por SMS.'
        },
        rejected: {
            title: 'O código não é aceito',
            message: 'Use o código desta conta e ative data e hora automáticas no celular que mostra o código.'
        },
        lost: {
            title: 'Perdeu o autenticador?',
            message:
                'Peça ao administrador do sistema para redefinir sua verificação em duas etapas. Nunca informe um código a ninguém.'
        }
    }
};
