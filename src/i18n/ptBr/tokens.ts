import type { tokens as english } from '@/i18n/en/tokens';

export const tokens: typeof english = {
    title: 'Tokens'
};
