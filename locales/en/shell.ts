export default {
  back: 'Back',
  opening: 'Opening',
  storageProblem: 'Your entries cannot be opened',
  crash: {
    title: 'This screen could not be shown',
    message: 'What you saved is safe. {{reason}}',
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
    ScheduleEditor: 'Edit schedule',
    newSchedule: 'New schedule',
    CloudSync: 'Cloud sync',
    DrinkSizes: 'Drink sizes',
    WaterHistory: 'History',
    Account: 'Account',
    DeleteAccount: 'Delete',
    Feedback: 'Feedback',
    Paywall: 'Premium',
    Import: 'Import',
  },
} as const;
