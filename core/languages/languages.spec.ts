import { expect, it } from 'vitest';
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
