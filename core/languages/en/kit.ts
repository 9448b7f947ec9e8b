export const kit = {
  errors: {},
};
