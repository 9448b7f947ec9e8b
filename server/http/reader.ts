import type { FastifyRequest } from 'fastify';
import type { TFunction } from 'i18next';
import { i18n, languageFor, LANGUAGES, type Language } from '../../core/languages';

export interface Reader {
  language: Language;
  t: TFunction;
}

const READERS = new Map(LANGUAGES.map((language) => [language, { language, t: i18n.getFixedT(language) }]));

export const readerOf = (request: FastifyRequest): Reader =>
  READERS.get(languageFor(request.headers['accept-language'])) as Reader;
