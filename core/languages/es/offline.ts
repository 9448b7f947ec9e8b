import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  waiting: 'Pendiente de envío',
  status: {
    offline: 'Sin conexión',
    connecting: 'Conectando…',
    dataAge: '{{state}} · actualizado {{age}}',
    waiting_one: '{{count}} registro pendiente de envío',
    waiting_other: '{{count}} registros pendientes de envío',
    stalled: 'El servidor no está aceptando registros. La aplicación sigue intentándolo',
    sending_one: 'Enviando {{count}} registro…',
    sending_other: 'Enviando {{count}} registros…',
    progress: '{{sent}} de {{total}} enviados',
    notSaved_one: '{{count}} registro no se guardó',
    notSaved_other: '{{count}} registros no se guardaron',
    unreadable_one:
      'No se puede leer {{count}} registro de este dispositivo. Revise su trabajo reciente y avise a un administrador',
    unreadable_other:
      'No se pueden leer {{count}} registros de este dispositivo. Revise su trabajo reciente y avise a un administrador',
    review: 'Revisar',
  },
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión con registros sin enviar?',
    waiting_one:
      '{{count}} registro no ha llegado al servidor. Queda en este dispositivo y se enviará a su nombre cuando la aplicación esté abierta y conectada.',
    waiting_other:
      '{{count}} registros no han llegado al servidor. Quedan en este dispositivo y se enviarán a su nombre cuando la aplicación esté abierta y conectada.',
    notSaved_one: '{{count}} registro no se guardó. Esperará aquí hasta que vuelva a iniciar sesión.',
    notSaved_other: '{{count}} registros no se guardaron. Esperarán aquí hasta que vuelva a iniciar sesión.',
    offline: 'Nadie podrá iniciar sesión en este dispositivo hasta que vuelva a tener conexión.',
    offlineTitle: '¿Cerrar sesión sin conexión?',
  },
  errors: {
    disk_write_failed: 'No se guardó: este dispositivo no pudo almacenar el registro. Libere espacio y guarde de nuevo',
    invalid_server_address: 'Escriba la dirección del servidor, como https://care.example.org',
    https_required: 'La dirección debe empezar por https://',
  },
};
