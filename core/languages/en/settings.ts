export const settings = {
  title: 'Settings',
  errors: {},
};
