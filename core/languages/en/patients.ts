export const patients = {
  errors: {},
};
