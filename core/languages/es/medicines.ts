import type { medicines as english } from '../en/medicines';

export const medicines: typeof english = {
  asNeededSchedule: 'A demanda · cada {{hours}} h · máximo {{maximum}} en 24 h',
  reminders: {
    title_one: '1 dosis a las {{time}}',
    title_other: '{{count}} dosis a las {{time}}',
    rooms_one: 'Habitación {{rooms}}',
    rooms_other: 'Habitaciones {{rooms}}',
    roomsAndMore: 'Habitaciones {{rooms}} y {{more}} más',
    openForMore: 'Abra la aplicación para seguir recibiendo recordatorios.',
  },
  errors: {
    no_dose_times: 'Elija al menos una hora del día',
    as_needed_has_times: 'Un medicamento a demanda no tiene horas ni días fijos',
    not_a_dose_time: 'Esta pauta no tiene ninguna dosis a esa hora',
    order_already_changed: 'Esta pauta de {{name}} ya se cambió o se suspendió. Revise primero la pauta actual',
    allergy_conflict: '{{medicine}} es incompatible con la alergia a {{allergen}}. Indique un motivo para continuar',
  },
};
