import type english from '../en/common';
import type { Translation } from '../translation';

export default {
  cancel: 'Cancelar',
  close: 'Cerrar',
  delete: 'Eliminar',
  done: 'Listo',
  retry: 'Reintentar',
  save: 'Guardar',
  tryAgain: 'Volver a intentar',
  undo: 'Deshacer',
  earlierToasts_one: '{{count}} más',
  earlierToasts_other: '{{count}} más',
  today: 'Hoy',
  yesterday: 'Ayer',
} satisfies Translation<typeof english>;
