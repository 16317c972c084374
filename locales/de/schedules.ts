import type english from '../en/schedules';
import type { Translation } from '../translation';

export default {
  types: {
    weekly: {
      label: 'Jede Woche',
      hint: 'Feste Zeiten an den Tagen, die du wählst.',
      madeElsewhere:
        'Ein anderes Gerät hat diesen Plan auf „Jede Woche“ gestellt. Tage und Zeiten von hier gelten vielleicht nicht. Prüfe sie nach dem Speichern.',
    },
    date: {
      label: 'Einmalig',
      hint: 'Feste Zeiten an einem Datum oder mehreren in Folge, anstelle jedes anderen Plans.',
      madeElsewhere:
        'Ein anderes Gerät hat diesen Plan auf „Einmalig“ gestellt. Tage und Zeiten von hier gelten vielleicht nicht. Prüfe sie nach dem Speichern.',
    },
    hourly: {
      label: 'Nach Stunden',
      hint: 'Die Mahlzeiten zählen ab deiner ersten, egal wann sie ist.',
      madeElsewhere:
        'Ein anderes Gerät hat diesen Plan auf „Nach Stunden“ gestellt. Tage und Zeiten von hier gelten vielleicht nicht. Prüfe sie nach dem Speichern.',
    },
  },
  schedules: {
    add: 'Neuer Plan',
    none: 'Noch keine Pläne',
    noneHint:
      'Plane eine übliche Woche, ein besonderes Datum oder Mahlzeiten, die ab deiner ersten zählen.',
    swipe: 'Wische einen Plan nach links, um ihn zu löschen.',
    edit: 'Bearbeiten',
    editNamed: '{{name}} bearbeiten',
    row: '{{name}}, {{type}}, {{days}}, {{times}}. Bearbeiten',
    passed: 'vorbei',
    noDate: 'Kein Datum',
    emptied:
      '„{{name}}“ hat nach einer Änderung auf einem anderen Gerät keine Mahlzeiten mehr und gilt deshalb nicht.',
    overlap:
      '„{{winner}}“ und „{{loser}}“ überschneiden sich. „{{winner}}“ wurde zuletzt geändert und gilt an diesen Tagen.',
    surplus:
      '„{{name}}“ hat nach Änderungen auf zwei Geräten {{meals}} Mahlzeiten. Die ersten {{most}} gelten. Öffne den Plan und wähle, welche bleiben.',
    askDelete: '„{{name}}“ löschen?',
    deleteHint:
      'Seine Erinnerungen enden. Markierte Mahlzeiten bleiben erhalten.',
    deleted: '„{{name}}“ gelöscht',
    addHoliday: 'Urlaub planen',
    span: '{{first}} – {{last}}',
    atStart: 'Start',
  },
  daySets: {
    everyDay: 'Jeden Tag',
    weekdays: 'Mo–Fr',
    weekend: 'Wochenende',
  },
  week: {
    title: 'Nächste sieben Tage',
    none: 'Kein Plan',
    free: 'Ohne regelmäßigen Plan: {{days}}',
    allFree: 'Kein regelmäßiger Plan ist aktiv.',
  },
  starters: {
    title: 'Fertige Pläne',
    startWith: 'Beginnen mit: {{name}}, {{detail}}',
    fromFirstMeal: 'Ab der ersten Mahlzeit',
    names: {
      threeMeals: 'Drei Mahlzeiten',
      withSnacks: 'Drei Mahlzeiten, zwei Snacks',
      everyFewHours: 'Alle paar Stunden',
      eatingWindow: 'Acht-Stunden-Fenster',
    },
  },
  scheduleNames: {
    workWeek: 'Arbeitswoche',
    weekend: 'Wochenende',
    holiday: 'Urlaub',
  },
  mealNames: {
    breakfast: 'Frühstück',
    lunch: 'Mittagessen',
    dinner: 'Abendessen',
    snack: 'Snack',
    morningSnack: 'Snack am Vormittag',
    afternoonSnack: 'Snack am Nachmittag',
    first: 'Erste Mahlzeit',
    second: 'Zweite Mahlzeit',
    third: 'Dritte Mahlzeit',
    fourth: 'Vierte Mahlzeit',
    fifth: 'Fünfte Mahlzeit',
  },
  editor: {
    name: 'Name',
    type: 'Art',
    days: 'Tage',
    date: 'Datum',
    previousMonth: 'Voriger Monat',
    nextMonth: 'Nächster Monat',
    isOn: 'Plan ist aktiv',
    prompt: 'Erinnerung an die erste Mahlzeit',
    promptTime: 'Erinnere mich um',
    promptToStart: 'Sie bittet dich, deinen Tag zu starten.',
    promptToEat: 'Sie bittet dich, deine erste Mahlzeit zu essen.',
    meal: 'Mahlzeit {{place}}',
    removeMeal: 'Mahlzeit {{place}} entfernen',
    mealLabel: 'Name von Mahlzeit {{place}}',
    mealTime: 'Uhrzeit von Mahlzeit {{place}}',
    offset: 'Zeit nach der ersten Mahlzeit',
    addMeal: 'Weitere Mahlzeit',
    delete: 'Plan löschen',
    overLimit:
      'Noch nicht gespeichert. Ein kostenloses Konto kann {{most}} aktive Pläne haben: Schalte diesen zum Speichern aus oder hol dir Premium.',
    checkFields: 'Noch nicht gespeichert. Prüfe die oben markierten Felder.',
    deletedElsewhere:
      'Dieser Plan wurde auf einem anderen Gerät gelöscht. Speicherst du eine Änderung, kommt er zurück.',
    suggestions: 'Namensvorschläge',
    useName: '{{name}} als Namen wählen',
    usualDays: 'Übliche Tage',
    tapFirst: 'Tippe auf das Datum oder den ersten Tag.',
    tapLast: 'Für mehrere Tage tippe auf den letzten.',
    chosenDates_one: '{{dates}} · {{count}} Tag',
    chosenDates_other: '{{dates}} · {{count}} Tage',
    meals: 'Mahlzeiten',
    add: 'Weitere',
    gap: 'Abstand der Mahlzeiten',
    remindAll: 'An alle Mahlzeiten so erinnern',
    duplicate: 'Plan duplizieren',
    startsOff:
      'Jeder Wochentag hat schon einen Plan, deshalb ist dieser zunächst aus.',
    offsetParts: {
      hours: {
        label: 'Stunden',
        name: 'Mahlzeit {{place}}, Stunden nach der ersten Mahlzeit',
      },
      minutes: {
        label: 'Minuten',
        name: 'Mahlzeit {{place}}, Minuten nach der ersten Mahlzeit',
      },
    },
  },
} satisfies Translation<typeof english>;
