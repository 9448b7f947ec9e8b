/** The product's mark, a home that holds a drop, as one even-odd path in a 100 × 100 box. */
export const EMBLEM_PATH = [
  'M45.5 20.6a7 7 0 0 1 9 0l22 18.4a7 7 0 0 1 2.5 5.4V72a7 7 0 0 1-7 7H28a7 7 0 0 1-7-7V44.4a7 7 0 0 1 2.5-5.4z',
  'M50 36c-5 6.5-12.5 14-12.5 22a12.5 12.5 0 0 0 25 0c0-8-7.5-15.5-12.5-22z',
].join('');
