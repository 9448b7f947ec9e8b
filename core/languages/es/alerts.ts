import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  resolution: {
    entered_in_error: 'El registro se marcó como erróneo',
    marked_late: 'La dosis se registró tarde',
    patient_archived: 'El paciente fue archivado',
    cause_removed: 'Su causa ha desaparecido',
  },
  errors: {},
};
