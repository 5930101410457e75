// Hermes has no Intl.PluralRules, which i18next needs for plurals.
import 'intl-pluralrules';
import 'dayjs/locale/pt-br';

import { createInstance, type i18n } from 'i18next';

import { en } from './en/resources';
import { ptBr } from './ptBr/resources';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export const LANGUAGE_PREFERENCES = ['system', 'en', 'pt-BR'] as const;

export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
type Language = Exclude<LanguagePreference, 'system'>;

/** `system` resolves to the first of `languageTags` that the app has, or else to English. */
export function resolveLanguage(preference: LanguagePreference, languageTags: string[]): Language {
    if (preference !== 'system') {
        return preference;
    }
    return languageTags.find((tag) => /^(en|pt)\b/.test(tag))?.startsWith('pt') ? 'pt-BR' : 'en';
}

export function createI18n(language: Language): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        fallbackLng: 'en',
        resources: { en: { translation: en }, 'pt-BR': { translation: ptBr } },
        initAsync: false,
        // React Native renders text, never markup.
        interpolation: { escapeValue: false }
    });
    return instance;
}
