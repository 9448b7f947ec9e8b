import type { diet as english } from '../en/diet';

export const diet: typeof english = {
  slot: {
    breakfast: 'Desayuno',
    lunch: 'Almuerzo',
    dinner: 'Cena',
    snack: 'Merienda',
  },
  errors: {},
};
