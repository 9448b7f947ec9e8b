import { expect, it } from 'vitest';
import { i18n } from '.';
import { en } from './en';
import { es } from './es';

const placeholders = (text) => [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();

const outline = (texts) =>
  Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [
      key,
      typeof text === 'string' ? text && placeholders(text) : outline(text),
    ]),
  );

it('has every text in Spanish, with the same placeholders', () => {
  expect(outline(es)).toEqual(outline(en));
});

it('defines each error code once', () => {
  const { errors, ...subjects } = en;
  const codes = Object.values(subjects).flatMap((subject) => Object.keys(subject.errors));
  expect(codes.sort()).toEqual(Object.keys(errors).sort());
});

it.each([
  ['en', 'Today, 08:30', 'today, 08:30'],
  ['en', 'Wed 6 Jan, 08:30', 'Wed 6 Jan, 08:30'],
  ['es', 'Mañana, 08:30', 'mañana, 08:30'],
])('writes a day inside a sentence in %s: %s', (language, moment, written) => {
  expect(i18n.services.interpolator.interpolate('{{moment, midSentence}}', { moment }, language, {})).toBe(written);
});
