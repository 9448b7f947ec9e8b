import type { Config } from 'tailwindcss';
import { colorVariable, kebabCase, MAX_WIDTH, PALETTES, RADIUS, TOUCH_TARGET } from './lib/theme/tokens';

const px = (size: number): string => `${size}px`;

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [kebabCase(name), `var(${colorVariable(name)})`]),
);

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's typings declare no module
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      spacing: { touch: px(TOUCH_TARGET) },
      borderRadius: { card: px(RADIUS.card), field: px(RADIUS.field) },
      maxWidth: { page: px(MAX_WIDTH.page), sheet: px(MAX_WIDTH.sheet) },
    },
  },
} satisfies Config;
