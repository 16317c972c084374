import type english from '../en/reminders';
import type { Translation } from '../translation';

export default {
  actions: {
    eaten: 'Gegessen',
    skip: 'Auslassen',
    snooze: 'Später',
    start: 'Tag starten',
    drink: 'Getränk eintragen',
  },
  channels: {
    meals: 'Mahlzeiten',
    water: 'Wasser',
    weighIns: 'Messungen',
  },
  answerFailed: 'Deine Antwort wurde nicht gespeichert. {{problem}}',
  phrases: {
    comingUp: 'Um {{time}} ist es so weit.',
    dueNow: 'Es ist {{time}}, Zeit zu essen.',
    wasDue: 'Das war um {{time}} dran. Hast du gegessen?',
    snoozeOver: 'Geplant für {{time}}. Zeit zu essen?',
    startTitle: 'Bereit für deine erste Mahlzeit?',
    startBody: 'Starte deinen Tag. Ab dann zählen deine Mahlzeiten.',
    startAgain: 'Dein Tag läuft noch nicht. Starte ihn, wenn du isst.',
    firstMeal: 'Deine erste Mahlzeit des Tages ist um {{time}}.',
    testTitle: 'Test-Erinnerung',
    testBody: 'Erinnerungen erreichen dich auf diesem Gerät.',
    endedTitle: 'Deine Erinnerungen sind gestoppt',
    endedBody:
      'Deine Sitzung ist beendet. Melde dich wieder an, damit sie weitergehen.',
    refillTitle: 'Öffne die App für weitere Erinnerungen',
    refillBody: 'Sie werden zwei Tage im Voraus gestellt, und die sind um.',
  },
  outOfDate: 'Die Erinnerung galt einem früheren Tag. Nichts wurde geändert',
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
