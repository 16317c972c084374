import type english from '../en/sync';
import type { Translation } from '../translation';

export default {
  badge: 'Sincronización: {{state}}',
  intro:
    'Cada cambio se guarda primero en este dispositivo y sube solo a la nube cuando hay conexión.',
  states: {
    saved: {
      short: 'Guardado',
      long: 'Todo guardado en la nube',
    },
    fetching: {
      short: 'Cargando',
      long: 'Cargando tus registros anteriores',
    },
    saving: {
      short: 'Guardando',
      long: 'Guardando en la nube',
    },
    waiting: {
      short: 'En espera',
      long: 'Hay cambios pendientes de subir a la nube',
    },
    offline: {
      short: 'Sin conexión',
      long: 'Sin conexión y sin nada pendiente',
    },
    unavailable: {
      short: 'No disponible',
      long: 'El servidor no está disponible. No hay nada pendiente',
    },
    failed: {
      short: 'Error',
      long: 'Algo no se pudo sincronizar',
    },
  },
  last: {
    never: 'Aún sin sincronizar',
    today: 'Última sincronización: hoy, {{time}}',
    earlier: 'Última sincronización: {{date}}, {{time}}',
  },
  now: 'Sincronizar ahora',
  setAside:
    'No se pudieron leer algunos datos de este dispositivo. Se apartaron y en su lugar se usa la copia de la nube.',
  waiting_one: '{{count}} cambio pendiente',
  waiting_other: '{{count}} cambios pendientes',
  refused_one: '{{count}} cambio rechazado',
  refused_other: '{{count}} cambios rechazados',
  retryAll: 'Reintentar todos',
  discard: 'Descartar',
  discardQuestion: '¿Descartar este cambio?',
  entries: {
    settings: 'Ajustes',
    weighIn: 'Pesaje',
    drinkIcon: 'Tamaños de bebida',
    drinkLog: 'Bebida',
    schedule: 'Horario',
    mealTemplate: 'Comida programada',
    dayPlan: 'Comidas',
    pastSchedules: 'Horarios anteriores',
    feedback: 'Comentario',
  },
  deleted: 'se eliminó',
  history: 'Tus registros anteriores aún están en camino. {{meanwhile}}',
  first: {
    title: 'Trayendo tus registros',
    asking: 'Consultando al servidor',
    received_one: '{{count}} registro por ahora',
    received_other: '{{count}} registros por ahora',
    stopped: '{{problem}} Seguirá desde donde se detuvo.',
    busy: 'Sincronizando',
  },
  clock: {
    ahead:
      'El reloj de este dispositivo parece adelantado. Marca {{date}}. Corrige la fecha para seguir registrando.',
    behind:
      'El reloj de este dispositivo parece atrasado. Marca {{date}}. Corrige la fecha para seguir registrando.',
  },
  clockIsRight: 'Mi reloj está bien',
  cleared: {
    message:
      'Este navegador borró el almacenamiento de la app. Tus registros sin enviar se guardaron de nuevo y el resto vuelve desde la nube.',
    dismiss: 'Entendido',
  },
  earlier: {
    title: 'Hay registros anteriores',
    intro:
      'El servidor se restauró desde una copia que aún no tenía tu cuenta. Este dispositivo conserva los registros anteriores de {{email}}.',
    upload: 'Subirlos a esta cuenta',
    uploaded: 'Registros anteriores añadidos',
    forget: 'Eliminarlos',
    question: '¿Eliminar los registros anteriores?',
    warning: 'Puede que este dispositivo tenga la única copia.',
    forgotten: 'Registros anteriores eliminados',
  },
} satisfies Translation<typeof english>;
