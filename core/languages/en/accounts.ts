export const accounts = {
  errors: {},
};
