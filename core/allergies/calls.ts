import { z } from 'zod';
import { answers, defineCall, defineChange, defineCreate, defineList, type Page } from '../api/call';
import * as field from '../api/fields';
import { Refusal } from '../api/refusal';
import type { Drug } from '../drugs/schema';
import { codeOfAllergen } from './allergens';
import type { Level, Why } from './crossReactions';
import { allergyEdit, allergyInput, type Verdict } from './schema';

export const MAX_ALLERGENS = 100;

export interface CheckAnswer {
  verdict: Verdict;
  reasons: { allergen: string; level: Level; why: Why; ingredient: string; message: string }[];
  unknownAllergens: string[];
  unknownMedicine: boolean;
}

export const allergyCalls = {
  searchDrugs: defineCall({
    method: 'GET',
    path: '/drugs',
    summary: 'Search the catalogue, best match first',
    access: 'staff',
    query: z.object({ q: field.nameOrBlank }),
    answer: answers<Page<Drug>>(),
  }),
  checkAllergens: defineCall({
    method: 'POST',
    path: '/allergy-checks',
    summary: 'Check a medicine against allergens; nothing is stored',
    access: 'staff',
    body: z.object({ allergens: z.array(field.name).max(MAX_ALLERGENS), medicine: field.name }),
    answer: answers<CheckAnswer>(),
  }),
  listAllergies: defineList('allergy', '/allergies', "The allergies of the caller's patients"),
  addAllergy: defineCreate({
    creates: 'allergy',
    path: '/allergies',
    summary: 'Record an allergy and recheck current medicines',
    body: allergyInput,
    build: (input, { staffId, at }) => ({
      ...input,
      rxcui: codeOfAllergen(input.allergen),
      enteredBy: staffId,
      enteredAt: at,
      removedAt: null,
      removedBy: null,
      removalReason: null,
    }),
  }),
  editAllergy: defineChange({
    subject: 'allergy',
    method: 'PATCH',
    path: '/allergies/:id',
    summary: 'Change an allergy and recheck current medicines',
    body: allergyEdit,
    apply(fields, allergy) {
      if (allergy.removedAt) throw new Refusal('allergy_removed', { status: 409 });
      return { ...fields, ...(fields.allergen && { rxcui: codeOfAllergen(fields.allergen) }) };
    },
  }),
  removeAllergy: defineChange({
    subject: 'allergy',
    method: 'POST',
    path: '/allergies/:id/removal',
    summary: 'Take an allergy off the list, keeping who, when and why',
    body: z.object({ reason: field.note }),
    apply: ({ reason }, allergy, { staffId, at }) =>
      allergy.removedAt ? {} : { removedAt: at, removedBy: staffId, removalReason: reason },
  }),
};
