import type english from '../en/weighIns';
import type { Translation } from '../translation';

export default {
  add: 'Pesaje',
  addName: 'Añadir pesaje',
  loading: 'Cargando tus pesajes',
  withNote: '{{weight}} («{{note}}»)',
  periods: {
    '1M': {
      label: '1M',
      empty: 'Ningún pesaje en el último mes.',
      count_one: '{{count}} pesaje en el último mes',
      count_other: '{{count}} pesajes en el último mes',
    },
    '3M': {
      label: '3M',
      empty: 'Ningún pesaje en los últimos 3 meses.',
      count_one: '{{count}} pesaje en los últimos 3 meses',
      count_other: '{{count}} pesajes en los últimos 3 meses',
    },
    '1Y': {
      label: '1A',
      empty: 'Ningún pesaje en el último año.',
      count_one: '{{count}} pesaje en el último año',
      count_other: '{{count}} pesajes en el último año',
    },
    All: {
      label: 'Todo',
      empty: 'Ningún pesaje en total.',
      count_one: '{{count}} pesaje en total',
      count_other: '{{count}} pesajes en total',
    },
  },
  chart: {
    title: 'Progreso',
    edit: 'Editar este pesaje',
    hideCursor: 'Ocultar el cursor',
    period: 'Periodo',
    showAll: 'Mostrar todo',
    readout: '{{date}} · tendencia {{trend}}',
    summaryOfOne: 'Gráfico de peso. {{counted}}.',
    summary:
      'Gráfico de peso. {{counted}}, de {{first}} el {{firstDate}} a {{last}} el {{lastDate}}. Mínimo {{lowest}}, máximo {{highest}}.',
    point: '{{weight}} el {{date}}, tendencia {{trend}}',
  },
  first: {
    meanwhile: 'Si hay pesajes entre ellos, aparecerán aquí.',
    title: 'Registra tu primer pesaje.',
    message:
      'El peso varía de un día a otro. Unos pocos registros muestran la tendencia de fondo.',
    import: 'Importar de otra app',
  },
  goal: {
    remaining: {
      lose: '{{weight}} por bajar',
      gain: '{{weight}} por subir',
    },
    undated: {
      early:
        'Verás una estimación tras cuatro semanas con al menos un pesaje semanal.',
      stale: 'Verás una estimación tras tus próximos pesajes.',
      flat: 'Tu tendencia se mantiene estable, así que por ahora no hay fecha.',
      away: 'Verás una fecha cuando tu tendencia se acerque al objetivo.',
      uneven:
        'Verás una estimación cuando tu tendencia mantenga el ritmo cuatro semanas.',
      far: 'A este ritmo queda demasiado lejos para dar una fecha.',
    },
    from: 'De {{weight}}',
    to: 'A {{weight}}',
    basis: 'Según tu tendencia, {{weight}}',
    inMonth:
      'Tu tendencia cambia {{pace}} por semana. Si sigue así, podrías llegar en {{month}}. A menudo lleva más tiempo.',
    inRange:
      'Tu tendencia cambia {{pace}} por semana. Si sigue así, podrías llegar entre {{first}} y {{last}}. A menudo lleva más tiempo.',
    reachedBefore: 'Estuviste en este objetivo en {{month}}.',
    held: 'Consérvalo como referencia o fija uno nuevo.',
    title: 'Objetivo',
    edit: 'Editar',
    editName: 'Editar objetivo',
    reached: 'Alcanzaste tu objetivo',
    progress: 'Progreso hacia el objetivo',
    set: 'Fijar un peso objetivo',
    removed: 'Objetivo quitado',
    remove: 'Quitar objetivo',
    field: 'Peso objetivo',
    hint: 'Menor o mayor que ahora. Si ajustas un objetivo, conservas tu progreso.',
  },
  history: {
    title: 'Historial',
    import: 'Importar',
    export: 'Exportar',
    average: 'Promedio {{weight}}',
    firstEntry: 'Primer registro',
    refused: 'Sin sincronizar',
    waiting: 'Por sincronizar',
  },
  refused: {
    title: '¿Descartar este cambio?',
    message: 'Este día vuelve a lo que hay en la nube.',
    discard: 'Descartar',
  },
  lost: {
    unreadable:
      'Tu pesaje de {{mine}} del {{date}} se reemplazó desde otro dispositivo por un registro que solo se verá al actualizar la app.',
    replaced:
      'Tu pesaje de {{mine}} del {{date}} se reemplazó por {{theirs}} desde otro dispositivo.',
    deleted:
      'Tu pesaje de {{mine}} del {{date}} se eliminó en otro dispositivo.',
    earlier_one: 'Pasó lo mismo con {{count}} pesaje anterior.',
    earlier_other: 'Pasó lo mismo con {{count}} pesajes anteriores.',
    dismiss: 'Ocultar',
    putBack: 'Restaurar el mío',
    dismissAll: 'Ocultar todos',
    putAllBack: 'Restaurar todos los míos',
  },
  trend: {
    asOf: 'Al {{date}}',
    weight: 'Tenden\u00adcia',
    perWeek: 'Por semana',
    early: 'Aparece tras dos semanas',
  },
  lead: {
    since: '{{change}} desde el {{date}}',
    latest: 'Último, {{date}}',
    first: 'Tu primer pesaje',
    fetching: 'Cargando pesajes anteriores…',
    meanwhile:
      'Por ahora la lista tiene huecos. La tendencia, el gráfico y el objetivo llegarán después.',
  },
  slip: {
    title: '¿Son {{weight}}?',
    message: 'Registraste {{weight}} el {{date}}.',
    yes: 'Sí, guardar',
    no: 'Cambiar',
  },
  replace: {
    title: '¿Reemplazar el pesaje del {{date}}?',
    message: '{{before}} pasará a ser {{after}}.',
    yes: 'Reemplazar',
  },
  form: {
    saved: 'Pesaje guardado',
    deleted: 'Pesaje eliminado',
    editTitle: 'Editar pesaje',
    newTitle: 'Nuevo pesaje',
    delete: 'Eliminar pesaje',
    weight: 'Peso',
    date: 'Fecha',
    note: 'Nota',
    optional: 'Opcional',
    more: '{{amount}} {{unit}} más',
    less: '{{amount}} {{unit}} menos',
  },
  drawing: {
    noWebGl:
      'El gráfico necesita WebGL, que está desactivado en este navegador.',
    offline: 'El gráfico aparecerá cuando vuelvas a tener conexión.',
    loading: 'Cargando el gráfico',
  },
  bars: {
    met: 'Objetivo cumplido',
    unmet: 'Por debajo del objetivo',
    goal: 'Objetivo',
  },
  legend: {
    readings: 'Pesajes',
    trend: 'Tendencia',
    goal: {
      within: 'Objetivo {{weight}}',
      above: 'Objetivo {{weight}}, por encima del gráfico',
      below: 'Objetivo {{weight}}, por debajo del gráfico',
    },
  },
  reminder: {
    title: 'Recorda\u00adtorio de pesaje',
    off: 'Desactivado',
    on: 'Recordarme pesarme',
    time: 'Hora',
    hint: 'No llega si ese día ya tiene un registro.',
    notification: {
      title: 'Hora de pesarte',
      body: 'Registra tu peso de hoy.',
    },
  },
} satisfies Translation<typeof english>;
