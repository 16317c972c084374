import type english from '../en/account';
import type { Translation } from '../translation';
import accountImport from './accountImport';

export default {
  since: 'Seit {{date}}',
  onServer: 'Auf {{server}}',
  signingIn: 'Anmeldung',
  signOut: 'Abmelden',
  backToSignIn: 'Zurück zur Anmeldung',
  signsOutOthers: 'Deine anderen Geräte werden abgemeldet.',
  fields: {
    email: 'E-Mail',
    newEmail: 'Neue E-Mail',
    code: 'Code',
    passwordHint:
      'Mindestens {{min}} Zeichen. Ein paar Wörter eignen sich gut.',
  },
  passwords: {
    plain: {
      label: 'Passwort',
      show: 'Passwort anzeigen',
      hide: 'Passwort verbergen',
    },
    current: {
      label: 'Aktuelles Passwort',
      show: 'Aktuelles Passwort anzeigen',
      hide: 'Aktuelles Passwort verbergen',
    },
    new: {
      label: 'Neues Passwort',
      show: 'Neues Passwort anzeigen',
      hide: 'Neues Passwort verbergen',
    },
  },
  welcome: {
    appName: 'Meal Reminder',
    motto: 'Iss pünktlich.\nErfasse Gewicht und Wasser.',
    forgot: 'Passwort vergessen?',
    ended: {
      expired:
        'Du wurdest abgemeldet. Melde dich wieder an, dann werden wartende Änderungen gesendet.',
      deleted:
        'Das Konto wurde gelöscht, und seine Einträge sind von diesem Gerät entfernt.',
    },
    signUps: {
      listed:
        'Neue Konten gibt es nur auf Einladung. Nimm die E-Mail-Adresse, die du dem Betreiber dieses Servers genannt hast.',
      closed:
        'Dieser Server nimmt keine neuen Konten an. Bitte seinen Betreiber um ein Konto.',
    },
  },
  ways: {
    SignIn: {
      title: 'Willkommen',
      action: 'Anmelden',
      otherQuestion: 'Neu hier?',
      otherAction: 'Konto erstellen',
    },
    SignUp: {
      title: 'Erstelle dein Konto',
      action: 'Registrieren',
      otherQuestion: 'Schon ein Konto?',
      otherAction: 'Anmelden',
    },
  },
  server: {
    link: 'Server: {{server}}',
    title: 'Dein Server',
    intro:
      'Dein Konto und seine Einträge liegen auf einem Server für Meal Reminder. Wer ihn betreibt, kann dir die Adresse nennen.',
    address: 'Serveradresse',
    connect: 'Verbinden',
    useStandard: 'Standardserver verwenden',
    noAnswer:
      'Dort antwortet kein Server für Meal Reminder. Prüfe die Adresse und deine Verbindung.',
    malformed: 'Gib eine Adresse ein, etwa {{example}}.',
    needsHttps:
      'Verwende eine Adresse mit https://. Bei http wäre dein Passwort ungeschützt.',
  },
  changeEmail: {
    title: 'E-Mail ändern',
    intro: 'Du meldest dich als {{email}} an.',
    introWithMail:
      'Du meldest dich als {{email}} an. An diese Adresse geht ein Hinweis auf die Änderung.',
    same: 'Das ist schon deine E-Mail-Adresse.',
    done: 'Deine E-Mail-Adresse ist geändert.',
  },
  changePassword: {
    title: 'Passwort ändern',
    done: 'Dein Passwort ist geändert.',
  },
  confirm: {
    title: 'E-Mail bestätigen',
    why: 'Prüfe, ob dich ein Code zum Zurücksetzen erreicht',
    intro:
      'Gib den Code für {{email}} ein. Wenn du keinen hast, fordere einen neuen an.',
    codeHint: '{{digits}} Ziffern',
    action: 'Bestätigen',
    newCode: 'Neuen Code senden',
    newCodeSent:
      'Ein neuer Code ist unterwegs. Wenn keiner ankommt, sieh im Spam-Ordner nach und prüfe die Adresse.',
    done: 'Deine E-Mail-Adresse ist bestätigt.',
  },
  reset: {
    title: 'Passwort zurücksetzen',
    intro:
      'Gib die E-Mail-Adresse deines Kontos ein, um einen Code zu bekommen.',
    sendCode: 'Code senden',
    haveCode: 'Ich habe einen Code',
    choose: 'Wähle ein neues Passwort',
    from: {
      mail: 'Wenn es zu {{email}} ein Konto gibt, ist ein Code dorthin unterwegs.',
      operator:
        'Dieser Server sendet keine E-Mails. Bitte seinen Betreiber um einen Code für {{email}}.',
      earlier: 'Gib den Code ein, den du für {{email}} bekommen hast.',
    },
    codeHint: '{{short}} oder {{long}} Ziffern',
    action: 'Speichern und anmelden',
    ifNoneComes:
      'Wenn in ein paar Minuten kein Code ankommt, sieh im Spam-Ordner nach und prüfe die Adresse oben. Auch wer deinen Server betreibt, kann dir einen Code geben.',
    newCode: 'Neuen Code anfordern',
    newCodeSent:
      'Wenn es zu {{email}} ein Konto gibt, ist ein neuer Code unterwegs. Nimm den neuesten.',
    newCodeFromOperator:
      'Dieser Server sendet keine E-Mails. Bitte seinen Betreiber um einen neuen Code.',
    otherEmail: 'Andere E-Mail verwenden',
  },
  unconfirmed: {
    title: 'Ist das dein Konto?',
    intro:
      'Niemand hat {{email}} bestätigt, und dieses Gerät ist für das Konto neu. Wenn du das Konto nicht erstellt hast, hat eine andere Person deine Adresse eingegeben, und die Einträge gehören ihr.',
    back: 'Zurück zum Code',
    keep: 'Ja, meine Einträge behalten',
    startEmpty: 'Nein, leer anfangen',
    question: 'Dieses Konto löschen und leer anfangen?',
    warning:
      'Alle Einträge werden vom Server und von den Geräten des Kontos gelöscht. Das lässt sich nicht rückgängig machen.',
    yes: 'Löschen und leer anfangen',
  },
  devices: {
    title: 'Angemeldete Geräte',
    loading: 'Geräte werden geladen',
    current: 'Dieses Gerät',
    unnamed: 'Gerät ohne Namen',
    phone: 'Handy',
    browser: 'Browser auf einem Computer',
    browserOn: 'Browser unter {{system}}',
    signedIn: 'Angemeldet am {{date}} um {{time}}',
    lastUsed: 'Zuletzt benutzt am {{date}}',
    signOut: '{{device}} abmelden',
    question: '{{device}} abmelden?',
    warning:
      'Das Gerät ist seit {{date}} angemeldet. Es braucht dein Passwort, um das Konto wieder zu öffnen.',
    done: '{{device}} ist abgemeldet.',
  },
  import: accountImport,
  export: {
    title: 'Deine Daten',
    intro:
      'Eine JSON-Datei mit deinen Messungen, Getränken, Plänen, Mahlzeiten, Einstellungen und deinem Feedback.',
    action: 'Alles exportieren',
    meanwhile: 'Wenn du jetzt exportierst, fehlen einige davon.',
    partial:
      'Der Export enthält alles, was auf diesem Gerät ist. Nicht alles ließ sich abgleichen, daher fehlen dein gesendetes Feedback und das Neueste von deinen anderen Geräten.',
  },
  kept: {
    link: 'Einträge von diesem Gerät entfernen',
    title: 'Einträge auf diesem Gerät',
    intro: 'Sie bleiben verborgen, bis sich ihr Konto hier wieder anmeldet.',
    none: 'Hier liegen keine Einträge mehr.',
    loading: 'Wird geladen',
    allSent: 'Nichts wartet aufs Senden.',
    remove: 'Entfernen',
    removeOf: 'Einträge von {{email}} entfernen',
    question: 'Einträge von {{email}} entfernen?',
    noLoss: 'Nichts wartet aufs Senden. Was in der Cloud ist, bleibt dort.',
    loss_one:
      '{{count}} Änderung ist noch nicht in der Cloud und geht für immer verloren. Um sie zu behalten, melde dich stattdessen bei diesem Konto an.',
    loss_other:
      '{{count}} Änderungen sind noch nicht in der Cloud und gehen für immer verloren. Um sie zu behalten, melde dich stattdessen bei diesem Konto an.',
    done: 'Die Einträge von {{email}} sind von diesem Gerät entfernt.',
    unsent_one: '{{count}} Änderung ist noch nicht in der Cloud.',
    unsent_other: '{{count}} Änderungen sind noch nicht in der Cloud.',
  },
  leave: {
    question: 'Abmelden?',
    safe: 'Deine Einträge sind sicher in der Cloud. Sie werden von diesem Gerät entfernt, und seine Erinnerungen enden.',
    anyway: 'Trotzdem abmelden',
    unsent_one: '{{count}} Änderung ist noch nicht in der Cloud',
    unsent_other: '{{count}} Änderungen sind noch nicht in der Cloud',
    unsentStays:
      'Wenn du dich abmeldest, bleibt Ungesendetes verborgen auf diesem Gerät, bis du dich hier wieder anmeldest. Die Erinnerungen enden.',
    bothStay_one:
      'Wenn du dich abmeldest, bleibt Ungesendetes verborgen auf diesem Gerät, bis du dich hier wieder anmeldest. Auch {{count}} Messung kannst du dann noch zurückholen. Die Erinnerungen enden.',
    bothStay_other:
      'Wenn du dich abmeldest, bleibt Ungesendetes verborgen auf diesem Gerät, bis du dich hier wieder anmeldest. Auch {{count}} Messungen kannst du dann noch zurückholen. Die Erinnerungen enden.',
    replaced_one: 'Du kannst noch {{count}} Messung zurückholen',
    replaced_other: 'Du kannst noch {{count}} Messungen zurückholen',
    replacedStays:
      'Ein anderes Gerät hat deine Eingabe ersetzt, daher ist deine Fassung nicht in der Cloud. Wenn du dich abmeldest, bleibt sie verborgen auf diesem Gerät, bis du dich hier wieder anmeldest. Die Erinnerungen enden.',
  },
  deletion: {
    link: 'Konto löschen',
    whatGoes: 'Das wird mitgelöscht',
    goes: {
      weighIns: 'Jede Messung samt Notiz',
      drinks: 'Deine Getränke und ihre Größen',
      meals: 'Pläne, Mahlzeiten und Erinnerungen',
      profile: 'Deine E-Mail, Einstellungen, Premium und Feedback',
    },
    when: 'Aus der Cloud und von diesem Gerät verschwindet alles sofort, von deinen anderen Geräten bei der nächsten Verbindung. Du kannst vorher eine Kopie sichern.',
    confirmItIsYou: 'Bestätige, dass du es bist',
    action: 'Mein Konto löschen',
    question: 'Dieses Konto endgültig löschen?',
    warning: '{{email}} und alle Einträge lassen sich nicht wiederherstellen.',
  },
} satisfies Translation<typeof english>;
