import type english from '../en/reminders';
import type { Translation } from '../translation';

export default {
  actions: {
    eaten: 'Gegessen',
    skip: 'Auslassen',
    snooze: 'Später',
    start: 'Tag starten',
  },
  channels: {
    default: 'Erinnerungen an Mahlzeiten',
    chime: 'Erinnerungen mit Glockenton',
    silent: 'Lautlose Erinnerungen',
  },
  phrases: {
    comingUp: 'In {{duration}} ist es so weit.',
    wasDue: 'Das war vor {{duration}} dran. Hast du gegessen?',
    snoozeOver: 'Zeit zu essen?',
    startTitle: 'Bereit für deine erste Mahlzeit?',
    startBody: 'Starte deinen Tag. Ab dann zählen deine Mahlzeiten.',
    firstMeal: 'Zeit für deine erste Mahlzeit des Tages.',
    refillTitle: 'Öffne die App für weitere Erinnerungen',
    refillBody: 'Sie werden zwei Tage im Voraus gestellt, und die sind um.',
  },
  dayStarted: 'Dein Tag hat begonnen',
  snoozed: '{{meal}}: neue Erinnerung in {{minutes}} Minuten',
  name: 'Erinnerung',
  dismiss: 'Erinnerung schließen',
  notices: {
    failed: 'Die Erinnerungen ließen sich nicht stellen. {{problem}}',
    off: 'Mitteilungen sind aus, deshalb kommt keine Erinnerung. Deine Pläne funktionieren hier weiter.',
    openSettings: 'Einstellungen öffnen',
    allow: 'Erlauben',
    allowNotifications: 'Mitteilungen erlauben',
    inPage:
      'Im Browser erscheinen Erinnerungen nur, solange diese Seite offen ist.',
    blocked:
      'Mitteilungen sind blockiert und erscheinen nur auf der Seite. Du kannst sie in den Browser-Einstellungen für diese Website erlauben.',
    mayBeLate:
      'Erinnerungen können bis zu einer Stunde später kommen, wenn Android dieser App keine Wecker erlaubt.',
    alarms: 'Wecker und Erinnerungen',
  },
  fields: {
    thisMeal: 'diese Mahlzeit',
    remove: 'Erinnerung {{place}} für {{meal}} entfernen',
    other: 'Andere',
    none: 'Keine Erinnerungen',
    before: {
      label: 'Vorher erinnern',
      group: 'Erinnerungen vorher für {{meal}}',
      chip: '{{minutes}} Min. vorher an {{meal}} erinnern',
      other: 'Andere Erinnerung vorher für {{meal}}',
      minutes: 'Minuten vorher',
      summary: '{{minutes}} Min. vorher',
      name: 'Erinnerung {{place}} für {{meal}}, Minuten vorher',
    },
    after: {
      label: 'Nachher erinnern',
      group: 'Erinnerungen nachher für {{meal}}',
      chip: '{{minutes}} Min. nachher an {{meal}} erinnern',
      other: 'Andere Erinnerung nachher für {{meal}}',
      minutes: 'Minuten nachher',
      summary: '{{minutes}} Min. nachher',
      name: 'Erinnerung {{place}} für {{meal}}, Minuten nachher',
    },
  },
} satisfies Translation<typeof english>;
