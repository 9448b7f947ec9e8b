import type { Language } from '../languages';

export type Translated = Record<Language, string>;

/** A medicine as an order names it. */
export interface Named {
  name: string;
  rxcui?: string | null;
}

/** A search result. */
export interface Drug {
  rxcui: string | null;
  name: string;
  ingredients: string[];
  precautions: string;
}

/** An active ingredient, or an allergen that is no medicine. Its name is its id. */
export interface Substance {
  name: string;
  rxcui?: string;
  classes?: string[];
  /** International and Spanish names, salts with a name of their own, abbreviations. */
  names?: string[];
  brands?: string[];
  precautions?: string[];
  /** What every make holds without naming it as an active ingredient. */
  contains?: string[];
  /** What people often mean when they name it as an allergen: sulfur for sulfa. */
  mayMean?: string[];
}

/** A combination, or a brand that differs from its plain ingredient. */
export interface Product extends Pick<Substance, 'names' | 'brands' | 'contains'> {
  ingredients: string[];
}

export interface DrugClass {
  id: string;
  label: Translated;
  /** Wider classes that hold every member of this one. */
  classes?: string[];
  names?: string[];
  precautions?: string[];
}

/** What a name stands for. A word that says nothing about the substance stands for nothing. */
export interface Meaning {
  ingredients: string[];
  classes: string[];
  contains: string[];
}
