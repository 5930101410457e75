import type { appLock as english } from '@/i18n/en/appLock';

export const appLock: typeof english = {
    unlock: 'Desbloquear'
};
