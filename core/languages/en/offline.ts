export const offline = {
  errors: {},
};
