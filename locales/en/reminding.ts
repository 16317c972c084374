export default {
  style: 'Reminders',
  styleOfAll: 'Reminders for all meals',
  styleGroup: 'Reminder style for {{meal}}',
  allMeals: 'all meals',
  styles: {
    once: {
      label: 'Once',
      name: 'Once for {{meal}}',
    },
    standard: {
      label: 'Standard',
      name: 'Standard for {{meal}}',
    },
    persistent: {
      label: 'Persistent',
      name: 'Persistent for {{meal}}',
    },
  },
  atTime: {
    label: 'At the meal’s time',
    name: 'At the meal’s time for {{meal}}',
    summary: 'On time',
  },
  snooze: 'Snooze length',
  open: 'Will I be reminded?',
  hideCaveat: 'Don’t show again',
  device: {
    title: 'On this device',
    notifications: 'Notifications',
    permission: {
      granted: 'Allowed',
      denied: 'Not allowed',
      undetermined: 'Not allowed yet',
    },
    blocked: {
      meals: 'Meal reminders are switched off in the system’s settings.',
      water: 'Water reminders are switched off in the system’s settings.',
      weighIns: 'Weigh-in reminders are switched off in the system’s settings.',
    },
  },
  test: {
    send: 'Send a test reminder',
    sent: 'The test comes in a few seconds',
  },
  next: {
    title: 'Coming next',
    loading: 'Reading the reminders',
    none: 'Nothing is due in the next two days. Meals get their reminders in Schedules.',
    nonePaused:
      'Nothing is due in the next two days, apart from what is paused.',
    runsOut:
      'Reminders are set until {{day}}, {{time}}. Opening the app sets the later ones.',
  },
  pause: {
    title: 'Pause all reminders',
    hint: 'On all your devices. Meals still show on Today.',
    spans: {
      hour: '1 hour',
      today: 'Rest of today',
      week: '1 week',
    },
    date: 'Until',
    time: 'Time',
    save: 'Pause',
    until: 'Reminders are paused until {{day}}, {{time}}.',
    resume: 'Resume',
  },
} as const;
