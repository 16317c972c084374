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
    before: {
      label: 'Erinnerung vor der Mahlzeit',
      name: 'Erinnerung {{place}} für {{meal}}, Minuten vorher',
      add: 'Vorher',
      addName: 'Vorher an {{meal}} erinnern',
    },
    after: {
      label: 'Erinnerung nach der Mahlzeit',
      name: 'Erinnerung {{place}} für {{meal}}, Minuten nachher',
      add: 'Nachher',
      addName: 'Nachher an {{meal}} erinnern',
    },
  },
} satisfies Translation<typeof english>;
