import { membersOf, substanceNamed } from '../drugs/catalogue';
import { identifyMedicine } from '../drugs/medicine';
import type { Resolution } from '../drugs/resolve';
import type { Named } from '../drugs/schema';
import { soundOf } from '../drugs/spelling';
import { fold } from '../text/fold';
import type { Instant } from '../time/instants';
import { identifyAllergen } from './allergens';
import { linkBetween, type Link } from './crossReactions';
import type { Verdict } from './schema';

export interface Checkable {
  allergen: string;
  rxcui?: string | null;
  removedAt?: Instant | null;
}

export interface Conflict<Allergy extends Checkable = Checkable> extends Link {
  allergy: Allergy;
  /** One of the two texts holds a name that was only guessed at. */
  guessed: boolean;
}

export interface AllergyCheck<Allergy extends Checkable = Checkable> {
  verdict: Verdict;
  /** The gravest conflict of each allergy that has one, blocks first. */
  conflicts: Conflict<Allergy>[];
  /** Allergies that could not be ruled out, since part of their text is unknown or ambiguous. */
  unknownAllergies: Allergy[];
  unknownMedicine: boolean;
  /** The ingredients that a misspelt name was taken for; none when it needed no correction. */
  correctedTo: string[];
}

const SHORTEST_NAME = 4;

const rank = ({ level, why }: Link): number => (why === 'sameIngredient' ? 0 : level === 'block' ? 1 : 2);
const gravestFirst = <Item extends Link>(links: Item[]): Item[] => [...links].sort((a, b) => rank(a) - rank(b));

const linksTo = (allergens: string[], ingredient: string): Link[] =>
  gravestFirst(allergens.flatMap((allergen) => linkBetween(allergen, ingredient) ?? []));

function linksToHidden(allergens: string[], { contains }: Resolution): Link[] {
  return contains.flatMap((hidden) => linksTo(allergens, hidden)).map((link) => ({ ...link, why: 'hiddenIngredient' }));
}

/** An order such as "insulin" may be any member of its class: it conflicts when all do, and is in doubt when some do. */
function linksToClass(allergens: string[], classId: string): { links: Link[]; inDoubt: boolean } {
  const byMember = membersOf(classId).map(
    (member) => [member, ...(substanceNamed(member)?.contains ?? [])].flatMap((name) => linksTo(allergens, name))[0],
  );
  const found = gravestFirst(byMember.filter((link) => link !== undefined));
  if (found.length < byMember.length) return { links: [], inDoubt: found.length > 0 };
  return {
    links: found.slice(-1).map((link) => ({ ...link, why: 'anyOfClass', ingredient: classId })),
    inDoubt: false,
  };
}

function mayMeanAConflict(allergens: string[], { ingredients }: Resolution): boolean {
  const meant = allergens.flatMap((allergen) => substanceNamed(allergen)?.mayMean ?? []);
  return ingredients.some((ingredient) => linksTo(meant, ingredient).length > 0);
}

/** What the catalogue lacks is still compared by name. */
function linksByName(allergy: Checkable, allergen: Resolution, medicine: Named, drug: Resolution): Link[] {
  const isIdentical =
    (!allergen.complete && fold(allergy.allergen) === fold(medicine.name)) ||
    (Boolean(allergy.rxcui) && allergy.rxcui === medicine.rxcui);
  // Where both texts name something known, a shared unknown word is a remark and not a name.
  const comparable = allergen.terms.length === 0 || drug.terms.length === 0 ? drug.unknownWords.map(soundOf) : [];
  const shared = allergen.unknownWords.find(
    (word) => word.length >= SHORTEST_NAME && comparable.includes(soundOf(word)),
  );
  const name = isIdentical ? medicine.name : shared;
  return name ? [{ level: 'block', why: 'sameName', allergen: name, ingredient: name, group: name }] : [];
}

/** What the catalogue does not know is `unchecked`, never `clear`. Removed allergies are skipped. */
export function checkAllergies<Allergy extends Checkable>(
  allergies: readonly Allergy[],
  medicine: Named,
): AllergyCheck<Allergy> {
  const drug = identifyMedicine(medicine);
  const found: Conflict<Allergy>[] = [];
  const unknownAllergies: Allergy[] = [];
  let unknownMedicine = !drug.complete;

  for (const allergy of allergies.filter(({ removedAt }) => !removedAt)) {
    const allergen = identifyAllergen(allergy.allergen, allergy.rxcui);
    const allergens = [...allergen.ingredients, ...allergen.classes];
    const ofClasses = drug.classes.map((classId) => linksToClass(allergens, classId));
    const [link] = gravestFirst([
      ...drug.ingredients.flatMap((ingredient) => linksTo(allergens, ingredient)),
      ...linksToHidden(allergens, drug),
      ...ofClasses.flatMap(({ links }) => links),
      ...linksByName(allergy, allergen, medicine, drug),
    ]);
    if (link) found.push({ ...link, allergy, guessed: link.why !== 'sameName' && (allergen.guessed || drug.guessed) });
    const isInDoubt = !allergen.complete || mayMeanAConflict(allergens, drug);
    if (isInDoubt && link?.level !== 'block') unknownAllergies.push(allergy);
    unknownMedicine ||= ofClasses.some(({ inDoubt }) => inDoubt);
  }

  const conflicts = gravestFirst(found);
  const verdict = conflicts[0]?.level ?? (unknownMedicine || unknownAllergies.length > 0 ? 'unchecked' : 'clear');
  return { verdict, conflicts, unknownAllergies, unknownMedicine, correctedTo: drug.corrected ? drug.ingredients : [] };
}
