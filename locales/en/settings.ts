export default {
  account: 'Account',
  accountOf: 'Account, {{email}}',
  version: 'Meal Reminder {{version}}',
  units: {
    title: 'Units',
    weightUnit: 'Weight unit',
    volumeUnit: 'Drink unit',
  },
  reminders: 'Reminders',
  sound: 'Reminder sound',
  sounds: {
    default: 'Default',
    chime: 'Chime',
    silent: 'Silent',
  },
  device: 'On this device',
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  language: 'Language',
  systemLanguage: 'System',
  premium: {
    title: 'Premium',
    purchase: 'Purchase',
    restore: 'Restore',
    on: 'Premium is on',
    free: 'Free plan',
    unlimited: 'Any number of schedules',
    unlimitedUntil: 'Any number of schedules, until {{date}}',
    limit_one: '{{count}} schedule on at once',
    limit_other: '{{count}} schedules on at once',
    obtained: 'Premium is on.',
    nothingToRestore: 'There is no purchase to restore.',
  },
  paywall: {
    unlocks: 'What it unlocks',
    freeLimit_one: 'A free account has {{count}} on at once.',
    freeLimit_other: 'A free account has {{count}} on at once.',
    asking: 'Asking the server',
    testPurchase: 'This is a test purchase: no money is taken.',
    sellsNothing:
      'This server sells nothing. Whoever runs it can give you premium.',
    alwaysFree:
      'Reminders, weigh-ins, water tracking and all fourteen drinks are always free. If premium ends, you keep every schedule.',
  },
  feedback: {
    open: 'Send feedback',
    loading: 'Loading your draft',
    privacy:
      'It goes to whoever runs your server, with your email and the app’s version. Until you send it, it is kept on this device.',
    category: 'Category',
    categories: {
      idea: 'Idea',
      bug: 'Bug',
      other: 'Other',
    },
    message: 'Message',
    prompts: {
      idea: 'What would you like the app to do?',
      bug: 'What did you do, and what went wrong?',
      other: 'What is on your mind?',
    },
    length: '{{length}} of {{limit}} characters',
    send: 'Send',
    outcomes: {
      sent: 'Thank you. Your feedback was sent.',
      waiting:
        'Thank you. Your feedback is waiting on this device, and goes as soon as the server takes it.',
      refused:
        'The server refused your feedback. It is kept under Account, with the reason.',
    },
  },
} as const;
