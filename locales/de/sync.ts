import type english from '../en/sync';
import type { Translation } from '../translation';

export default {
  badge: 'Cloud-Abgleich: {{state}}',
  intro:
    'Jede Änderung wird zuerst auf diesem Gerät gespeichert und geht von selbst in die Cloud, sobald es eine Verbindung gibt.',
  states: {
    saved: {
      short: 'Gesichert',
      long: 'Alles in der Cloud gesichert',
    },
    fetching: {
      short: 'Lädt',
      long: 'Deine früheren Einträge werden geladen',
    },
    saving: {
      short: 'Sichert',
      long: 'Wird in der Cloud gesichert',
    },
    waiting: {
      short: 'Wartet',
      long: 'Änderungen warten auf die Cloud',
    },
    offline: {
      short: 'Offline',
      long: 'Offline, nichts wartet',
    },
    unavailable: {
      short: 'Gestört',
      long: 'Der Server ist nicht verfügbar. Nichts wartet',
    },
    failed: {
      short: 'Fehler',
      long: 'Etwas ließ sich nicht abgleichen',
    },
  },
  last: {
    never: 'Noch nicht abgeglichen',
    today: 'Zuletzt abgeglichen heute um {{time}}',
    earlier: 'Zuletzt abgeglichen am {{date}} um {{time}}',
  },
  now: 'Jetzt abgleichen',
  setAside:
    'Einige Daten auf diesem Gerät waren nicht lesbar. Sie wurden beiseitegelegt, und stattdessen gilt die Kopie aus der Cloud.',
  waiting_one: '{{count}} Änderung wartet',
  waiting_other: '{{count}} Änderungen warten',
  refused_one: '{{count}} Änderung abgelehnt',
  refused_other: '{{count}} Änderungen abgelehnt',
  retryAll: 'Alle wiederholen',
  discard: 'Verwerfen',
  discardQuestion: 'Diese Änderung verwerfen?',
  entries: {
    settings: 'Einstellungen',
    weighIn: 'Messung',
    drinkIcon: 'Getränkegrößen',
    drinkLog: 'Getränk',
    schedule: 'Plan',
    mealTemplate: 'Geplante Mahlzeit',
    dayPlan: 'Mahlzeiten',
    pastSchedules: 'Frühere Pläne',
    feedback: 'Feedback',
  },
  deleted: 'gelöscht',
  history: 'Deine früheren Einträge sind noch unterwegs. {{meanwhile}}',
  first: {
    title: 'Deine Einträge werden geholt',
    asking: 'Der Server wird gefragt',
    received_one: 'Bisher {{count}} Eintrag',
    received_other: 'Bisher {{count}} Einträge',
    stopped: '{{problem}} Es geht dann an derselben Stelle weiter.',
    busy: 'Wird abgeglichen',
  },
  clock: {
    ahead:
      'Die Uhr dieses Geräts geht wohl vor. Sie zeigt {{date}}. Korrigiere das Datum, um weiter einzutragen.',
    behind:
      'Die Uhr dieses Geräts geht wohl nach. Sie zeigt {{date}}. Korrigiere das Datum, um weiter einzutragen.',
  },
  clockIsRight: 'Meine Uhr stimmt',
  cleared: {
    message:
      'Dieser Browser hat den Speicher der App geleert. Deine ungesendeten Einträge wurden neu gespeichert, der Rest kommt aus der Cloud zurück.',
    dismiss: 'Verstanden',
  },
  earlier: {
    title: 'Frühere Einträge gefunden',
    intro:
      'Der Server wurde aus einer Sicherung wiederhergestellt, in der dein Konto noch fehlte. Dieses Gerät hat noch die früheren Einträge von {{email}}.',
    upload: 'In dieses Konto hochladen',
    uploaded: 'Frühere Einträge hinzugefügt',
    forget: 'Einträge löschen',
    question: 'Die früheren Einträge löschen?',
    warning: 'Dieses Gerät hat vielleicht die einzige Kopie.',
    forgotten: 'Frühere Einträge gelöscht',
  },
} satisfies Translation<typeof english>;
