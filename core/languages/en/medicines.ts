export const medicines = {
  errors: {},
};
