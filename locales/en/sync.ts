export default {
  badge: 'Cloud sync: {{state}}',
  intro:
    'Every change is saved on this device first, and goes to the cloud by itself when there is a connection.',
  states: {
    saved: {
      short: 'Saved',
      long: 'All saved to the cloud',
    },
    fetching: {
      short: 'Fetching',
      long: 'Fetching your earlier entries',
    },
    saving: {
      short: 'Saving',
      long: 'Saving to the cloud',
    },
    waiting: {
      short: 'Waiting',
      long: 'Changes are waiting for the cloud',
    },
    offline: {
      short: 'Offline',
      long: 'Offline, with nothing waiting',
    },
    unavailable: {
      short: 'Unavailable',
      long: 'The server is unavailable. Nothing is waiting',
    },
    failed: {
      short: 'Failed',
      long: 'Something could not be synced',
    },
  },
  last: {
    never: 'Not synced yet',
    today: 'Last synced today at {{time}}',
    earlier: 'Last synced {{date}} at {{time}}',
  },
  now: 'Sync now',
  setAside:
    "Some stored data on this device could not be read. It was set aside, and the cloud's copy is used in its place.",
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  refused_one: '{{count}} change refused',
  refused_other: '{{count}} changes refused',
  retryAll: 'Retry all',
  discard: 'Discard',
  discardQuestion: 'Discard this change?',
  entries: {
    settings: 'Settings',
    weighIn: 'Weigh-in',
    drinkIcon: 'Drink sizes',
    drinkLog: 'Drink',
    schedule: 'Schedule',
    mealTemplate: 'Scheduled meal',
    dayPlan: 'Meals',
    pastSchedules: 'Earlier schedules',
    feedback: 'Feedback',
  },
  deleted: 'deleted',
  history: 'Your earlier entries are still on their way. {{meanwhile}}',
  first: {
    title: 'Bringing your entries',
    asking: 'Asking the server',
    received_one: '{{count}} entry so far',
    received_other: '{{count}} entries so far',
    stopped: '{{problem}} This will go on from where it stopped.',
    busy: 'Syncing',
  },
  clock: {
    ahead:
      "This device's clock seems to be ahead. It says {{date}}. Correct its date to go on logging.",
    behind:
      "This device's clock seems to be behind. It says {{date}}. Correct its date to go on logging.",
  },
  clockIsRight: 'My clock is right',
  cleared: {
    message:
      "This browser cleared the app's storage. Your unsent entries were saved again, and the rest comes back from the cloud.",
    dismiss: 'Got it',
  },
  earlier: {
    title: 'Earlier entries found',
    intro:
      'The server was restored from a backup that did not have your account yet. This device still has the entries of {{email}} from before.',
    upload: 'Upload them to this account',
    uploaded: 'Earlier entries added',
    forget: 'Delete them',
    question: 'Delete the earlier entries?',
    warning: 'This device may hold the only copy.',
    forgotten: 'Earlier entries deleted',
  },
} as const;
