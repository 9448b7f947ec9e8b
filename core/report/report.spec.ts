import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import {
  CONVENTIONS,
  dateOn,
  doseMark,
  english,
  NOW,
  on,
  order,
  range,
  reading,
  routine,
  weight,
} from '../../tests/support/insights';
import { COLORS, NO_RECORDS, reportOf } from '../../tests/support/report';
import { wordingFor } from '../languages/wording';
import { acceptDates, lastDates } from './compile';
import { readingsCsv } from './csv';
import { reportHtml } from './document';
import { fileNameOf } from './wording';

const htmlOf = (...report: Parameters<typeof reportOf>) => reportHtml(reportOf(...report), english, COLORS);
const pagesOf = (html) =>
  html
    .split('<section>')
    .slice(1)
    .map((page) => page.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '));
const rowsOf = (report, wording = english) => Papa.parse<any>(readingsCsv(report, wording), { header: true }).data;

describe('the first page', () => {
  const insulin = order('Insulin glargine', ['21:00'], { dose: '18 units' });
  const marks = range(-40, -1)
    .filter((day) => day !== -3)
    .map((day) => doseMark(insulin, on(day, 21)));
  const contents = {
    medications: [insulin, order('Old Medicine', ['08:00'], { stoppedAt: on(-50) })],
    reading: routine(),
  };

  it('tells a crew who it is, the allergies, the risk of a low and the last dose', () => {
    const allergies = [{ allergen: 'Penicillin', reaction: 'hives', severity: 'severe', removedAt: null }];
    const [page] = pagesOf(htmlOf({ ...contents, doseMark: marks }, { allergies }));
    expect(page).toContain('Test Patient Born 17 May 1940 (age 86)');
    expect(page).toContain('Allergies: Penicillin (severe: hives)');
    expect(page).toContain('can cause low glucose: Insulin glargine');
    expect(page).toContain('Insulin glargine 18 units 21:00 28 Feb, 21:00 92% (12/13)');
    expect(page).not.toContain('Old Medicine');
  });

  it('never presents unrecorded allergies as none', () => {
    expect(pagesOf(htmlOf({}))[0]).toContain('Allergies: Not recorded');
    expect(pagesOf(htmlOf({ patient: { noKnownAllergies: true } }))[0]).toContain('Allergies: None known');
  });

  it('says what is missing without the server, and does not count unknown doses as missed', () => {
    const held = { ...contents, doseMark: marks.slice(-14) };
    const [page, , logbook] = pagesOf(htmlOf(held, { ...lastDates(30, dateOn(0)), fetched: null }));
    expect(page).toContain('The period is incomplete: readings before 2 Feb 2027 may be missing');
    expect(page).toContain('93% (13/14)');
    expect(logbook.match(/Missed/g)).toHaveLength(1);
  });
});

it('joins the server’s records with waiting ones, and leaves out errors and other days', () => {
  const [sent, mistake, waiting] = [111, 555, 133].map((value, index) => reading(on(-3, index), value));
  const fetched = { ...NO_RECORDS, reading: [sent, mistake] };
  const report = reportOf(
    { reading: [sent, { ...mistake, retractedAt: NOW }, waiting, reading(on(-20), 99)] },
    { fetched },
  );
  expect(rowsOf(report).map(({ Value }) => Value)).toEqual(['111', '133']);
  expect(pagesOf(reportHtml(report, english, COLORS)).join()).not.toContain('555');
});

it('marks a weight that passed its limit, on the first page and in the logbook', () => {
  const [page, , logbook] = pagesOf(htmlOf({ reading: [weight(-4, 70), weight(-1, 73)] }));
  expect([page, logbook]).toEqual(Array(2).fill(expect.stringMatching(/73\.0 kg ▲/)));
  expect(logbook).not.toMatch(/70\.0 kg ▲/);
});

it('keeps any name or note as text in the page', () => {
  const tagsWith = (text) => {
    const contents = {
      patient: { name: text, room: text, guardianName: text },
      medications: [order(text, ['08:00'], { dose: text })],
      reading: [reading(on(-1), 120, { note: text })],
    };
    const allergies = [{ allergen: text, reaction: text, severity: 'mild', removedAt: null }];
    return htmlOf(contents, { allergies }).match(/<[^>]*>/g);
  };
  const pieces = fc.constantFrom('<script>', '</title>', '"', "'", '&', '{{name}}', '$t(common.save)', '<!--', 'x');
  fc.assert(
    fc.property(
      fc.string({ unit: pieces, minLength: 1 }),
      (text) => void expect(tagsWith(text)).toEqual(tagsWith('x')),
    ),
    { numRuns: 30 },
  );
});

describe('the CSV', () => {
  it("uses the facility's clock and units, and gives HI no number", () => {
    const facility = { ...CONVENTIONS, name: 'Test Home', timeZone: 'America/Chicago', glucoseUnit: 'mmol/L' } as const;
    const readings = [
      reading(on(-1, 2), 180, { context: 'fasting' }),
      reading(on(-1, 3), 600, { beyondRange: 'high' }),
    ];
    expect(rowsOf(reportOf({ reading: readings }, { facility }), wordingFor('en', facility))).toMatchObject([
      { Date: '2027-02-27', Time: '20:00', Value: '10', Unit: 'mmol/L', Context: 'Fasting' },
      { Value: '', 'Beyond the meter’s range': 'HI' },
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1\nA2', ' =1'])('keeps %j from running as a formula', (text) => {
    const [row] = rowsOf(reportOf({ patient: { name: text }, reading: [reading(on(-1), 120, { note: text })] }));
    expect([row.Patient, row.Note]).toEqual([`'${text}`, `'${text}`]);
  });
});

it('names files with plain letters only', () => {
  expect(fileNameOf(reportOf({ patient: { name: '../José O’Test' } }), 'pdf')).toMatch(
    /^jose_o_?test_2027-02-16_2027-03-01\.pdf$/,
  );
});

it('refuses a period that is unfinished, backwards, in the future or over 366 days', () => {
  const choosing = (first, last) => () => acceptDates({ first, last }, '2027-03-01');
  expect(choosing('2026-03-01', '2027-03-01')).not.toThrow();
  expect(choosing('2026-02-28', '2027-03-01')).toThrow('period_too_long');
  expect(choosing('2027-02-02', '2027-02-01')).toThrow('ends_before_start');
  expect(choosing('2027-02-02', '2027-03-02')).toThrow('in_the_future');
  expect(choosing('', '2027-03-01')).toThrow('invalid_date');
});
