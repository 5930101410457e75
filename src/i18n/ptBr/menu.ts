import type { menu as english } from '@/i18n/en/menu';

export const menu: typeof english = {
    logout: 'Sair',
    openMenu: 'Abrir menu'
};
