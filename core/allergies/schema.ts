import { z } from 'zod';
import * as field from '../api/fields';
import type { Instant } from '../time/instants';

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;
export type Severity = (typeof SEVERITIES)[number];

export type Verdict = 'block' | 'caution' | 'clear' | 'unchecked';

export interface Allergy {
  id: string;
  patientId: string;
  allergen: string;
  /** Set where the allergen is one known ingredient. */
  rxcui: string | null;
  reaction: string;
  severity: Severity;
  enteredBy: string;
  enteredAt: Instant;
  removedAt: Instant | null;
  removedBy: string | null;
  removalReason: string | null;
}

const details = z.object({
  allergen: field.name,
  reaction: field.noteOrBlank,
  severity: field.name.pipe(z.enum(SEVERITIES)),
});

export const allergyInput = details.extend({
  id: field.id,
  patientId: field.id,
  reaction: field.noteOrBlank.default(''),
});
export const allergyEdit = details.partial();

export const gravestAllergyFirst = (a: Allergy, b: Allergy): number =>
  SEVERITIES.indexOf(b.severity) - SEVERITIES.indexOf(a.severity) || a.allergen.localeCompare(b.allergen);
