import type english from '../en/accountImport';
import type { Translation } from '../translation';

export default {
  open: 'Importar una exportación',
  refusals: {
    laterFormat:
      'Este archivo es de una versión posterior de Meal Reminder. Actualiza la app y vuelve a importarlo.',
    damaged: 'Esta exportación está dañada: no se puede leer «{{field}}».',
  },
  found_one: '{{count}} registro',
  found_other: '{{count}} registros',
  exported: 'Exportado: {{date}}',
  inFile: 'En el archivo',
  kinds: { weighIn: 'Pesajes', drinkLog: 'Bebidas', schedule: 'Horarios' },
  standings: {
    fresh_one: '{{count}} por añadir',
    fresh_other: '{{count}} por añadir',
    identical_one: '{{count}} igual',
    identical_other: '{{count}} iguales',
    different_one: '{{count}} diferente',
    different_other: '{{count}} diferentes',
    deleted_one: '{{count}} se eliminó aquí',
    deleted_other: '{{count}} se eliminaron aquí',
  },
  differs_one: '{{count}} registro es distinto del tuyo.',
  differs_other: '{{count}} registros son distintos de los tuyos.',
  whereDifferent: 'Si son distintos',
  sides: { account: 'Dejar los míos', file: 'Usar el archivo' },
  bringBack: 'Recuperar lo que eliminé',
  deleted_one:
    '{{count}} registro del archivo se eliminó aquí, del todo o en parte.',
  deleted_other:
    '{{count}} registros del archivo se eliminaron aquí, del todo o en parte.',
  switchedOff: {
    overlap:
      '«{{name}}» llega desactivado, porque otro horario cubre el mismo día.',
    freeLimit:
      '«{{name}}» llega desactivado, porque una cuenta gratuita tiene {{max}} horarios activos a la vez.',
  },
  incomplete:
    'Este archivo se creó sin sincronizar todo, así que pueden faltar registros de otros dispositivos.',
  laterTypes_one:
    '{{count}} registro necesita una versión posterior de la app y se queda fuera. Actualízala y vuelve a importar el archivo.',
  laterTypes_other:
    '{{count}} registros necesitan una versión posterior de la app y se quedan fuera. Actualízala y vuelve a importar el archivo.',
  invalid_one: '{{count}} registro no es válido y se queda fuera.',
  invalid_other: '{{count}} registros no son válidos y se quedan fuera.',
  invalidMeal: 'Un horario con una comida no válida se queda fuera entero.',
  leftOut: 'Sin importar',
  place: 'N.º {{place}} del archivo',
  nothingNew: 'Tu cuenta ya tiene todo esto.',
  never: 'Tu correo, Premium y tus comentarios nunca se importan.',
  save_one: 'Importar {{count}} registro',
  save_other: 'Importar {{count}} registros',
  imported: {
    all_one: '{{count}} registro importado.',
    all_other: '{{count}} registros importados.',
    partly:
      'Puede que algunos registros ya estén en tu cuenta. Vuelve a importar el archivo para añadir el resto.',
  },
  undone: {
    all_one: '{{count}} registro vuelve a estar como antes.',
    all_other: '{{count}} registros vuelven a estar como antes.',
    partly: 'Puede que algunos registros importados sigan en tu cuenta.',
  },
  changedMeanwhile_one:
    '{{count}} registro cambió mientras tanto y se dejó como está.',
  changedMeanwhile_other:
    '{{count}} registros cambiaron mientras tanto y se dejaron como están.',
} satisfies Translation<typeof english>;
