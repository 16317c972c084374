import type english from '../en/importing';
import type { Translation } from '../translation';

export default {
  quoted: '«{{name}}»',
  lines_one: 'Línea {{lines}}',
  lines_other: 'Líneas {{lines}}',
  linesAndMore_one: 'Línea {{lines}} y {{more}} más',
  linesAndMore_other: 'Líneas {{lines}} y {{more}} más',
  weighIns_one: '{{count}} pesaje',
  weighIns_other: '{{count}} pesajes',
  back: 'Paso anterior',
  skipped: {
    otherSubject: 'La fila no trata del peso.',
    noWeight: 'La fila no tiene peso.',
    noAmount: 'La fila no tiene cantidad.',
    notAmount: '«{{cell}}» no es una cantidad en ml, l u oz.',
    amountOutOfRange:
      'La cantidad «{{cell}}» no está entre {{min}} y {{max}} ml.',
    noDate: 'La fila no tiene fecha.',
    extraCells: 'La fila tiene más celdas que nombres el encabezado.',
    planned: 'La fila es un objetivo o una tendencia, no un pesaje.',
    deleted: 'La fila está marcada como eliminada.',
    estimated: 'La otra app estimó el peso, no lo midió.',
    splitWeight:
      '«{{cell}}» puede ser un peso o dos celdas. Escríbelo con punto.',
    notNumber: 'El peso «{{cell}}» no es un número.',
    notUnit: '«{{cell}}» no es una unidad de peso.',
    notPounds: 'Las libras «{{cell}}» no son un número menor que 14.',
    oneCell: '«{{cell}}» no es una fecha y un peso en celdas separadas.',
    notDate: '«{{cell}}» no es una fecha con día, mes y año.',
    otherPerson: 'La fila es de otra persona.',
    otherDateOrder:
      'La fecha tiene el día y el mes en otro orden que las demás.',
    laterThatDay: 'El archivo tiene un pesaje anterior en esa fecha.',
    future: 'La fecha {{date}} está en el futuro.',
    outOfRange: 'El peso «{{cell}}» no está entre {{min}} y {{max}} {{unit}}.',
    odd: 'El valor se aleja mucho de los cercanos.',
    oneOrTenPounds:
      '«{{cell}}» puede ser 1 lb o 10 lb, porque un libro omite el último cero. Escríbelo como 12 st 10 lb.',
    textRow: 'La fila solo tiene texto.',
    strayNumber: 'La fila tiene «{{cell}}» fuera de la columna del peso.',
  },
  cautions: {
    noteCut: '{{lines}}: la nota se recorta a {{length}} caracteres.',
    noteEncoding:
      '{{lines}}: la nota tiene letras que no son UTF-8. Guarda el archivo como «CSV UTF-8» para conservarlas.',
    rowEncoding:
      '{{lines}}: la fila tiene letras que no son UTF-8 y se omite. Guarda el archivo como «CSV UTF-8» para conservarla.',
    nameEncoding:
      'La columna «{{name}}» se omite, y su nombre tiene letras que no son UTF-8. Si contiene tus notas, guarda el archivo como «CSV UTF-8».',
    textColumn:
      'El texto de «{{name}}» se omite. Solo se conserva una columna de notas.',
    unnamedText:
      '{{lines}}: se omite texto como «{{cell}}». Para conservarlo, llama «Notas» a su columna.',
  },
  refusals: {
    empty: 'El archivo está vacío.',
    notText:
      'No es texto UTF-8: puede ser un libro antiguo, uno con contraseña o UTF-16. Guárdalo como .xlsx o «CSV UTF-8».',
    markup:
      'Es una página web o un XML que no es de Salud de Apple. Exporta los pesos como CSV.',
    damaged:
      'El archivo está dañado o incompleto. Expórtalo o descárgalo de nuevo.',
    lockedArchive:
      'El ZIP tiene contraseña o una compresión poco común. Descomprímelo y elige el archivo con los pesos.',
    tooManyFiles:
      'El ZIP contiene demasiados archivos. Exporta solo los pesos.',
    tooManyCells:
      'Las hojas del libro abarcan demasiadas celdas. Guarda la hoja de los pesos como CSV.',
    archiveWithoutWeights:
      'Este ZIP no tiene pesos de Salud de Apple ni de Fitbit. Si contiene un CSV o un libro, descomprímelo y elige ese archivo.',
    healthWithoutWeights:
      'Esta exportación de Salud de Apple no tiene pesos ni agua.',
    jsonWithoutWeights:
      'El JSON no tiene pesos. Los de Fitbit están en archivos como weight-2025-01-31.json.',
    unpacksTooLarge:
      'Descomprimido, el archivo supera los {{megabytes, number}} MB. Exporta solo los pesos o un periodo más corto.',
    tooLarge:
      'El archivo ocupa más de {{megabytes}} MB. Exporta solo los pesos o un periodo más corto.',
    longRow:
      'A partir de la línea {{line}} hay una fila demasiado larga para una tabla de pesos.',
    openQuotes:
      'Muchas filas, como la línea {{line}}, tienen comillas sin cerrar.',
    tooManyRows:
      'El archivo tiene más de {{rows, number}} filas. Exporta solo los pesos o un periodo más corto.',
    noRows: 'El archivo tiene encabezado, pero ninguna fila debajo.',
    noWeighIns: 'El archivo tiene encabezado, pero ningún pesaje debajo.',
    noDrinks:
      'El archivo no contiene bebidas. Cada fila necesita una fecha y una cantidad en ml, l u oz.',
    noUsableDrink:
      'Ninguna fila es una bebida válida. Línea {{line}}: {{reason}}',
    noDateColumn:
      'Ninguna columna tiene fechas. Cada fila necesita una fecha, como 2025-01-31, y un peso.',
    noWeightColumn:
      'Ninguna columna tiene pesos corporales. Cada fila necesita una fecha y un peso.',
    tooManyPeople:
      'El archivo nombra a más de {{people}} personas. Deja las filas de una sola o quita la columna de nombres.',
    unknownPerson:
      'Ninguna fila es de «{{person}}». El archivo tiene a {{names}}.',
    nothingUsable:
      'Ninguna fila es un pesaje válido. Línea {{line}}: {{reason}}',
    notUtf8:
      'La línea {{line}} tiene letras que no son UTF-8. Guarda el archivo como «CSV UTF-8».',
    drinks: 'Este archivo es un historial de bebidas y no tiene pesos.',
  },
  progress: {
    stillSaving: 'Aún se está guardando. Tarda un momento.',
    reading: 'Leyendo el archivo',
    undoing: 'Deshaciendo la importación',
    saving: 'Importando',
    done: '{{done}} de {{total}}',
  },
  pick: {
    meanwhile:
      'El archivo se compara con todos, así que podrás elegir uno aquí cuando hayan llegado.',
    refused: '{{refusal}} No se cambió nada.',
    title: 'Trae tu historial',
    message:
      'Elige un archivo de otra app o una hoja de cálculo. Verás qué contiene antes de guardar nada.',
    choose: 'Elegir un archivo',
    sources: 'Dónde conseguirlo',
    health: 'Salud de Apple',
    healthDetail:
      'En Salud, toca tu foto y exporta todos los datos. Elige aquí el ZIP.',
    fitbit: 'Fitbit',
    fitbitDetail: 'Exporta Fitbit en takeout.google.com. Elige aquí el ZIP.',
    app: 'Otra app o una báscula inteligente',
    appDetail: 'Busca Exportar en sus ajustes y elige CSV.',
    sheet: 'Tu propia hoja de cálculo',
    sheetDetail: 'Elige el libro .xlsx o guárdalo como CSV.',
    account: 'Otra cuenta de Meal Reminder',
    accountDetail:
      'En su pantalla Cuenta, toca Exportar todo. Elige aquí el archivo JSON.',
  },
  choose: {
    title: '¿Qué quieres importar?',
    message:
      'El archivo tiene varias cosas. Puedes volver después por el resto.',
    weights: 'Pesajes',
    sheet: 'Pesajes en «{{name}}»',
    drinks: 'Bebidas',
    more: 'Importar más de este archivo',
  },
  preview: {
    found_one: '{{count}} pesaje',
    found_other: '{{count}} pesajes',
    withNote: '{{weight}}, «{{note}}»',
    conflict: 'Tuyo: {{logged}}\nArchivo: {{incoming}}',
    conflictingDates: 'Fechas en conflicto',
    skippedRows: 'Filas omitidas',
    newWeighIns: 'Pesajes nuevos',
    alreadyLogged: 'Ya en tu historial',
    onConflict: {
      keep: 'Conservar los míos',
      replace: 'Reemplazar los míos',
    },
    span: 'Del {{from}} al {{to}}',
    warnings: {
      unread_one:
        'No se pudo leer {{count}} fila. Mira «Filas omitidas» abajo.',
      unread_other:
        'No se pudieron leer {{count}} filas. Mira «Filas omitidas» abajo.',
      oddLeft_one: 'Se omite {{count}} valor atípico. Puedes marcarlo abajo.',
      oddLeft_other:
        'Se omiten {{count}} valores atípicos. Puedes marcarlos abajo.',
      numbersLeft_one:
        'Se omite {{count}} fila con un número. Mira «Filas omitidas» abajo.',
      numbersLeft_other:
        'Se omiten {{count}} filas con un número. Mira «Filas omitidas» abajo.',
    },
    differs_one: 'Tu historial tiene otro registro en {{count}} fecha.',
    differs_other: 'Tu historial tiene otro registro en {{count}} fechas.',
    save_one: 'Importar {{count}} pesaje',
    save_other: 'Importar {{count}} pesajes',
    fresh: 'Nuevos',
    identical: 'Idénticos',
    conflicting: 'En conflicto',
    skipped: 'Omitidos',
    nothingNew: 'Tu historial ya tiene todos los pesajes de este archivo.',
    close: 'Cerrar sin cambios',
    showMore: 'Mostrar {{more}} más',
    showMoreOf: 'Mostrar {{more}} más: {{title}}',
    oddReadings: 'Valores atípicos',
    oddIntro:
      'Se alejan mucho de los cercanos. Marca el que sea tuyo y será el pesaje de esa fecha.',
    takeOdd: 'Importar {{weight}} del {{date}}',
    conflictIntro:
      'Marca una fecha para reemplazar tu registro por el del archivo.',
    replaceOn: 'Reemplazar el mío del {{date}}',
  },
  result: {
    imported: {
      fresh_one: '{{count}} pesaje añadido.',
      fresh_other: '{{count}} pesajes añadidos.',
      both_one: '{{count}} pesaje añadido, {{replaced}}.',
      both_other: '{{count}} pesajes añadidos, {{replaced}}.',
      replaced_one: '{{count}} reemplazado',
      replaced_other: '{{count}} reemplazados',
      partly:
        'Puede que algunos pesajes ya estén en tu historial. Importa el archivo otra vez para añadir el resto.',
      title: 'Importación terminada',
      stopped: 'Importación detenida',
    },
    undone: {
      fresh_one: '{{count}} pesaje quitado.',
      fresh_other: '{{count}} pesajes quitados.',
      both_one: '{{count}} pesaje quitado, {{replaced}}.',
      both_other: '{{count}} pesajes quitados, {{replaced}}.',
      replaced_one: '{{count}} restaurado',
      replaced_other: '{{count}} restaurados',
      partly: 'Puede que algunos pesajes importados sigan en tu historial.',
      title: 'Importación deshecha',
      stopped: 'No se terminó de deshacer',
    },
    changedMeanwhile_one:
      '{{count}} fecha cambió mientras tanto y conserva el registro más reciente.',
    changedMeanwhile_other:
      '{{count}} fechas cambiaron mientras tanto y conservan el registro más reciente.',
    undo: 'Deshacer importación',
    another: 'Elegir otro archivo',
  },
  ask: {
    column: 'Columna {{position}}',
    example: 'Por ejemplo, {{example}}',
    firstIs: 'El primero es {{amount}} {{unit}}',
    whichDay: '¿Qué día es {{example}}?',
    units: {
      kg: 'Kilogramos',
      lb: 'Libras',
      st: 'Stones',
      g: 'Gramos',
      jin: 'Jin',
    },
    orders: {
      dmy: 'Primero el día',
      mdy: 'Primero el mes',
      ymd: 'Primero el año',
    },
    columnsOpen: 'Los encabezados del archivo no lo aclaran.',
    whichWeight: '¿Qué columna es tu peso?',
    whichDate: '¿Qué columna es la fecha?',
    whichPerson: '¿Qué pesajes son los tuyos?',
    personOpen: 'El archivo tiene más de una persona.',
    noName: 'Sin nombre',
    whichUnit: '¿En qué unidad están los pesos?',
    unitOpen: 'El archivo no lo dice.',
    orderOpen: 'Las fechas del archivo se pueden leer de varias formas.',
    noRealDate: 'No es una fecha real: su fila se omite',
    whichStones: '¿Qué significa {{example}}?',
    stonesOpen: 'Los stones con punto o coma se pueden leer de dos formas.',
    stonesAndPounds: '{{stones}} st {{pounds}} lb',
    whichYear: '¿En qué año empieza el historial?',
    yearOpen: 'Las fechas del archivo no tienen año.',
    points: {
      pounds: 'Stones y libras',
      decimal: 'Stones con decimales',
    },
  },
} satisfies Translation<typeof english>;
