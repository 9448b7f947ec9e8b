import type { Wording } from '../languages/wording';
import { breachesOf, type Limits } from '../vitals/limits';
import type { Reading } from '../vitals/schema';
import { markup, type Content, type Markup } from './markup';

const ARROWS = { low: '▼', high: '▲' };

export const masthead = (left: Content, right: Content): Markup =>
  markup`<div class="masthead"><b>${left}</b><span class="muted">${right}</span></div>`;

export const tile = (label: string, figure: Content, detail?: Content): Markup =>
  markup`<div class="tile"><span class="muted small">${label}</span><b>${figure}</b><span class="muted small">${detail}</span></div>`;

/** Out of range shows as an arrow as well as a colour, because reports are faxed. */
export function flagged(text: string, reading: Reading, limits: Limits): Markup {
  const breaches = breachesOf(reading, limits);
  const arrows = breaches.map(({ direction }) => `\u00A0${ARROWS[direction]}`);
  return markup`<span class="${breaches[0]?.direction}">${text}${arrows}</span>`;
}

export const arrowKey = ({ t, facility }: Wording): string =>
  t('report.arrows', { ...ARROWS, unit: facility.glucoseUnit });
