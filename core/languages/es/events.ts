import type { events as english } from '../en/events';

export const events: typeof english = {
  type: {
    birthday: 'Cumpleaños',
    counselling: 'Asesoramiento',
    consultation: 'Consulta',
    other: 'Otro',
  },
  repeat: {
    none: 'No se repite',
    daily: 'Cada día',
    weekly: 'Cada semana',
    yearly: 'Cada año',
  },
  field: {
    type: 'Tipo',
    title: 'Título',
    patients: 'Pacientes',
    start: 'Inicio',
    end: 'Fin',
    repeat: 'Repetición',
  },
  patientsHint: 'Si no elige ningún paciente, todo el personal ve el evento.',
  add: 'Añadir evento',
  new: 'Nuevo evento',
  edit: 'Editar evento',
  delete: 'Eliminar evento',
  deleteTitle: '¿Eliminar {{title}}?',
  deleteRepeats: 'También se eliminan todas sus repeticiones.',
  deleted: 'Evento eliminado',
  gone: 'Este evento se ha eliminado',
  wholeHome: 'Todo el centro',
  patients_one: '{{count}} paciente',
  patients_other: '{{count}} pacientes',
  none: 'No hay eventos próximos',
  noneHint: 'Añada una consulta, una sesión de asesoramiento o un cumpleaños.',
  errors: {
    event_too_long: 'Un evento puede durar como máximo {{days}} días',
  },
};
