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
      hint: 'Feste Zeiten an einem Datum, anstelle jedes anderen Plans.',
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
    row: '{{name}}, {{type}}, {{days}}. Bearbeiten',
    passed: 'vorbei',
    noDate: 'Kein Datum',
    everyDay: 'Jeden Tag',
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
  },
  editor: {
    name: 'Name',
    nameExample: 'z. B. Werktage',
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
    mealExample: 'z. B. Frühstück',
    mealTime: 'Uhrzeit von Mahlzeit {{place}}',
    offset: 'Zeit nach der ersten Mahlzeit',
    mealOffset: 'Mahlzeit {{place}}, Minuten nach der ersten Mahlzeit',
    addMeal: 'Weitere Mahlzeit',
    delete: 'Plan löschen',
    overLimit:
      'Noch nicht gespeichert. Ein kostenloses Konto kann {{most}} aktive Pläne haben: Schalte diesen zum Speichern aus oder hol dir Premium.',
    checkFields: 'Noch nicht gespeichert. Prüfe die oben markierten Felder.',
    deletedElsewhere:
      'Dieser Plan wurde auf einem anderen Gerät gelöscht. Speicherst du eine Änderung, kommt er zurück.',
  },
} satisfies Translation<typeof english>;
