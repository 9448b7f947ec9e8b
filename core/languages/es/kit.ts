import type { kit as english } from '../en/kit';

export const kit: typeof english = {
  tabs: { patients: 'Pacientes', alerts: 'Alertas', schedule: 'Agenda', dietPlans: 'Dietas', devices: 'Equipos' },
  openAlerts_one: '{{count}} alerta abierta',
  openAlerts_other: '{{count}} alertas abiertas',
  crashed: {
    title: 'Esta pantalla dejó de funcionar',
    message: 'Todo lo que guardó se conserva.',
  },
  notFound: { title: 'Esta página no existe', message: 'El enlace puede ser antiguo o estar mal escrito.' },
  toPatients: 'Ir a Pacientes',
  signedInAs: 'Sesión de {{name}}',
  previous: { day: 'Día anterior', week: 'Semana anterior' },
  next: { day: 'Día siguiente', week: 'Semana siguiente' },
  missing: 'No disponible',
  goBack: 'Volver atrás',
  choose: 'Elegir',
  clearSearch: 'Borrar la búsqueda',
  clearDate: 'Borrar la fecha',
  checkFields: 'Revise el campo marcado',
  loadFailed: 'No se pudo cargar',
  discard: {
    title: '¿Descartar lo que escribió?',
    message: 'No se ha guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  errors: {
    unexpected: 'Algo falló en la aplicación. Inténtelo de nuevo',
  },
};
