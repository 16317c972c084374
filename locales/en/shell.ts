export default {
  back: 'Back',
  opening: 'Opening',
  storageProblem: 'Your entries cannot be opened',
  crash: {
    title: 'This screen could not be shown',
    message: 'What you saved is safe. {{reason}}',
  },
  notLoaded: {
    title: 'This screen has not been downloaded yet',
    message:
      'Check your connection and try again. If you are online, reload the page.',
  },
  discard: {
    title: 'Discard your changes?',
    yes: 'Discard',
    no: 'Keep editing',
  },
  pageTitle: '{{title}} · Meal Reminder',
  tabs: {
    Today: 'Today',
    Schedules: 'Schedules',
    WeighIns: 'Weigh-ins',
    Water: 'Water',
    Settings: 'Settings',
  },
  screens: {
    ScheduleEditor: 'Schedule',
    newSchedule: 'Schedule',
    Progress: 'Progress',
    CloudSync: 'Cloud sync',
    DrinkSizes: 'Drink sizes',
    WaterHistory: 'History',
    Account: 'Account',
    DeleteAccount: 'Delete',
    ReminderCheck: 'Reminders',
    Feedback: 'Feedback',
    Paywall: 'Premium',
    Import: 'Import',
  },
} as const;
