import type english from '../en/meals';
import type { Translation } from '../translation';
import schedules from './schedules';
import today from './today';

export default {
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    both: '{{hours}} h {{minutes}} min',
  },
  minuteUnit: 'min',
  label: 'Nombre',
  time: 'Hora',
  status: {
    upcoming: 'pendiente',
    eaten: 'tomada',
    skipped: 'omitida',
    missed: 'perdida',
    earlier: 'anterior',
  },
  marked: {
    eaten: '{{meal}}: comida tomada',
    skipped: '{{meal}}: comida omitida',
  },
  lead: {
    now: '{{time}}, ahora',
    ahead: '{{time}}, en {{duration}}',
    ago: '{{time}}, hace {{duration}}',
    noSchedule: 'Hoy no hay horario activo',
    planOnce:
      'Planifica tus comidas una vez y recibe un recordatorio de cada una.',
    goToSchedules: 'Ir a Horarios',
    ready: '¿Hora de comer?',
    countFromStart: 'Tus comidas cuentan desde que empiezas.',
    eatenOf_one: '{{eaten}} de {{count}} tomada',
    eatenOf_other: '{{eaten}} de {{count}} tomadas',
    next: 'Próxima comida',
    markEaten: 'Marcar tomada',
  },
  day: {
    title: 'Comidas',
    from: 'Del {{day}}',
    add: 'Añadir comida',
    example: 'Ej.: Merienda',
    startedAt: 'Inicio: {{time}}',
    changeStart: 'Inicio: {{time}}. Cambiar el inicio',
    waiting: 'esperando el inicio',
    start: 'Inicio del día',
    startHint: 'Las comidas que no has marcado ni movido se ajustan a él.',
    todayOnly: 'El cambio es solo para hoy.',
    deleteMeal: 'Eliminar comida',
    mealDeleted: 'Se eliminó {{meal}}',
  },
  row: {
    tomorrow: 'mañana, {{time}}',
    extra: 'extra',
    changeTime: '{{facts}}. Cambiar la hora',
    skip: 'Omitir {{meal}}',
    markEaten: 'Marcar {{meal}} como comida tomada',
    undo: {
      eaten: 'Deshacer: {{meal}}, comida tomada',
      skipped: 'Deshacer: {{meal}}, comida omitida',
    },
  },
  ...today,
  ...schedules,
} satisfies Translation<typeof english>;
