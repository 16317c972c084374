import type english from '../en/drinkFiles';
import type { Translation } from '../translation';

export default {
  import: 'Importar bebidas',
  export: 'Exportar bebidas',
  pick: 'Elige un archivo CSV con fechas y cantidades, o el export.zip de Apple Health. Verás qué contiene antes de guardar nada.',
  sheet:
    'Cada fila necesita una fecha y una cantidad en ml, l u oz. La hora y el nombre de la bebida son opcionales.',
  whichAmount: '¿Qué columna es la cantidad?',
  whichUnit: '¿En qué unidad están las cantidades?',
  units: { ml: 'Mililitros', l: 'Litros', oz: 'Onzas líquidas' },
  fresh: 'Bebidas nuevas',
  nothingNew: 'Ya tienes todas las bebidas de este archivo.',
  asWater_one:
    '{{names}} no es ninguna de las catorce bebidas y se importa como agua.',
  asWater_other:
    '{{count}} nombres no son ninguna de las catorce bebidas y se importan como agua, por ejemplo {{names}}.',
  split_one:
    '{{count}} fila tiene más de 2 litros y se reparte en varias bebidas.',
  split_other:
    '{{count}} filas tienen más de 2 litros y se reparten en varias bebidas.',
  save_one: 'Importar {{count}} bebida',
  save_other: 'Importar {{count}} bebidas',
  done: {
    imported_one: '{{count}} bebida añadida.',
    imported_other: '{{count}} bebidas añadidas.',
    undone_one: '{{count}} bebida eliminada.',
    undone_other: '{{count}} bebidas eliminadas.',
  },
  partly: {
    imported:
      'Puede que algunas bebidas ya estén registradas. Importa el archivo de nuevo para añadir el resto.',
    undone: 'Puede que algunas bebidas importadas sigan registradas.',
  },
  kept_one: '{{count}} bebida cambió mientras tanto y se conservó.',
  kept_other: '{{count}} bebidas cambiaron mientras tanto y se conservaron.',
} satisfies Translation<typeof english>;
