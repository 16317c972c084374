import type english from '../en/weight';
import type { Translation } from '../translation';

export default {
  boxes: {
    stones: '{{label}}, Stone',
    pounds: '{{label}}, Pfund',
  },
  period: {
    range: '{{from}} – {{to}}',
    previous: 'Vorheriger Zeitraum',
    next: 'Nächster Zeitraum',
    empty: 'Keine Messungen in diesem Zeitraum.',
    count_one: '{{count}} Messung in diesem Zeitraum',
    count_other: '{{count}} Messungen in diesem Zeitraum',
  },
  bmi: {
    title: 'BMI',
    addHeight: 'Gib dafür deine Körpergröße an',
    basis: {
      kg: 'Letzte Messung, bei {{cm}} cm',
      lb: 'Letzte Messung, bei {{feet}} ft {{inches}} in',
    },
  },
  height: {
    title: 'Körpergröße',
    feet: 'Fuß',
    inches: 'Zoll',
    hint: 'Sie dient nur dazu, deinen BMI zu berechnen.',
    remove: 'Körpergröße entfernen',
    removed: 'Körpergröße entfernt',
  },
  today: {
    title: 'Dein Gewicht',
    trend: 'Gewichts\u00adtrend {{weight}}',
    loading: 'Wird geladen…',
    none: 'Noch nichts eingetragen',
    done: 'Heute gewogen',
    last: 'Zuletzt gewogen: {{date}}',
    log: 'Gewicht eintragen',
    edit: 'Heutiges Gewicht bearbeiten',
  },
} satisfies Translation<typeof english>;
