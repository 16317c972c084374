import type english from '../en/weighIns';
import type { Translation } from '../translation';

export default {
  add: 'Messung',
  addName: 'Messung hinzufügen',
  loading: 'Deine Messungen werden geladen',
  withNote: '{{weight}} („{{note}}“)',
  periods: {
    '1M': {
      label: '1M',
      empty: 'Keine Messungen im letzten Monat.',
      count_one: '{{count}} Messung im letzten Monat',
      count_other: '{{count}} Messungen im letzten Monat',
    },
    '3M': {
      label: '3M',
      empty: 'Keine Messungen in den letzten 3 Monaten.',
      count_one: '{{count}} Messung in den letzten 3 Monaten',
      count_other: '{{count}} Messungen in den letzten 3 Monaten',
    },
    '1Y': {
      label: '1J',
      empty: 'Keine Messungen im letzten Jahr.',
      count_one: '{{count}} Messung im letzten Jahr',
      count_other: '{{count}} Messungen im letzten Jahr',
    },
    All: {
      label: 'Alle',
      empty: 'Keine Messungen insgesamt.',
      count_one: '{{count}} Messung insgesamt',
      count_other: '{{count}} Messungen insgesamt',
    },
  },
  chart: {
    title: 'Fortschritt',
    edit: 'Diese Messung bearbeiten',
    hideCursor: 'Markierung ausblenden',
    period: 'Zeitraum',
    showAll: 'Alle zeigen',
    readout: '{{date}} · Trend {{trend}}',
    summaryOfOne: 'Gewichtsdiagramm. {{counted}}.',
    summary:
      'Gewichtsdiagramm. {{counted}}, von {{first}} am {{firstDate}} auf {{last}} am {{lastDate}}. Tiefstwert {{lowest}}, Höchstwert {{highest}}.',
    point: '{{weight}} am {{date}}, Trend {{trend}}',
  },
  first: {
    meanwhile: 'Sind Messungen dabei, erscheinen sie hier.',
    title: 'Trag deine erste Messung ein.',
    message:
      'Das Gewicht schwankt von Tag zu Tag. Ein paar Einträge zeigen den Trend dahinter.',
    import: 'Aus anderer App importieren',
  },
  goal: {
    remaining: {
      lose: 'Noch {{weight}} abnehmen',
      gain: 'Noch {{weight}} zunehmen',
    },
    undated: {
      early:
        'Eine Schätzung erscheint nach vier Wochen mit mindestens einer Messung pro Woche.',
      stale: 'Eine Schätzung erscheint nach deinen nächsten Messungen.',
      flat: 'Dein Trend ist stabil, daher gibt es vorerst kein Datum.',
      away: 'Ein Datum erscheint, wenn sich dein Trend dem Ziel nähert.',
      uneven:
        'Eine Schätzung erscheint, wenn dein Trend sein Tempo vier Wochen hält.',
      far: 'In diesem Tempo ist es für ein Datum noch zu weit.',
    },
    from: 'Von {{weight}}',
    to: 'Auf {{weight}}',
    basis: 'Nach deinem Trend von {{weight}}',
    inMonth:
      'Dein Trend ändert sich um {{pace}} pro Woche. Geht es so weiter, kannst du im {{month}} am Ziel sein. Oft dauert es länger.',
    inRange:
      'Dein Trend ändert sich um {{pace}} pro Woche. Geht es so weiter, kannst du zwischen {{first}} und {{last}} am Ziel sein. Oft dauert es länger.',
    reachedBefore: 'Im {{month}} warst du schon am Ziel.',
    held: 'Behalte es zur Orientierung oder setz dir ein neues.',
    title: 'Ziel',
    edit: 'Bearbeiten',
    editName: 'Ziel bearbeiten',
    reached: 'Du hast dein Ziel erreicht',
    progress: 'Fortschritt zum Ziel',
    set: 'Zielgewicht festlegen',
    removed: 'Ziel entfernt',
    remove: 'Ziel entfernen',
    field: 'Zielgewicht',
    hint: 'Niedriger oder höher als jetzt. Passt du ein Ziel an, bleibt dein Fortschritt.',
  },
  history: {
    title: 'Verlauf',
    import: 'Import',
    export: 'Export',
    average: 'Im Schnitt {{weight}}',
    firstEntry: 'Erster Eintrag',
    refused: 'Nicht abgeglichen',
    waiting: 'Wartet auf Abgleich',
  },
  refused: {
    title: 'Diese Änderung verwerfen?',
    message: 'Dieser Tag erhält wieder den Stand aus der Cloud.',
    discard: 'Verwerfen',
  },
  lost: {
    unreadable:
      'Deine Messung {{mine}} vom {{date}} wurde auf einem anderen Gerät durch einen Eintrag ersetzt, der erst nach einem App-Update erscheint.',
    replaced:
      'Deine Messung {{mine}} vom {{date}} wurde auf einem anderen Gerät durch {{theirs}} ersetzt.',
    deleted:
      'Deine Messung {{mine}} vom {{date}} wurde auf einem anderen Gerät gelöscht.',
    earlier_one: 'Dasselbe gilt für {{count}} frühere Messung.',
    earlier_other: 'Dasselbe gilt für {{count}} frühere Messungen.',
    dismiss: 'Ausblenden',
    putBack: 'Meine zurückholen',
    dismissAll: 'Alle ausblenden',
    putAllBack: 'Alle zurückholen',
  },
  trend: {
    asOf: 'Stand {{date}}',
    weight: 'Trend',
    perWeek: 'Pro Woche',
    early: 'Erscheint nach zwei Wochen',
  },
  lead: {
    since: '{{change}} seit {{date}}',
    latest: 'Zuletzt, {{date}}',
    first: 'Deine erste Messung',
    fetching: 'Frühere Messungen werden geladen…',
    meanwhile: 'Die Liste hat noch Lücken. Trend, Diagramm und Ziel folgen.',
  },
  slip: {
    title: 'Stimmen {{weight}}?',
    message: 'Am {{date}} hast du {{weight}} eingetragen.',
    yes: 'Ja, speichern',
    no: 'Ändern',
  },
  replace: {
    title: 'Messung vom {{date}} ersetzen?',
    message: 'Aus {{before}} wird {{after}}.',
    yes: 'Ersetzen',
  },
  form: {
    saved: 'Messung gespeichert',
    deleted: 'Messung gelöscht',
    editTitle: 'Messung ändern',
    newTitle: 'Neue Messung',
    delete: 'Messung löschen',
    weight: 'Gewicht',
    date: 'Datum',
    note: 'Notiz',
    optional: 'Optional',
    more: '{{amount}} {{unit}} mehr',
    less: '{{amount}} {{unit}} weniger',
  },
  drawing: {
    noWebGl: 'Das Diagramm braucht WebGL, das in diesem Browser aus ist.',
    offline: 'Das Diagramm erscheint, sobald du wieder online bist.',
    loading: 'Diagramm wird geladen',
  },
  bars: {
    met: 'Ziel erreicht',
    unmet: 'Unter dem Ziel',
    goal: 'Ziel',
  },
  legend: {
    readings: 'Messungen',
    trend: 'Trend',
    goal: {
      within: 'Ziel {{weight}}',
      above: 'Ziel {{weight}}, über dem Diagramm',
      below: 'Ziel {{weight}}, unter dem Diagramm',
    },
  },
  reminder: {
    title: 'Erinnerung ans Wiegen',
    off: 'Aus',
    on: 'Ans Wiegen erinnern',
    time: 'Uhrzeit',
    hint: 'An einem Tag, der schon einen Eintrag hat, bleibt sie aus.',
    notification: {
      title: 'Zeit zum Wiegen',
      body: 'Trag dein Gewicht für heute ein.',
    },
  },
} satisfies Translation<typeof english>;
