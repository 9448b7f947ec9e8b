import type { Language } from '../languages';
import { classWithId } from './catalogue';
import type { Meaning } from './schema';

/** A class in the reader's language. A substance keeps its one name. */
export const labelOf = (id: string, language: Language): string => classWithId(id)?.label[language] ?? id;

export const namesIn = ({ ingredients, classes }: Omit<Meaning, 'contains'>, language: Language): string =>
  [...ingredients, ...classes].map((id) => labelOf(id, language)).join(', ');
