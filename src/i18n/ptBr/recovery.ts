import type { recovery as english } from '@/i18n/en/recovery';

export const recovery: typeof english = {
    storage: {
        title: 'O Rubrica não conseguiu ler seus dados',
        message: 'Nada foi apagado. Tente novamente ou reinicie o celular.'
    },
    crash: {
        title: 'Algo deu errado',
        message: 'Se você estava aprovando ou pagando, confira a situação antes de tentar novamente.'
    },
    restart: 'Reabrir o Rubrica'
};
