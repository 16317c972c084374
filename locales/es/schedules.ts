import type english from '../en/schedules';
import type { Translation } from '../translation';

export default {
  types: {
    weekly: {
      label: 'Semanal',
      hint: 'Horas fijas en los días que elijas.',
      madeElsewhere:
        'Otro dispositivo cambió este horario a semanal. Puede que los días y las horas de aquí no se apliquen; revísalos después de guardar.',
    },
    date: {
      label: 'Una vez',
      hint: 'Horas fijas en una fecha o en varias seguidas, en lugar de cualquier otro horario.',
      madeElsewhere:
        'Otro dispositivo cambió este horario a una sola vez. Puede que los días y las horas de aquí no se apliquen; revísalos después de guardar.',
    },
    hourly: {
      label: 'Por horas',
      hint: 'Las comidas cuentan desde la primera, sea cuando sea.',
      madeElsewhere:
        'Otro dispositivo cambió este horario al tipo por horas. Puede que los días y las horas de aquí no se apliquen; revísalos después de guardar.',
    },
  },
  schedules: {
    add: 'Nuevo horario',
    none: 'Aún no hay horarios',
    noneHint:
      'Planifica una semana normal, una fecha especial o comidas que cuentan desde la primera.',
    swipe: 'Desliza un horario a la izquierda para eliminarlo.',
    edit: 'Editar',
    editNamed: 'Editar {{name}}',
    row: '{{name}}, {{type}}, {{days}}, {{times}}. Editar',
    passed: 'pasado',
    noDate: 'Sin fecha',
    emptied:
      '«{{name}}» se quedó sin comidas tras un cambio en otro dispositivo, así que no se aplica.',
    overlap:
      '«{{winner}}» y «{{loser}}» coinciden. «{{winner}}» se cambió al final, así que se aplica en esos días.',
    surplus:
      '«{{name}}» tiene {{meals}} comidas tras cambios en dos dispositivos. Se aplican las primeras {{most}}. Ábrelo para elegir cuáles se quedan.',
    askDelete: '¿Eliminar «{{name}}»?',
    deleteHint:
      'Sus recordatorios se detienen. Las comidas que marcaste se conservan.',
    deleted: 'Se eliminó «{{name}}»',
    addHoliday: 'Planear vacaciones',
    span: '{{first}} – {{last}}',
    atStart: 'Inicio',
  },
  daySets: {
    everyDay: 'Todos los días',
    weekdays: 'Entre semana',
    weekend: 'Fin de semana',
  },
  week: {
    title: 'Próximos siete días',
    none: 'Sin horario',
    free: 'Sin horario habitual: {{days}}',
    allFree: 'No hay ningún horario habitual activo.',
  },
  starters: {
    title: 'Horarios listos',
    startWith: 'Empezar con {{name}}, {{detail}}',
    fromFirstMeal: 'Desde tu primera comida',
    names: {
      threeMeals: 'Tres comidas',
      withSnacks: 'Tres comidas y dos tentempiés',
      everyFewHours: 'Cada pocas horas',
      eatingWindow: 'Ventana de ocho horas',
    },
  },
  scheduleNames: {
    workWeek: 'Entre semana',
    weekend: 'Fin de semana',
    holiday: 'Vacaciones',
  },
  mealNames: {
    breakfast: 'Desayuno',
    lunch: 'Almuerzo',
    dinner: 'Cena',
    snack: 'Tentempié',
    morningSnack: 'Media mañana',
    afternoonSnack: 'Merienda',
    first: 'Primera comida',
    second: 'Segunda comida',
    third: 'Tercera comida',
    fourth: 'Cuarta comida',
    fifth: 'Quinta comida',
  },
  editor: {
    name: 'Nombre',
    type: 'Tipo',
    days: 'Días',
    date: 'Fecha',
    previousMonth: 'Mes anterior',
    nextMonth: 'Mes siguiente',
    isOn: 'Horario activo',
    prompt: 'Recordatorio de la primera comida',
    promptTime: 'Hora del recordatorio',
    promptToStart: 'Te pide que empieces tu día.',
    promptToEat: 'Te pide que tomes tu primera comida.',
    meal: 'Comida {{place}}',
    removeMeal: 'Quitar la comida {{place}}',
    mealLabel: 'Nombre de la comida {{place}}',
    mealTime: 'Hora de la comida {{place}}',
    offset: 'Tiempo tras la primera comida',
    addMeal: 'Añadir otra comida',
    delete: 'Eliminar horario',
    overLimit:
      'Aún no se guardó. Una cuenta gratuita puede tener {{most}} horarios activos a la vez: desactiva este para guardarlo u obtén Premium.',
    checkFields: 'Aún no se guardó. Revisa los campos marcados arriba.',
    deletedElsewhere:
      'Este horario se eliminó en otro dispositivo. Si guardas un cambio, se recupera.',
    suggestions: 'Nombres sugeridos',
    useName: 'Usar el nombre {{name}}',
    usualDays: 'Días habituales',
    tapFirst: 'Toca la fecha, o la primera de varias.',
    tapLast: 'Para más de un día, toca el último.',
    chosenDates_one: '{{dates}} · {{count}} día',
    chosenDates_other: '{{dates}} · {{count}} días',
    meals: 'Comidas',
    add: 'Añadir',
    gap: 'Tiempo entre comidas',
    remindAll: 'Usar estos recordatorios en todas las comidas',
    duplicate: 'Duplicar horario',
    startsOff:
      'Todos los días ya tienen horario, así que este empieza desactivado.',
    offsetParts: {
      hours: {
        label: 'Horas',
        name: 'Comida {{place}}, horas tras la primera comida',
      },
      minutes: {
        label: 'Minutos',
        name: 'Comida {{place}}, minutos tras la primera comida',
      },
    },
  },
} satisfies Translation<typeof english>;
