import type english from '../en/mails';
import type { Translation } from '../translation';

export default {
  resetSubject: 'Dein Code zum Zurücksetzen für Meal Reminder',
  resetText:
    'Dein Code ist {{code}}\n\nGib ihn innerhalb von {{minutes}} Minuten in Meal Reminder ein, um ein neues Passwort zu wählen.',
  resetSpareCode: 'Wird er abgelehnt, nimm diesen: {{code}}',
  resetUnasked:
    'Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort ist unverändert.',
  confirmationSubject: 'Bestätige deine E-Mail-Adresse für Meal Reminder',
  confirmationText:
    'Dein Code ist {{code}}\n\nÖffne die Einstellungen in Meal Reminder und gib ihn innerhalb von {{hours}} Stunden ein.\n\nWenn du ihn nicht angefordert hast, hat jemand anderes deine Adresse eingegeben.\nGib den Code niemandem und ignoriere diese E-Mail.',
  emailChangedSubject: 'Deine E-Mail-Adresse für Meal Reminder wurde geändert',
  emailChangedText:
    'Die Anmeldung bei deinem Meal-Reminder-Konto läuft jetzt über {{email}}\n\nWenn du das nicht warst, wende dich an die Person, die deinen Meal-Reminder-Server betreibt.',
} satisfies Translation<typeof english>;
