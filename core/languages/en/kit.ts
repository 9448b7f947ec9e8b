export const kit = {
  tabs: { patients: 'Patients', alerts: 'Alerts', schedule: 'Schedule', dietPlans: 'Diet Plans', devices: 'Devices' },
  choose: 'Choose',
  clearSearch: 'Clear search',
  clearDate: 'Clear date',
  checkFields: 'Check the marked field',
  loadFailed: 'This could not be loaded',
  discard: {
    title: 'Discard what you entered?',
    message: 'It has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  errors: {
    unexpected: 'Something went wrong in the app. Try again',
  },
};
