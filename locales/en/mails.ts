/** Only the server reads these, so they are no part of the app's catalogue. */
export default {
  resetSubject: 'Your Meal Reminder reset code',
  resetText:
    'Your code is {{code}}\n\nType it into Meal Reminder within {{minutes}} minutes to choose a new password.',
  resetSpareCode: 'If it is refused, use this one: {{code}}',
  resetUnasked:
    'If you did not ask for it, ignore this mail. Your password has not changed.',
  confirmationSubject: 'Confirm your email for Meal Reminder',
  confirmationText:
    'Your code is {{code}}\n\nOpen Settings in Meal Reminder and type it in within {{hours}} hours.\n\nIf you did not ask for it, someone else typed your address.\nGive the code to nobody, and ignore this mail.',
  emailChangedSubject: 'Your Meal Reminder email was changed',
  emailChangedText:
    'Your Meal Reminder account now signs in as {{email}}\n\nIf you did not change it, tell whoever runs your Meal Reminder server.',
} as const;
