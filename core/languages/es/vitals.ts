import type { vitals as english } from '../en/vitals';

export const vitals: typeof english = {
  metric: {
    glucose: 'Glucosa',
    bp: 'Presión arterial',
    weight: 'Peso',
  },
  beyondRange: {
    high: 'HI',
    low: 'LO',
  },
  context: {
    fasting: 'En ayunas',
    'pre-meal': 'Antes de comer',
    'post-meal': 'Después de comer',
    random: 'Aleatoria',
  },
  errors: {},
};
