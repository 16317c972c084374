export default {
  actions: {
    eaten: 'Eaten',
    skip: 'Skip',
    snooze: 'Snooze',
    start: 'Start my day',
  },
  channels: {
    default: 'Meal reminders',
    chime: 'Meal reminders with a chime',
    silent: 'Silent meal reminders',
  },
  phrases: {
    comingUp: 'Coming up in {{duration}}.',
    wasDue: 'It was due {{duration}} ago. Have you eaten?',
    snoozeOver: 'Ready to eat?',
    startTitle: 'Ready for your first meal?',
    startBody: 'Start your day, and your meals count from then.',
    firstMeal: 'Time for your first meal of the day.',
    refillTitle: 'Open the app to keep reminders coming',
    refillBody: 'They are set two days ahead, and those have run out.',
  },
  dayStarted: 'Your day has started',
  snoozed: '{{meal}} snoozed for {{minutes}} minutes',
  name: 'Reminder',
  dismiss: 'Dismiss reminder',
  notices: {
    failed: 'Reminders could not be set. {{problem}}',
    off: 'Notifications are off, so no reminder will arrive. Your schedules still work here.',
    openSettings: 'Open settings',
    allow: 'Allow',
    allowNotifications: 'Allow notifications',
    inPage: 'In a browser, reminders show only while this page is open.',
    blocked:
      "Notifications are blocked, so they show in the page alone. You can allow them in the browser's settings for this site.",
    mayBeLate:
      'Reminders may be up to an hour late unless Android allows this app to set alarms.',
    alarms: 'Alarms & reminders',
  },
  fields: {
    thisMeal: 'this meal',
    remove: 'Remove {{meal}} reminder {{place}}',
    before: {
      label: 'Reminder before the meal',
      name: '{{meal}} reminder {{place}}, minutes before',
      add: 'Before',
      addName: 'Add a reminder before {{meal}}',
    },
    after: {
      label: 'Reminder after the meal',
      name: '{{meal}} reminder {{place}}, minutes after',
      add: 'After',
      addName: 'Add a reminder after {{meal}}',
    },
  },
} as const;
