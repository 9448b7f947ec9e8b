export const kit = {
  tabs: { patients: 'Patients', alerts: 'Alerts', schedule: 'Schedule', dietPlans: 'Diet Plans', devices: 'Devices' },
  openAlerts_one: '{{count}} open alert',
  openAlerts_other: '{{count}} open alerts',
  crashed: {
    title: 'This screen stopped working',
    message: 'Everything that you saved is kept.',
  },
  notFound: { title: 'There is no such page', message: 'The link may be old or mistyped.' },
  toPatients: 'Go to Patients',
  signedInAs: 'Signed in as {{name}}',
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
