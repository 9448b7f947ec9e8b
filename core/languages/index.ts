import { createInstance } from 'i18next';
import { en, type Texts } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The supported language nearest to a tag such as `es-MX`. */
export const languageFor = (tag: string | null | undefined): Language =>
  LANGUAGES.find((language) => tag?.toLowerCase().startsWith(language)) ?? 'en';

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, es: { translation: es } },
  // React and the report escape for themselves.
  interpolation: { escapeValue: false },
});

// `{{moment, midSentence}}` gives "today, 08:30", and leaves "Wed 6 Jan, 08:30" as it is.
i18n.services.formatter?.add('midSentence', (text: string, language) => {
  const { today, yesterday, tomorrow } = { en, es }[languageFor(language)].common;
  return [today, yesterday, tomorrow].some((word) => text.startsWith(word)) ? text.toLowerCase() : text;
});
