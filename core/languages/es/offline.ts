import type { offline as english } from '../en/offline';

export const offline: typeof english = {
  errors: {
    disk_write_failed: 'No se guardó: este dispositivo no pudo almacenar el registro. Libere espacio y guarde de nuevo',
    invalid_server_address: 'Escriba la dirección del servidor, como https://care.example.org',
    https_required: 'La dirección debe empezar por https://',
  },
};
