import type english from '../en/mails';
import type { Translation } from '../translation';

export default {
  resetSubject: 'Tu código de recuperación de Meal Reminder',
  resetText:
    'Tu código es {{code}}\n\nEscríbelo en Meal Reminder antes de {{minutes}} minutos para elegir una contraseña nueva.',
  resetSpareCode: 'Si no se acepta, usa este: {{code}}',
  resetUnasked:
    'Si no lo pediste, ignora este correo. Tu contraseña no ha cambiado.',
  confirmationSubject: 'Confirma tu correo para Meal Reminder',
  confirmationText:
    'Tu código es {{code}}\n\nAbre Ajustes en Meal Reminder y escríbelo antes de {{hours}} horas.\n\nSi no lo pediste, otra persona escribió tu dirección.\nNo le des el código a nadie e ignora este correo.',
  emailChangedSubject: 'Tu correo de Meal Reminder ha cambiado',
  emailChangedText:
    'Tu cuenta de Meal Reminder ahora inicia sesión con {{email}}\n\nSi no lo cambiaste tú, avisa a quien administra tu servidor de Meal Reminder.',
} satisfies Translation<typeof english>;
