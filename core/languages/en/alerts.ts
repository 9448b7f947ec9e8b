export const alerts = {
  resolution: {
    entered_in_error: 'The entry was marked as entered in error',
    marked_late: 'The dose was marked late',
    patient_archived: 'The patient was archived',
    cause_removed: 'Its cause was removed',
  },
  errors: {},
};
