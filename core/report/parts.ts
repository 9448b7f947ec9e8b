import type { Wording } from '../languages/wording';
import { breachesOf } from '../vitals/limits';
import type { Reading } from '../vitals/schema';
import { markup, type Content, type Markup } from './markup';
import type { Report } from './schema';

const ARROWS = { low: '▼', high: '▲' };

export const masthead = (left: Content, right: Content): Markup =>
  markup`<div class="masthead"><b>${left}</b><span class="muted">${right}</span></div>`;

export const tile = (label: string, figure: Content, detail?: Content): Markup =>
  markup`<div class="tile"><span class="muted small">${label}</span><b>${figure}</b><span class="muted small">${detail}</span></div>`;

/** Out of range shows as an arrow as well as a colour, because reports are faxed. */
export function flagged(text: string, reading: Reading, { patient, records, chart }: Report): Markup {
  const history = reading.metric === 'weight' ? [...records.reading, ...chart.reading] : [];
  const breaches = breachesOf(reading, patient.limits, history);
  const arrows = breaches.map(({ direction }) => `\u00A0${ARROWS[direction]}`);
  return markup`<span class="${breaches[0]?.direction}">${text}${arrows}</span>`;
}

export const arrowKey = ({ t, facility }: Wording): string =>
  t('report.arrows', { ...ARROWS, unit: facility.glucoseUnit });
