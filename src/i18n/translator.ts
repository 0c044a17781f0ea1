// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';
import { pt } from './pt';

/** The user's favourite among the languages that we speak, with its region. */
export const spokenTag = (languageTags: string[]): string =>
  languageTags.find((tag) => /^(en|pt)(-|$)/.test(tag)) ?? 'en';

export const createTranslator = (tag: string): i18n => {
  const instance = createInstance();
  void instance.init({
    // European rules, in which zero is plural.
    lng: tag.startsWith('pt') ? 'pt-PT' : 'en',
    resources: { en: { translation: en }, 'pt-PT': { translation: pt } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  return instance;
};
