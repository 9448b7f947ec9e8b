export const allergies = {
  errors: {},
};
