import type english from '../en/progress';
import type { Translation } from '../translation';

export default {
  loading: 'Cargando…',
  incomplete:
    'Las comidas anteriores aparecerán cuando lleguen, y las demás cifras pueden cambiar.',
  meals: 'Comidas',
  calendar: 'Calendario de comidas',
  noMeals: 'sin comidas',
  rule: 'Tarde es {{minutes}} minutos o más después de la hora de la comida. Perdida significa que no se marcó.',
  counts: {
    onTime_one: '{{count}} a tiempo',
    onTime_other: '{{count}} a tiempo',
    late_one: '{{count}} tarde',
    late_other: '{{count}} tarde',
    skipped_one: '{{count}} omitida',
    skipped_other: '{{count}} omitidas',
    missed_one: '{{count}} perdida',
    missed_other: '{{count}} perdidas',
    eaten_one: '{{count}} tomada sin hora',
    eaten_other: '{{count}} tomadas sin hora',
    open_one: '{{count}} pendiente',
    open_other: '{{count}} pendientes',
  },
  onTime: {
    title: 'Tomadas a tiempo',
    of_one: '{{meals}} de {{count}} comida',
    of_other: '{{meals}} de {{count}} comidas',
    none: 'Las comidas cuentan aquí cuando las marcas',
  },
  missed: {
    title: 'La más perdida',
    none: 'Ninguna comida perdida',
    times_one: 'Una vez',
    times_other: '{{count}} veces',
    timesEach_one: 'Una vez cada una',
    timesEach_other: '{{count}} veces cada una',
  },
  trend: {
    title: 'Tendencia del peso',
    none: 'Necesita dos pesajes',
  },
  water: {
    title: 'Agua al día',
    none: 'Sin bebidas registradas',
    over_one: 'De {{count}} día registrado',
    over_other: 'Media de {{count}} días registrados',
  },
  form: {
    title: 'Crear un informe',
    kind: 'Formato',
    kinds: {
      pages: 'Informe',
      csv: 'Comidas en CSV',
    },
    hints: {
      pages:
        'Comidas con sus notas, bebidas y tu peso, para llevar a tu dietista. Hasta {{max}} días.',
      csv: 'Una fila por comida, incluidas las perdidas, para una hoja de cálculo. Hasta {{max}} días.',
    },
    ends: {
      from: 'Primer día',
      to: 'Último día',
    },
    print: 'Imprimir o guardar en PDF',
    share: 'Compartir en PDF',
    export: 'Exportar comidas',
  },
  report: {
    title: 'Informe de comidas y peso',
    weight: 'Peso',
    drinks: 'Bebidas',
    meal: 'Comida',
    allMeals: 'Todas las comidas',
    day: 'Día',
    dayByDay: 'Día a día',
    noWeighIns: 'Sin pesajes en estos días',
    chart:
      'Los puntos son pesajes y la línea es su tendencia, que el {{date}} estaba en {{trend}}.',
    outcomes: {
      onTime: 'A tiempo',
      late: 'Tarde',
      skipped: 'Omitidas',
      missed: 'Perdidas',
      eaten: 'Tomadas sin hora',
      open: 'Pendientes',
    },
    entries: {
      onTime: '{{time}}',
      late: '{{time}} (tarde)',
      skipped: 'omitida',
      missed: 'perdida',
      eaten: 'tomada',
      open: 'pendiente',
    },
  },
} satisfies Translation<typeof english>;
