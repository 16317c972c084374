import type english from '../en/settings';
import type { Translation } from '../translation';

export default {
  account: 'Konto',
  accountOf: 'Konto, {{email}}',
  version: 'Meal Reminder {{version}}',
  units: {
    title: 'Einheiten',
    weightUnit: 'Gewicht',
    volumeUnit: 'Getränke',
  },
  reminders: 'Erinnerungen',
  sound: 'Ton',
  sounds: {
    default: 'Standard',
    chime: 'Glocke',
    silent: 'Lautlos',
  },
  device: 'Auf diesem Gerät',
  theme: 'Design',
  themes: {
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  language: 'Sprache',
  systemLanguage: 'System',
  premium: {
    title: 'Premium',
    purchase: 'Kaufen',
    restore: 'Wieder\u00adherstellen',
    on: 'Premium ist aktiv',
    free: 'Kostenloses Konto',
    unlimited: 'Belie\u00adbig viele Pläne',
    unlimitedUntil: 'Beliebig viele Pläne, bis {{date}}',
    limit_one: '{{count}} aktiver Plan',
    limit_other: '{{count}} Pläne gleichzeitig aktiv',
    obtained: 'Premium ist aktiv.',
    nothingToRestore: 'Es gibt keinen Kauf zum Wiederherstellen.',
  },
  paywall: {
    unlocks: 'Das bekommst du',
    freeLimit_one: 'Im kostenlosen Konto kann {{count}} aktiv sein.',
    freeLimit_other:
      'Im kostenlosen Konto können {{count}} gleichzeitig aktiv sein.',
    asking: 'Server wird gefragt',
    testPurchase: 'Das ist ein Testkauf: Es wird nichts abgebucht.',
    sellsNothing:
      'Dieser Server verkauft nichts. Wer ihn betreibt, kann dir Premium geben.',
    alwaysFree:
      'Erinnerungen, Messungen, das Trinkprotokoll und alle vierzehn Getränke sind immer kostenlos. Endet Premium, behältst du alle Pläne.',
  },
  feedback: {
    open: 'Feedback senden',
    loading: 'Dein Entwurf wird geladen',
    privacy:
      'Es geht mit deiner E-Mail-Adresse und der App-Version an die Person, die deinen Server betreibt. Bis du es sendest, bleibt es auf diesem Gerät.',
    category: 'Kategorie',
    categories: {
      idea: 'Idee',
      bug: 'Fehler',
      other: 'Anderes',
    },
    message: 'Nachricht',
    prompts: {
      idea: 'Was soll die App können?',
      bug: 'Was hast du gemacht, und was ging schief?',
      other: 'Was möchtest du sagen?',
    },
    length: '{{length}} von {{limit}} Zeichen',
    send: 'Senden',
    outcomes: {
      sent: 'Danke. Dein Feedback wurde gesendet.',
      waiting:
        'Danke. Dein Feedback wartet auf diesem Gerät und wird gesendet, sobald der Server es annimmt.',
      refused:
        'Der Server hat dein Feedback abgelehnt. Du findest es mit dem Grund unter Konto.',
    },
  },
} satisfies Translation<typeof english>;
