import type { Wording } from '../languages/wording';
import { dosesOf } from './doses';
import { firstPage } from './firstPage';
import { logbook } from './logbook';
import { markup } from './markup';
import { overview } from './overview';
import type { Report } from './schema';
import { stylesFor, type PrintColors } from './styles';
import { describeDates } from './wording';

/** One self-contained page of HTML: it loads nothing, so it prints without a connection. */
export function reportHtml(report: Report, wording: Wording, colors: PrintColors): string {
  const doses = dosesOf(report);
  return markup`<!doctype html><html lang="${wording.language}"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${report.patient.name}, ${describeDates(report, wording)}</title>
    <style>${stylesFor(colors)}</style></head>
    <body>${firstPage(report, doses, wording)}${overview(report, wording)}${logbook(report, doses, wording)}</body></html>`
    .source;
}
