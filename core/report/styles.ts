import { Markup } from './markup';

export type PrintColors = Record<
  'ink' | 'muted' | 'line' | 'well' | 'primary' | 'low' | 'lowSoft' | 'inRange' | 'inRangeSoft' | 'high' | 'highSoft',
  string
>;

export const PAGE_MARGIN_PT = 36;

/** Sized so that the first page holds 20 medicines on both Letter and A4. */
export const stylesFor = (color: PrintColors): Markup =>
  new Markup(`
@page { margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; font: 11.5px/1.3 Inter, -apple-system, Roboto, Arial, sans-serif; color: ${color.ink}; overflow-wrap: anywhere; }
h1, h2, h3, p { margin: 0; }
h1 { font-size: 26px; line-height: 1.15; }
h2 { margin: 12px 0 5px; font-size: 11px; letter-spacing: 0.8px; text-transform: uppercase; color: ${color.primary}; break-after: avoid; }
h3 { font-size: 11px; margin: 8px 0 2px; }
section + section { break-before: page; page-break-before: always; }
.masthead { display: flex; justify-content: space-between; gap: 16px; padding-bottom: 4px; margin-bottom: 8px; border-bottom: 2px solid ${color.primary}; font-size: 10.5px; }
.masthead > :last-child { text-align: right; }
.muted { color: ${color.muted}; }
.small { font-size: 10px; }
.lead { font-size: 13px; margin-top: 2px; }
.box { margin-top: 7px; padding: 6px 10px; border-radius: 8px; border: 1px solid ${color.line}; break-inside: avoid; }
.box.danger { border: 2px solid ${color.high}; background: ${color.highSoft}; font-size: 13px; }
.box.warning { border-color: ${color.low}; background: ${color.lowSoft}; }
.row { display: flex; gap: 7px; break-inside: avoid; }
.row > * { flex: 1; min-width: 0; }
.tile { padding: 6px 10px; border-radius: 8px; background: ${color.well}; }
.tile b { display: block; font-size: 17px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th, td { padding: 2.5px 6px 2.5px 0; text-align: left; vertical-align: top; border-bottom: 1px solid ${color.line}; }
thead th { font-size: 10px; color: ${color.muted}; }
tr, .finding, figure { break-inside: avoid; page-break-inside: avoid; }
.logbook { font-size: 10px; }
.logbook .entry { white-space: nowrap; }
.logbook .title { padding: 0; border: 0; font-weight: normal; color: ${color.ink}; }
.finding { display: flex; gap: 10px; padding: 4px 0; border-bottom: 1px solid ${color.line}; }
.finding > :first-child { flex: 0 0 100px; }
.low { color: ${color.low}; font-weight: bold; }
.high { color: ${color.high}; font-weight: bold; }
figure { margin: 0; }
svg { display: block; width: 100%; }
svg text { font-size: 10px; fill: ${color.muted}; }
svg .grid { stroke: ${color.line}; }
svg .band { fill: ${color.inRangeSoft}; }
svg polyline { stroke: ${color.muted}; stroke-width: 0.6; fill: none; }
svg .mark { fill: ${color.inRange}; }
svg .mark.low { fill: ${color.low}; }
svg .mark.high { fill: ${color.high}; }
`);
