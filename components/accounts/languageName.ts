import { i18n, type Language } from '../../core/languages';

/** A language's name in that language, so that its readers can find it. */
export const languageName = (language: Language): string => i18n.getFixedT(language)('accounts.languageName');
