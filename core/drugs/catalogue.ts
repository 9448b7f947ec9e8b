import { remembering } from '../remembering';
import allergens from './data/allergens.json';
import classes from './data/classes.json';
import brain from './data/ingredients/brain.json';
import diabetes from './data/ingredients/diabetes.json';
import digestion from './data/ingredients/digestion.json';
import heart from './data/ingredients/heart.json';
import hormones from './data/ingredients/hormones.json';
import immunity from './data/ingredients/immunity.json';
import infection from './data/ingredients/infection.json';
import lungs from './data/ingredients/lungs.json';
import nutrition from './data/ingredients/nutrition.json';
import pain from './data/ingredients/pain.json';
import skinAndEyes from './data/ingredients/skinAndEyes.json';
import precautions from './data/precautions.json';
import products from './data/products.json';
import type { DrugClass, Product, Substance, Translated } from './schema';

/** Where search finds several equally good names, this order decides. */
export const INGREDIENTS: Substance[] = [
  ...diabetes,
  ...heart,
  ...pain,
  ...infection,
  ...brain,
  ...digestion,
  ...lungs,
  ...hormones,
  ...nutrition,
  ...skinAndEyes,
  ...immunity,
];
export const OTHER_ALLERGENS: Substance[] = allergens;
export const PRODUCTS: Product[] = products;
export const CLASSES: DrugClass[] = classes;
export const PRECAUTIONS: Record<string, Translated> = precautions;

/** Defers building an index to its first use, so that the catalogue adds nothing to the app's start. */
export function lazily<Index>(build: () => Index): () => Index {
  let index: Index | undefined;
  return () => (index ??= build());
}

const substances = lazily(() => new Map([...INGREDIENTS, ...OTHER_ALLERGENS].map((entry) => [entry.name, entry])));
const codes = lazily(() => new Map(INGREDIENTS.map((entry) => [entry.rxcui, entry])));
const classesById = lazily(() => new Map(CLASSES.map((entry) => [entry.id, entry])));

export const substanceNamed = (name: string): Substance | undefined => substances().get(name);
export const ingredientCoded = (rxcui: string): Substance | undefined => codes().get(rxcui);
export const classWithId = (id: string): DrugClass | undefined => classesById().get(id);

export const distinct = <Item>(items: Item[]): Item[] => [...new Set(items)];

const lineages = remembering<string[]>(INGREDIENTS.length + OTHER_ALLERGENS.length + CLASSES.length);

/** A substance's name or a class's id, then every class that holds it, nearest first. */
export const lineageOf = (id: string): readonly string[] =>
  lineages(id, () => {
    const parents = (substanceNamed(id) ?? classWithId(id))?.classes ?? [];
    return distinct([id, ...parents.flatMap(lineageOf)]);
  });

const members = lazily(() => {
  const byClass = new Map(CLASSES.map(({ id }): [string, string[]] => [id, []]));
  for (const name of substances().keys()) for (const id of lineageOf(name)) byClass.get(id)?.push(name);
  return byClass;
});

export const membersOf = (classId: string): string[] => members().get(classId) ?? [];
