import type english from '../en/reminding';
import type { Translation } from '../translation';

export default {
  style: 'Erinnerungen',
  styleOfAll: 'Erinnerungen für alle Mahlzeiten',
  styleGroup: 'Erinnerungsart für {{meal}}',
  allMeals: 'alle Mahlzeiten',
  styles: {
    once: {
      label: 'Einmal',
      name: 'Einmal für {{meal}}',
    },
    standard: {
      label: 'Standard',
      name: 'Standard für {{meal}}',
    },
    persistent: {
      label: 'Beharrlich',
      name: 'Beharrlich für {{meal}}',
    },
  },
  atTime: {
    label: 'Zur Essenszeit',
    name: 'Zur Essenszeit für {{meal}}',
    summary: 'Pünktlich',
  },
  snooze: 'Dauer von „Später“',
  open: 'Werde ich erinnert?',
  hideCaveat: 'Nicht mehr zeigen',
  device: {
    title: 'Auf diesem Gerät',
    notifications: 'Mitteilungen',
    permission: {
      granted: 'Erlaubt',
      denied: 'Nicht erlaubt',
      undetermined: 'Noch nicht erlaubt',
    },
    blocked: {
      meals:
        'Erinnerungen an Mahlzeiten sind in den Einstellungen des Systems aus.',
      water:
        'Erinnerungen ans Trinken sind in den Einstellungen des Systems aus.',
      weighIns:
        'Erinnerungen ans Wiegen sind in den Einstellungen des Systems aus.',
    },
  },
  test: {
    send: 'Zum Test erinnern',
    sent: 'Der Test kommt in wenigen Sekunden',
  },
  next: {
    title: 'Als Nächstes',
    loading: 'Erinnerungen werden gelesen',
    none: 'In den nächsten zwei Tagen steht nichts an. Mahlzeiten bekommen ihre Erinnerungen unter Pläne.',
    nonePaused:
      'Außer dem, was pausiert, steht in den nächsten zwei Tagen nichts an.',
    runsOut:
      'Erinnerungen stehen bis {{day}}, {{time}}. Wenn du die App öffnest, folgen die späteren.',
  },
  pause: {
    title: 'Alles pausieren',
    hint: 'Auf allen deinen Geräten. Mahlzeiten stehen weiter unter Heute.',
    spans: {
      hour: '1 Stunde',
      today: 'Für heute',
      week: '1 Woche',
    },
    date: 'Bis',
    time: 'Uhrzeit',
    save: 'Pausieren',
    until: 'Erinnerungen pausieren bis {{day}}, {{time}}.',
    resume: 'Fortsetzen',
  },
} satisfies Translation<typeof english>;
