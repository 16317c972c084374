import type english from '../en/settings';
import type { Translation } from '../translation';

export default {
  account: 'Cuenta',
  accountOf: 'Cuenta, {{email}}',
  version: 'Meal Reminder {{version}}',
  units: {
    title: 'Unidades',
    weightUnit: 'Peso',
    volumeUnit: 'Bebidas',
  },
  reminders: 'Recordatorios',
  sound: 'Sonido',
  sounds: {
    default: 'Estándar',
    chime: 'Campana',
    silent: 'Silencio',
  },
  device: 'En este dispositivo',
  theme: 'Tema',
  themes: {
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  language: 'Idioma',
  systemLanguage: 'Sistema',
  premium: {
    title: 'Premium',
    purchase: 'Comprar',
    restore: 'Restaurar',
    on: 'Premium está activo',
    free: 'Cuenta gratuita',
    unlimited: 'Hora\u00adrios sin límite',
    unlimitedUntil: 'Horarios sin límite, hasta el {{date}}',
    limit_one: '{{count}} horario activo a la vez',
    limit_other: '{{count}} horarios activos a la vez',
    obtained: 'Premium está activo.',
    nothingToRestore: 'No hay ninguna compra que restaurar.',
  },
  paywall: {
    unlocks: 'Lo que incluye',
    freeLimit_one: 'Una cuenta gratuita tiene {{count}} activo a la vez.',
    freeLimit_other: 'Una cuenta gratuita tiene {{count}} activos a la vez.',
    asking: 'Consultando al servidor',
    testPurchase: 'Es una compra de prueba: no se cobra nada.',
    sellsNothing:
      'Este servidor no vende nada. Quien lo administra puede darte Premium.',
    alwaysFree:
      'Los recordatorios, los pesajes, el registro de agua y las catorce bebidas son siempre gratis. Si Premium termina, conservas todos tus horarios.',
  },
  feedback: {
    open: 'Enviar comen\u00adtarios',
    loading: 'Cargando tu borrador',
    privacy:
      'Se envía a quien administra tu servidor, con tu correo y la versión de la app. Hasta que lo envíes, se guarda en este dispositivo.',
    category: 'Categoría',
    categories: {
      idea: 'Idea',
      bug: 'Error',
      other: 'Otro',
    },
    message: 'Mensaje',
    prompts: {
      idea: '¿Qué te gustaría que hiciera la app?',
      bug: '¿Qué hiciste y qué salió mal?',
      other: '¿Qué quieres contar?',
    },
    length: '{{length}} de {{limit}} caracteres',
    send: 'Enviar',
    outcomes: {
      sent: 'Gracias. Tu comentario se envió.',
      waiting:
        'Gracias. Tu comentario espera en este dispositivo y se enviará en cuanto el servidor lo acepte.',
      refused:
        'El servidor rechazó tu comentario. Lo encuentras en Cuenta, con el motivo.',
    },
  },
} satisfies Translation<typeof english>;
