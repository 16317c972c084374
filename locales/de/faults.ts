import type english from '../en/faults';
import type { Translation } from '../translation';

export default {
  // Forms
  tooLong: 'Verwende höchstens {{max}} Zeichen.',
  tooShort: 'Verwende mindestens {{min}} Zeichen.',
  nameMissing: 'Gib einen Namen ein.',
  messageMissing: 'Schreib eine Nachricht.',
  dateMissing: 'Wähle ein Datum.',
  unlikelyYear: 'Prüfe das Jahr.',
  chooseEarlierDay: 'Wähle heute oder einen früheren Tag.',
  notClockTime: 'Wähle eine Uhrzeit von 00:00 bis 23:59.',
  outOfRange: 'Gib {{min}} bis {{max}} {{unit}} ein.',
  minutesOutOfRange: 'Gib {{min}} bis {{max}} Minuten ein.',
  notWholeMinutes: 'Gib {{min}} bis {{max}} ganze Minuten ein.',
  notAmount: 'Gib eine Zahl von {{min}} bis {{max}} {{unit}} ein.',
  amountTooLow: 'Das ist zu wenig. Gib {{min}} bis {{max}} {{unit}} ein.',
  amountTooHigh: 'Das ist zu viel. Gib {{min}} bis {{max}} {{unit}} ein.',

  // The account
  emailMissing: 'Gib deine E-Mail-Adresse ein.',
  notEmail: 'Gib eine E-Mail-Adresse ein, etwa name@example.com.',
  emailIncomplete: 'Gib die ganze Adresse ein, etwa name@example.com.',
  newPasswordMissing: 'Wähle ein Passwort.',
  passwordMissing: 'Gib dein Passwort ein.',
  passwordTooLong: 'Ein Passwort hat höchstens {{max}} Zeichen.',
  samePassword: 'Wähle ein anderes Passwort als dein jetziges.',
  codeMissing: 'Gib den Code ein.',
  notResetCode: 'Der Code hat {{short}} oder {{long}} Ziffern.',
  notEmailCode: 'Der Code hat {{digits}} Ziffern.',
  commonPassword: 'Dieses Passwort ist zu verbreitet. Wähle ein anderes.',
  wrongCode:
    'Der Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.',
  wrongCredentials: 'Die E-Mail-Adresse oder das Passwort ist falsch.',
  wrongPassword: 'Das ist nicht dein Passwort.',
  unauthorized: 'Melde dich erneut an.',
  signedOut: 'Du bist abgemeldet.',
  accountDeleted: 'Dieses Konto wurde gelöscht.',
  signUpsClosed:
    'Dieser Server nimmt keine neuen Konten an. Frag, wer ihn betreibt.',
  emailNotListed: 'Dieser Server nimmt nur freigegebene E-Mail-Adressen an.',
  emailInUse: 'Zu dieser E-Mail-Adresse gibt es schon ein Konto.',
  emailUnconfirmed:
    'Diese E-Mail-Adresse wurde nie bestätigt. Wähle, ob du ihr Konto behältst oder leer anfängst.',
  mayHaveSignedUp:
    'Du bist offline, oder die Antwort ging verloren. Dein Konto wurde vielleicht erstellt. Versuch es noch einmal oder melde dich später mit diesem Passwort an.',
  mayHaveReset:
    'Du bist offline, oder die Antwort ging verloren. Dein neues Passwort wurde vielleicht gespeichert. Versuch es noch einmal oder melde dich später damit an.',
  mayHaveChangedPassword:
    'Du bist offline, oder die Antwort ging verloren. Dein Passwort wurde vielleicht geändert. Versuch es noch einmal und merk dir bis dahin beide Passwörter.',
  mayHaveChangedEmail:
    'Du bist offline, oder die Antwort ging verloren. Deine E-Mail-Adresse wurde vielleicht geändert. Versuch es noch einmal, um es zu erfahren.',
  mayHaveDeleted:
    'Du bist offline, oder die Antwort ging verloren. Dein Konto wurde vielleicht gelöscht. Dann verschwinden seine Einträge bei der nächsten Verbindung von diesem Gerät.',
  purchasesOff: 'Dieser Server verkauft nichts.',
  purchaseFailed: 'Der Kauf hat nicht geklappt. Versuch es noch einmal.',
  purchasesUnknown:
    'Deine Käufe ließen sich nicht abrufen. Versuch es noch einmal.',

  // Meals
  reminderRepeated: 'Diese Erinnerung gibt es schon.',
  tooManyReminders:
    'Verwende höchstens {{max}} Erinnerungen vor einer Mahlzeit und ebenso viele danach.',
  wrongMealCount: 'Ein Plan hat 1 bis {{max}} Mahlzeiten.',
  mealTimeTaken: 'Zu dieser Zeit gibt es schon eine Mahlzeit.',
  wrongOffset: 'Gib ganze Stunden und Minuten ein, zusammen unter 24 Stunden.',
  firstMealNotAtZero: 'Die erste Mahlzeit liegt bei 0 Minuten.',
  weekdayMissing: 'Wähle mindestens einen Tag.',
  sundayCovered: 'Der Sonntag ist schon durch „{{name}}“ belegt.',
  mondayCovered: 'Der Montag ist schon durch „{{name}}“ belegt.',
  tuesdayCovered: 'Der Dienstag ist schon durch „{{name}}“ belegt.',
  wednesdayCovered: 'Der Mittwoch ist schon durch „{{name}}“ belegt.',
  thursdayCovered: 'Der Donnerstag ist schon durch „{{name}}“ belegt.',
  fridayCovered: 'Der Freitag ist schon durch „{{name}}“ belegt.',
  saturdayCovered: 'Der Samstag ist schon durch „{{name}}“ belegt.',
  dateCovered: 'Dieses Datum ist schon durch „{{name}}“ belegt.',
  mealGone: 'Diese Mahlzeit ist nicht mehr geplant.',
  alreadyEaten: '{{meal}} ist schon als gegessen markiert.',
  alreadySkipped: '{{meal}} ist schon als ausgelassen markiert.',
  timePassed: 'Wähle eine Zeit, die noch bevorsteht.',
  timeTooLongAgo:
    'Wähle eine Zeit, die weniger als eine Stunde zurückliegt, oder eine spätere.',
  notHourly: 'Heute gilt kein Plan nach Stunden.',
  scheduleGone: 'Dieser Plan wurde gelöscht.',

  // Drinks and weigh-ins
  dayNotCome: 'Dieser Tag liegt in der Zukunft.',
  timeNotCome: 'Diese Uhrzeit liegt in der Zukunft.',
  sameAsStart: 'Wähle eine andere Uhrzeit als den Beginn.',
  lastSize: 'Ein Getränk braucht mindestens eine Größe.',
  sizesFull:
    'Ein Getränk hat Platz für {{max}} Größen. Lösche eine, um eine neue anzulegen.',
  sizeTwice: 'Dieses Getränk hat diese Größe schon.',
  sizesUsedUp:
    'Dieses Getränk hatte schon zu viele Größen für eine neue. Ändere eine vorhandene.',
  sizeGone: 'Diese Größe wurde auf einem anderen Gerät gelöscht.',
  drinkGone: 'Dieses Getränk wurde auf einem anderen Gerät gelöscht.',
  weighInGone: 'Diese Messung wurde auf einem anderen Gerät gelöscht.',
  drinksOnTheirWay:
    'Deine früheren Getränke sind noch unterwegs. Versuch es wieder, wenn sie da sind.',
  weighInsOnTheirWay:
    'Deine früheren Messungen sind noch unterwegs. Versuch es wieder, wenn sie da sind.',

  // Reports
  daysOnTheirWay:
    'Deine früheren Tage sind noch unterwegs. Versuch es wieder, wenn sie da sind.',
  reportDateOutside: 'Wähle einen Tag zwischen dem Jahr {{year}} und heute.',
  reportEndsEarly: 'Der letzte Tag kann nicht vor dem ersten liegen.',
  reportTooLong: 'Das sind {{days}} Tage. Wähle höchstens {{max}}.',

  // This device
  changedSince: 'Das wurde inzwischen geändert und bleibt deshalb.',
  dayOnItsWay:
    'Dieser Tag ist noch aus der Cloud unterwegs. Versuch es wieder, wenn er da ist.',
  clockLooksWrong:
    'Die Uhr dieses Geräts scheint falsch zu gehen, daher wurde nichts gespeichert. Korrigiere das Datum oder wähle oben unter Heute „Meine Uhr stimmt“.',
  storageFailed:
    'Dieses Gerät konnte seinen Speicher nicht nutzen, daher wurde nichts gespeichert. Schaffe Platz und versuch es noch einmal.',
  storedByNewerVersion:
    'Deine Einträge stammen aus einer neueren Version von Meal Reminder. Aktualisiere die App, um sie zu öffnen. Es wurde nichts geändert.',
  needsHttps:
    'Öffne diese Seite über HTTPS. Über HTTP kann ein Browser deine Einträge nicht sicher aufbewahren.',
  noBrowserSettings:
    'Eine Seite kann die Einstellungen des Browsers nicht öffnen.',

  // The server
  offline:
    'Du bist offline, oder der Server antwortet nicht. Versuch es gleich noch einmal.',
  serverDown:
    'Der Server ist gerade nicht erreichbar. Versuch es gleich noch einmal.',
  refusedWithoutReason: 'Der Server hat es abgelehnt.',
  accountFull: 'Dieses Konto hat so viele Einträge, wie der Server erlaubt.',
  waitMinutes_one: 'Zu viele Versuche. Versuch es in einer Minute wieder.',
  waitMinutes_other:
    'Zu viele Versuche. Versuch es in {{count}} Minuten wieder.',
  tooMuchAtOnce: 'Es läuft zu viel auf einmal. Versuch es gleich noch einmal.',
  busy: 'Der Server ist ausgelastet. Versuch es gleich noch einmal.',
  failed: 'Auf dem Server ging etwas schief. Versuch es noch einmal.',
  databaseDown:
    'Der Server kann seine Datenbank gerade nicht nutzen. Versuch es gleich noch einmal.',

  // Malformed calls and records, which other programs meet more often than people do
  invalidInput: 'Diese Eingabe ist ungültig.',
  malformedRequest: 'Adresse, Header oder Länge der Anfrage sind fehlerhaft.',
  wrongContentType: 'Verwende application/json.',
  notJson: 'Sende gültiges JSON in UTF-8.',
  notFound: 'Unter dieser Adresse gibt es nichts.',
  tooDeep: 'Verschachtle höchstens {{max}} Ebenen.',
  tooManyBytes: 'Sende höchstens {{max}} Bytes.',
  tooManyEntries: 'Eine Liste hat mehr als {{max}} Einträge.',
  tooManyValues: 'Es sind mehr als {{max}} Werte.',
  tooManyObjects: 'Es sind mehr als {{max}} Objekte.',
  tooManyMalformed: 'Zu viele sind fehlerhaft.',
  tooManyLargeRecords: 'Sende weniger große Einträge auf einmal.',
  tooManyParts: 'Ein Eintrag fasst höchstens {{max}}, gelöschte mitgezählt.',
  tooManyFieldStamps: 'Nenne höchstens {{max}} Felder.',
  unknownType: 'Verwende einen dieser Typen: {{types}}.',
  notDate: 'Verwende ein echtes Datum, als JJJJ-MM-TT.',
  notStamp: 'Verwende Datum und Uhrzeit im ISO-Format.',
  yearOutOfRange: 'Verwende ein Jahr von 0000 bis 9999.',
  notTimeZone: 'Verwende den Namen einer Zeitzone, etwa Europe/Berlin.',
  notId: 'Verwende 1 bis 80 Buchstaben, Ziffern oder _ . : -',
  notDeviceId: 'Verwende die ID eines Geräts.',
  notDeviceSecret: 'Verwende 22 bis 128 Buchstaben, Ziffern, - oder _.',
  idRepeated: 'Jeder Teil braucht eine eigene ID.',
  idNotInPath: 'Verwende die ID, die im Pfad steht.',
  idNotDate: 'Beim Typ {{type}} ist die ID das Datum.',
  keepsItsDate:
    'Ein Eintrag behält sein Datum. Lösche ihn und lege einen neuen an.',
} satisfies Translation<typeof english>;
