import type { pix as english } from '@/i18n/en/pix';

export const pix: typeof english = {
    title: 'Pix'
};
