export const vitals = {
  metric: {
    glucose: 'Glucose',
    bp: 'Blood pressure',
    weight: 'Weight',
  },
  beyondRange: {
    high: 'HI',
    low: 'LO',
  },
  context: {
    fasting: 'Fasting',
    'pre-meal': 'Before a meal',
    'post-meal': 'After a meal',
    random: 'Random',
  },
  errors: {},
};
