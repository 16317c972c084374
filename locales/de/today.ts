import type english from '../en/today';
import type { Translation } from '../translation';

export default {
  mark: {
    at: 'Markiert um {{time}}',
    tag: {
      eaten: 'gegessen {{time}}',
      skipped: 'aus\u00adgelassen {{time}}',
    },
    field: {
      eaten: 'Gegessen um',
      skipped: 'Ausgelassen um',
    },
    gone: '{{meal}} ist nicht mehr geplant und wurde entfernt',
  },
  start: {
    takeBack: 'Start zurücknehmen',
    takenBack: 'Start zurückgenommen',
    none: 'Nicht gestartet',
    set: 'Start nachtragen',
  },
  rest: {
    move: 'Rest um {{duration}} verschieben',
    moved: 'Spätere Mahlzeiten um {{duration}} verschoben',
    skip: 'Rest auslassen',
    skipped: 'Der Rest des Tages ist ausgelassen',
  },
  done: {
    nothingLeft: 'Heute nichts mehr',
    tomorrow: 'Morgen: {{meal}} um {{time}}',
    tomorrowWaits: 'Morgen geht es los, wenn du startest.',
    tomorrowFree: 'Morgen ist keine Mahlzeit geplant.',
  },
  earlier: {
    progress: 'Fortschritt',
    loading: 'Der Tag wird geladen',
    fetching: 'Wird geladen',
    none: 'Keine Mahlzeiten',
    meanwhile: 'Dieser Tag erscheint, sobald sie da sind.',
    dayOnly: 'Das gilt nur für diesen Tag.',
    addHint: 'Wird für {{day}} als gegessen gespeichert.',
  },
} satisfies Translation<typeof english>;
