import type { Instant } from '../time/instants';

export const SEVERITIES = ['mild', 'moderate', 'severe'] as const;

export type Verdict = 'block' | 'caution' | 'clear' | 'unchecked';

export interface Allergy {
  id: string;
  patientId: string;
  allergen: string;
  rxcui: string | null;
  reaction: string;
  severity: (typeof SEVERITIES)[number];
  enteredBy: string;
  enteredAt: Instant;
  removedAt: Instant | null;
}
