import type { allergies as english } from '../en/allergies';

export const allergies: typeof english = {
  errors: {},
};
