// Holds every pair of colours that the app draws to WCAG 2 AA, in every palette.
import { PALETTES, type ColorName } from '../lib/theme/tokens';

const TEXT = 4.5;
const CONTROL = 3;

const GROUNDS: ColorName[] = ['page', 'card', 'well'];
const TINTS: ColorName[] = ['primarySoft', 'lowSoft', 'inRangeSoft', 'highSoft', 'dangerSoft'];

const PAIRS: [foreground: ColorName, backgrounds: ColorName[], least: number][] = [
  ['ink', [...GROUNDS, ...TINTS], TEXT],
  ['muted', [...GROUNDS, ...TINTS], TEXT],
  ['primary', [...GROUNDS, ...TINTS], TEXT],
  ['danger', [...GROUNDS, 'dangerSoft'], TEXT],
  ['low', [...GROUNDS, 'lowSoft'], TEXT],
  ['inRange', [...GROUNDS, 'inRangeSoft'], TEXT],
  ['high', [...GROUNDS, 'highSoft'], TEXT],
  ['onPrimary', ['primary'], TEXT],
  ['onDanger', ['danger'], TEXT],
  ['onUrgent', ['urgent'], TEXT],
  ['onInverse', ['inverse'], TEXT],
  ['outline', GROUNDS, CONTROL],
  ['urgent', ['page', 'card'], CONTROL],
];

function luminance(hex: string): number {
  const linear = (at: number): number => {
    const channel = parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

function contrast(...colors: [string, string]): number {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const results = Object.entries(PALETTES).flatMap(([name, palette]) =>
  PAIRS.flatMap(([foreground, backgrounds, least]) =>
    backgrounds.map((background) => ({
      pair: `${name}: ${foreground} on ${background}`,
      ratio: contrast(palette[foreground], palette[background]),
      least,
    })),
  ),
);

const failures = results.filter(({ ratio, least }) => !(ratio >= least));
for (const { pair, ratio, least } of failures) console.error(`${pair} is ${ratio.toFixed(2)}, below ${least}`);
console.log(`${results.length - failures.length} of ${results.length} colour pairs meet WCAG AA.`);
process.exitCode = failures.length > 0 ? 1 : 0;
