import type english from '../en/drinkFiles';
import type { Translation } from '../translation';

export default {
  import: 'Getränke importieren',
  export: 'Getränke exportieren',
  pick: 'Wähle eine CSV-Datei mit Datum und Menge oder die export.zip aus Apple Health. Du siehst den Inhalt, bevor etwas gespeichert wird.',
  sheet:
    'Jede Zeile braucht ein Datum und eine Menge in ml, l oder oz. Uhrzeit und Getränk sind optional.',
  whichAmount: 'Welche Spalte ist die Menge?',
  whichUnit: 'In welcher Einheit stehen die Mengen?',
  units: { ml: 'Milliliter', l: 'Liter', oz: 'Flüssigunzen' },
  fresh: 'Neue Getränke',
  nothingNew: 'Du hast schon jedes Getränk aus dieser Datei.',
  asWater_one:
    '{{names}} ist keines der vierzehn Getränke und wird als Wasser importiert.',
  asWater_other:
    '{{count}} Namen sind keines der vierzehn Getränke und werden als Wasser importiert, etwa {{names}}.',
  split_one:
    '{{count}} Zeile enthält mehr als 2 Liter und wird auf mehrere Getränke verteilt.',
  split_other:
    '{{count}} Zeilen enthalten mehr als 2 Liter und werden auf mehrere Getränke verteilt.',
  save_one: '{{count}} Getränk importieren',
  save_other: '{{count}} Getränke importieren',
  done: {
    imported_one: '{{count}} Getränk hinzugefügt.',
    imported_other: '{{count}} Getränke hinzugefügt.',
    undone_one: '{{count}} Getränk entfernt.',
    undone_other: '{{count}} Getränke entfernt.',
  },
  partly: {
    imported:
      'Einige Getränke sind vielleicht schon eingetragen. Importiere die Datei noch einmal für den Rest.',
    undone: 'Einige importierte Getränke sind vielleicht noch eingetragen.',
  },
  kept_one: '{{count}} Getränk wurde inzwischen geändert und bleibt.',
  kept_other: '{{count}} Getränke wurden inzwischen geändert und bleiben.',
} satisfies Translation<typeof english>;
