import type english from '../en/shell';
import type { Translation } from '../translation';

export default {
  back: 'Zurück',
  opening: 'Wird geöffnet',
  storageProblem: 'Deine Einträge lassen sich nicht öffnen',
  crash: {
    title: 'Diese Seite konnte nicht angezeigt werden',
    message: 'Was du gespeichert hast, ist sicher. {{reason}}',
  },
  notLoaded: {
    title: 'Diese Ansicht ist noch nicht geladen',
    message:
      'Prüfe deine Verbindung und versuche es noch einmal. Wenn du online bist, lade die Seite neu.',
  },
  discard: {
    title: 'Änderungen verwerfen?',
    yes: 'Verwerfen',
    no: 'Weiter bearbeiten',
  },
  pageTitle: '{{title}} · Meal Reminder',
  tabs: {
    Today: 'Heute',
    Schedules: 'Pläne',
    WeighIns: 'Gewicht',
    Water: 'Wasser',
    Settings: 'Einstellungen',
  },
  screens: {
    ScheduleEditor: 'Plan ändern',
    newSchedule: 'Neuer Plan',
    Progress: 'Fortschritt',
    CloudSync: 'Abgleich',
    DrinkSizes: 'Größen',
    WaterHistory: 'Verlauf',
    Account: 'Konto',
    DeleteAccount: 'Löschen',
    ReminderCheck: 'Erinnern',
    Feedback: 'Feedback',
    Paywall: 'Premium',
    Import: 'Import',
  },
} satisfies Translation<typeof english>;
