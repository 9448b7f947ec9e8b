import { Refusal } from '../api/refusal';

/** Reads a number as typed, with a decimal point or comma. Anything doubtful is refused, never repaired. */
export function readTypedNumber(typed: string, field: string): number {
  const text = typed.trim().replace('\u2212', '-');
  if (!text) throw new Refusal('required', { field });
  if (!/^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/.test(text)) throw new Refusal('not_a_number', { field, values: { text } });
  if (/^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text)) throw new Refusal('ambiguous_number', { field, values: { text } });
  return Number(text.replace(',', '.'));
}
