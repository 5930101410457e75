import type { appLock as english } from '@/i18n/en/appLock';

export const appLock: typeof english = {
    title: 'Acesso protegido',
    message: 'Use seu rosto ou sua digital para continuar.',
    unavailable:
        'A biometria está indisponível ou mudou neste celular desde que você entrou. Entre novamente com sua senha.',
    prompt: 'Desbloquear o Rubrica',
    unlock: 'Desbloquear',
    unseenResult:
        'O Rubrica foi bloqueado antes de mostrar o resultado da sua última operação. Entre e confira a situação dela.',
    signInAgain: 'Entrar novamente'
};
