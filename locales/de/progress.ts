import type english from '../en/progress';
import type { Translation } from '../translation';

export default {
  loading: 'Wird geladen…',
  incomplete:
    'Frühere Mahlzeiten erscheinen, sobald sie da sind. Die anderen Werte können sich noch ändern.',
  meals: 'Mahlzeiten',
  calendar: 'Kalender der Mahlzeiten',
  noMeals: 'keine Mahlzeiten',
  rule: 'Spät heißt {{minutes}} Minuten oder mehr nach der Uhrzeit der Mahlzeit. Verpasst heißt, dass sie nicht markiert wurde.',
  counts: {
    onTime_one: '{{count}} pünktlich',
    onTime_other: '{{count}} pünktlich',
    late_one: '{{count}} spät',
    late_other: '{{count}} spät',
    skipped_one: '{{count}} ausgelassen',
    skipped_other: '{{count}} ausgelassen',
    missed_one: '{{count}} verpasst',
    missed_other: '{{count}} verpasst',
    eaten_one: '{{count}} ohne Uhrzeit gegessen',
    eaten_other: '{{count}} ohne Uhrzeit gegessen',
    open_one: '{{count}} offen',
    open_other: '{{count}} offen',
  },
  onTime: {
    title: 'Pünktlich gegessen',
    of_one: '{{meals}} von {{count}} Mahlzeit',
    of_other: '{{meals}} von {{count}} Mahlzeiten',
    none: 'Mahlzeiten zählen hier, sobald du sie markierst',
  },
  missed: {
    title: 'Am häufigsten verpasst',
    none: 'Keine Mahlzeit verpasst',
    times_one: 'Einmal',
    times_other: '{{count}}-mal',
    timesEach_one: 'Je einmal',
    timesEach_other: 'Je {{count}}-mal',
  },
  trend: {
    title: 'Gewichtstrend',
    none: 'Braucht zwei Messungen',
  },
  water: {
    title: 'Wasser pro Tag',
    none: 'Keine Getränke eingetragen',
    over_one: 'Aus {{count}} erfassten Tag',
    over_other: 'Schnitt aus {{count}} erfassten Tagen',
  },
  form: {
    title: 'Bericht erstellen',
    kind: 'Format',
    kinds: {
      pages: 'Bericht',
      csv: 'Mahlzeiten als CSV',
    },
    hints: {
      pages:
        'Mahlzeiten mit Notizen, Getränke und dein Gewicht, zum Mitnehmen in die Beratung. Bis zu {{max}} Tage.',
      csv: 'Eine Zeile pro Mahlzeit, auch für verpasste, für eine Tabelle. Bis zu {{max}} Tage.',
    },
    ends: {
      from: 'Erster Tag',
      to: 'Letzter Tag',
    },
    print: 'Drucken oder als PDF speichern',
    share: 'Als PDF teilen',
    export: 'Mahlzeiten exportieren',
  },
  report: {
    title: 'Bericht zu Mahlzeiten und Gewicht',
    weight: 'Gewicht',
    drinks: 'Getränke',
    meal: 'Mahlzeit',
    allMeals: 'Alle Mahlzeiten',
    day: 'Tag',
    dayByDay: 'Tag für Tag',
    noWeighIns: 'Keine Messungen an diesen Tagen',
    chart:
      'Punkte sind Messungen, die Linie ist ihr Trend. Er lag am {{date}} bei {{trend}}.',
    outcomes: {
      onTime: 'Pünktlich',
      late: 'Spät',
      skipped: 'Ausgelassen',
      missed: 'Verpasst',
      eaten: 'Gegessen, ohne Uhrzeit',
      open: 'Offen',
    },
    entries: {
      onTime: '{{time}}',
      late: '{{time}} (spät)',
      skipped: 'ausgelassen',
      missed: 'verpasst',
      eaten: 'gegessen',
      open: 'offen',
    },
  },
} satisfies Translation<typeof english>;
