// Hermes has no Intl.PluralRules, which i18next needs for plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';
import { AGE_THRESHOLD, LANGUAGES, MAX_AGE } from '../constants';
import type { Language, Settings } from '../types';
import { LOCALES } from './formatters';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** The type makes a key that is missing from a language a compile error. */
const TRANSLATIONS: Record<Language, typeof en> = { en, es, fr };

/** `deviceTags` are BCP 47 tags, most preferred first. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceTags: string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  const supportedLanguages = deviceTags.flatMap(tag =>
    LANGUAGES.filter(language => language === tag.split('-')[0]),
  );
  return supportedLanguages[0] ?? 'en';
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: LOCALES[language],
    resources: { [LOCALES[language]]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: {
      // React and the PDF template escape text themselves.
      escapeValue: false,
      defaultVariables: { threshold: AGE_THRESHOLD, maxAge: MAX_AGE },
    },
  });
  return instance;
}
