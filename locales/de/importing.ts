import type english from '../en/importing';
import type { Translation } from '../translation';

export default {
  quoted: '„{{name}}“',
  lines_one: 'Zeile {{lines}}',
  lines_other: 'Zeilen {{lines}}',
  linesAndMore_one: 'Zeile {{lines}} und {{more}} weitere',
  linesAndMore_other: 'Zeilen {{lines}} und {{more}} weitere',
  weighIns_one: '{{count}} Messung',
  weighIns_other: '{{count}} Messungen',
  back: 'Vorheriger Schritt',
  skipped: {
    otherSubject: 'In der Zeile geht es nicht um Gewicht.',
    noWeight: 'Die Zeile hat kein Gewicht.',
    noAmount: 'Die Zeile hat keine Menge.',
    notAmount: '„{{cell}}“ ist keine Menge in ml, l oder oz.',
    amountOutOfRange:
      'Die Menge „{{cell}}“ liegt nicht zwischen {{min}} und {{max}} ml.',
    noDate: 'Die Zeile hat kein Datum.',
    extraCells: 'Die Zeile hat mehr Zellen als die Kopfzeile Namen.',
    planned: 'Die Zeile ist ein Ziel oder Trend, keine Messung.',
    deleted: 'Die Zeile ist als gelöscht markiert.',
    estimated: 'Die andere App hat das Gewicht geschätzt, nicht gemessen.',
    splitWeight:
      '„{{cell}}“ kann ein Gewicht oder zwei Zellen sein. Schreib es mit Punkt.',
    notNumber: 'Das Gewicht „{{cell}}“ ist keine Zahl.',
    notUnit: '„{{cell}}“ ist keine Gewichtseinheit.',
    notPounds: 'Die Pfundangabe „{{cell}}“ ist keine Zahl unter 14.',
    oneCell: '„{{cell}}“ hat Datum und Gewicht nicht in getrennten Zellen.',
    notDate: '„{{cell}}“ ist kein Datum mit Tag, Monat und Jahr.',
    otherPerson: 'Die Zeile gehört einer anderen Person.',
    otherDateOrder: 'Tag und Monat stehen in anderer Reihenfolge als sonst.',
    laterThatDay: 'Für dieses Datum hat die Datei eine frühere Messung.',
    future: 'Das Datum {{date}} liegt in der Zukunft.',
    outOfRange:
      'Das Gewicht „{{cell}}“ liegt nicht zwischen {{min}} und {{max}} {{unit}}.',
    odd: 'Der Wert weicht stark von den benachbarten ab.',
    oneOrTenPounds:
      '„{{cell}}“ kann 1 lb oder 10 lb bedeuten, da eine Arbeitsmappe die letzte Null weglässt. Schreibe es wie 12 st 10 lb.',
    textRow: 'Die Zeile enthält nur Text.',
    strayNumber: 'In der Zeile steht „{{cell}}“ außerhalb der Gewichtsspalte.',
  },
  cautions: {
    noteCut: '{{lines}}: Die Notiz wird auf {{length}} Zeichen gekürzt.',
    noteEncoding:
      '{{lines}}: Die Notiz hat Zeichen, die nicht UTF-8 sind. Speichere die Datei als „CSV UTF-8“, um sie zu behalten.',
    rowEncoding:
      '{{lines}}: Die Zeile hat Zeichen, die nicht UTF-8 sind, und entfällt. Speichere die Datei als „CSV UTF-8“, um sie zu behalten.',
    nameEncoding:
      'Die Spalte „{{name}}“ entfällt, und ihr Name hat Zeichen, die nicht UTF-8 sind. Enthält sie deine Notizen, speichere die Datei als „CSV UTF-8“.',
    textColumn:
      'Der Text unter „{{name}}“ entfällt. Nur eine Spalte für Notizen wird übernommen.',
    unnamedText:
      '{{lines}}: Text wie „{{cell}}“ entfällt. Nenne die Spalte „Notizen“, um ihn zu behalten.',
  },
  refusals: {
    empty: 'Die Datei ist leer.',
    notText:
      'Das ist kein UTF-8-Text, vielleicht eine ältere Arbeitsmappe, eine mit Passwort oder UTF-16. Speichere die Datei als .xlsx oder „CSV UTF-8“.',
    markup:
      'Das ist eine Webseite oder XML, das nicht aus Apple Health stammt. Exportiere die Gewichte als CSV.',
    damaged:
      'Die Datei ist beschädigt oder unvollständig. Exportiere oder lade sie noch einmal.',
    lockedArchive:
      'Das Archiv hat ein Passwort oder ist ungewöhnlich gepackt. Entpacke es und wähle die Datei mit den Gewichten.',
    tooManyFiles:
      'Das Archiv enthält zu viele Dateien. Exportiere nur die Gewichte.',
    tooManyCells:
      'Die Blätter der Arbeitsmappe umfassen zu viele Zellen. Speichere das Blatt mit den Gewichten als CSV.',
    archiveWithoutWeights:
      'In diesem Archiv sind keine Gewichte aus Apple Health oder Fitbit. Enthält es eine CSV-Datei oder Arbeitsmappe, entpacke es und wähle diese.',
    healthWithoutWeights:
      'Dieser Export aus Apple Health enthält weder Gewichte noch Wasser.',
    jsonWithoutWeights:
      'Das JSON enthält keine Gewichte. Bei Fitbit stehen sie in Dateien wie weight-2025-01-31.json.',
    unpacksTooLarge:
      'Entpackt ist die Datei größer als {{megabytes, number}} MB. Exportiere nur die Gewichte oder einen kürzeren Zeitraum.',
    tooLarge:
      'Die Datei ist größer als {{megabytes}} MB. Exportiere nur die Gewichte oder einen kürzeren Zeitraum.',
    longRow:
      'Ab Zeile {{line}} ist eine Zeile zu lang für eine Gewichtstabelle.',
    openQuotes:
      'In vielen Zeilen, etwa in Zeile {{line}}, wird ein Anführungszeichen nie geschlossen.',
    tooManyRows:
      'Die Datei hat mehr als {{rows, number}} Zeilen. Exportiere nur die Gewichte oder einen kürzeren Zeitraum.',
    noRows: 'Die Datei hat eine Kopfzeile, aber keine Zeilen darunter.',
    noWeighIns: 'Die Datei hat eine Kopfzeile, aber keine Messungen darunter.',
    noDrinks:
      'Die Datei enthält keine Getränke. Jede Zeile braucht ein Datum und eine Menge in ml, l oder oz.',
    noUsableDrink:
      'Keine Zeile ist ein brauchbares Getränk. Zeile {{line}}: {{reason}}',
    noDateColumn:
      'Keine Spalte enthält ein Datum. Jede Zeile braucht ein Datum wie 2025-01-31 und ein Gewicht.',
    noWeightColumn:
      'Keine Spalte enthält ein Körpergewicht. Jede Zeile braucht ein Datum und ein Gewicht.',
    tooManyPeople:
      'Die Datei nennt mehr als {{people}} Personen. Behalte die Zeilen einer Person oder entferne die Namensspalte.',
    unknownPerson:
      'Keine Zeile gehört zu „{{person}}“. Die Datei nennt {{names}}.',
    nothingUsable:
      'Keine Zeile ist eine brauchbare Messung. Zeile {{line}}: {{reason}}',
    notUtf8:
      'Zeile {{line}} hat Zeichen, die nicht UTF-8 sind. Speichere die Datei als „CSV UTF-8“.',
    drinks: 'Diese Datei enthält Getränke und keine Gewichte.',
  },
  progress: {
    stillSaving: 'Es wird noch gespeichert. Das dauert einen Moment.',
    reading: 'Datei wird gelesen',
    undoing: 'Import wird rückgängig gemacht',
    saving: 'Import läuft',
    done: '{{done}} von {{total}}',
  },
  pick: {
    meanwhile:
      'Eine Datei wird mit allen verglichen. Sobald sie da sind, kannst du hier eine wählen.',
    refused: '{{refusal}} Es wurde nichts geändert.',
    title: 'Bring deinen Verlauf mit',
    message:
      'Wähle eine Datei aus einer anderen App oder eine Tabelle. Du siehst ihren Inhalt, bevor etwas gespeichert wird.',
    choose: 'Datei wählen',
    sources: 'Woher du die Datei bekommst',
    health: 'Apple Health',
    healthDetail:
      'Tippe in Health auf dein Bild und exportiere alle Daten. Wähle hier die ZIP-Datei.',
    fitbit: 'Fitbit',
    fitbitDetail:
      'Exportiere Fitbit auf takeout.google.com. Wähle hier die ZIP-Datei.',
    app: 'Andere App oder smarte Waage',
    appDetail: 'Suche in ihren Einstellungen nach Export und wähle CSV.',
    sheet: 'Deine eigene Tabelle',
    sheetDetail: 'Wähle die .xlsx-Datei oder speichere sie als CSV.',
    account: 'Ein anderes Konto bei Meal Reminder',
    accountDetail:
      'Tippe dort unter Konto auf „Alles exportieren“. Wähle hier die JSON-Datei.',
  },
  choose: {
    title: 'Was möchtest du importieren?',
    message:
      'Die Datei enthält Verschiedenes. Den Rest kannst du danach importieren.',
    weights: 'Messungen',
    sheet: 'Messungen in „{{name}}“',
    drinks: 'Getränke',
    more: 'Mehr aus dieser Datei importieren',
  },
  preview: {
    found_one: '{{count}} Wert',
    found_other: '{{count}} Werte',
    withNote: '{{weight}}, „{{note}}“',
    conflict: 'Bei dir: {{logged}}\nDatei: {{incoming}}',
    conflictingDates: 'Abweichende Tage',
    skippedRows: 'Ignorierte Zeilen',
    newWeighIns: 'Neue Messungen',
    alreadyLogged: 'Schon in deinem Verlauf',
    onConflict: {
      keep: 'Meine behalten',
      replace: 'Meine ersetzen',
    },
    span: '{{from}} bis {{to}}',
    warnings: {
      unread_one:
        '{{count}} Zeile war nicht lesbar. Siehe „Ignorierte Zeilen“ unten.',
      unread_other:
        '{{count}} Zeilen waren nicht lesbar. Siehe „Ignorierte Zeilen“ unten.',
      oddLeft_one:
        '{{count}} auffälliger Wert entfällt. Du kannst ihn unten anhaken.',
      oddLeft_other:
        '{{count}} auffällige Werte entfallen. Du kannst sie unten anhaken.',
      numbersLeft_one:
        '{{count}} Zeile mit einer Zahl entfällt. Siehe „Ignorierte Zeilen“ unten.',
      numbersLeft_other:
        '{{count}} Zeilen mit einer Zahl entfallen. Siehe „Ignorierte Zeilen“ unten.',
    },
    differs_one: 'Dein Verlauf hat an {{count}} Tag einen anderen Eintrag.',
    differs_other: 'Dein Verlauf hat an {{count}} Tagen einen anderen Eintrag.',
    save_one: '{{count}} Messung importieren',
    save_other: '{{count}} Messungen importieren',
    fresh: 'Neu',
    identical: 'Gleich',
    conflicting: 'Anders',
    skipped: 'Ignoriert',
    nothingNew: 'Dein Verlauf hat schon alle Messungen aus dieser Datei.',
    close: 'Ohne Änderung schließen',
    showMore: '{{more}} weitere zeigen',
    showMoreOf: '{{more}} weitere zeigen: {{title}}',
    oddReadings: 'Auffällige Werte',
    oddIntro:
      'Sie weichen stark von den benachbarten ab. Hake an, was von dir ist. Es wird dann die Messung dieses Tages.',
    takeOdd: '{{weight}} am {{date}} importieren',
    conflictIntro:
      'Hake einen Tag an, um deinen Eintrag durch den der Datei zu ersetzen.',
    replaceOn: 'Meinen Eintrag am {{date}} ersetzen',
  },
  result: {
    imported: {
      fresh_one: '{{count}} Messung hinzugefügt.',
      fresh_other: '{{count}} Messungen hinzugefügt.',
      both_one: '{{count}} Messung hinzugefügt, {{replaced}}.',
      both_other: '{{count}} Messungen hinzugefügt, {{replaced}}.',
      replaced_one: '{{count}} ersetzt',
      replaced_other: '{{count}} ersetzt',
      partly:
        'Einige Messungen stehen vielleicht schon in deinem Verlauf. Importiere die Datei erneut, um den Rest hinzuzufügen.',
      title: 'Import fertig',
      stopped: 'Import gestoppt',
    },
    undone: {
      fresh_one: '{{count}} Messung entfernt.',
      fresh_other: '{{count}} Messungen entfernt.',
      both_one: '{{count}} Messung entfernt, {{replaced}}.',
      both_other: '{{count}} Messungen entfernt, {{replaced}}.',
      replaced_one: '{{count}} zurückgeholt',
      replaced_other: '{{count}} zurückgeholt',
      partly:
        'Einige importierte Messungen stehen vielleicht noch in deinem Verlauf.',
      title: 'Import rückgängig gemacht',
      stopped: 'Rückgängig machen gestoppt',
    },
    changedMeanwhile_one:
      '{{count}} Tag wurde inzwischen geändert und behält den neueren Eintrag.',
    changedMeanwhile_other:
      '{{count}} Tage wurden inzwischen geändert und behalten den neueren Eintrag.',
    undo: 'Rückgängig machen',
    another: 'Andere Datei wählen',
  },
  ask: {
    column: 'Spalte {{position}}',
    example: 'Zum Beispiel {{example}}',
    firstIs: 'Das erste ist {{amount}} {{unit}}',
    whichDay: 'Welcher Tag ist {{example}}?',
    units: {
      kg: 'Kilogramm',
      lb: 'Pfund (lb)',
      st: 'Stone',
      g: 'Gramm',
      jin: 'Jin',
    },
    orders: {
      dmy: 'Tag zuerst',
      mdy: 'Monat zuerst',
      ymd: 'Jahr zuerst',
    },
    columnsOpen: 'Die Überschriften der Datei sind nicht eindeutig.',
    whichWeight: 'Welche Spalte ist dein Gewicht?',
    whichDate: 'Welche Spalte ist das Datum?',
    whichPerson: 'Welche Messungen sind deine?',
    personOpen: 'Die Datei enthält mehrere Personen.',
    noName: 'Ohne Namen',
    whichUnit: 'Welche Einheit haben die Gewichte?',
    unitOpen: 'Die Datei nennt keine.',
    orderOpen: 'Die Datumsangaben lassen sich verschieden lesen.',
    noRealDate: 'Kein gültiges Datum: Die Zeile wird ignoriert',
    whichStones: 'Was bedeutet {{example}}?',
    stonesOpen: 'Stone mit Punkt oder Komma lässt sich auf zwei Arten lesen.',
    stonesAndPounds: '{{stones}} st {{pounds}} lb',
    whichYear: 'In welchem Jahr beginnt der Verlauf?',
    yearOpen: 'Die Datumsangaben der Datei haben kein Jahr.',
    points: {
      pounds: 'Stone und Pfund',
      decimal: 'Stone mit Nachkommastellen',
    },
  },
} satisfies Translation<typeof english>;
