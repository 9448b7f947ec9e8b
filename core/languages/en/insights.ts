export const insights = {
  errors: {},
};
