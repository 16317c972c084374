import type english from '../en/today';
import type { Translation } from '../translation';

export default {
  mark: {
    at: 'Hora marcada: {{time}}',
    tag: {
      eaten: 'tomada {{time}}',
      skipped: 'omitida {{time}}',
    },
    field: {
      eaten: 'Hora en que la tomaste',
      skipped: 'Hora en que la omitiste',
    },
    gone: '{{meal}} ya no está en el horario y salió de la lista',
  },
  start: {
    takeBack: 'Anular el inicio',
    takenBack: 'Inicio anulado',
    none: 'Sin iniciar',
    set: 'Indica cuándo empezó',
  },
  rest: {
    move: 'Retrasar el resto {{duration}}',
    moved: 'Las demás comidas se retrasaron {{duration}}',
    skip: 'Omitir el resto',
    skipped: 'Se omitió el resto del día',
  },
  done: {
    nothingLeft: 'Nada más por hoy',
    tomorrow: 'Mañana: {{meal}}, {{time}}',
    tomorrowWaits: 'Mañana empiezas cuando quieras.',
    tomorrowFree: 'No hay comidas previstas mañana.',
  },
  earlier: {
    progress: 'Progreso',
    loading: 'Cargando el día',
    fetching: 'En camino',
    none: 'Sin comidas',
    meanwhile: 'Este día aparecerá cuando lleguen.',
    dayOnly: 'El cambio es solo para ese día.',
    addHint: 'Se guarda como tomada el {{day}}.',
  },
} satisfies Translation<typeof english>;
