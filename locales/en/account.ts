import accountImport from './accountImport';

export default {
  since: 'Since {{date}}',
  onServer: 'On {{server}}',
  signingIn: 'Signing in',
  signOut: 'Sign out',
  backToSignIn: 'Back to sign in',
  signsOutOthers: 'This signs out your other devices.',
  fields: {
    email: 'Email',
    newEmail: 'New email',
    code: 'Code',
    passwordHint: 'At least {{min}} characters. A few words work well.',
  },
  passwords: {
    plain: {
      label: 'Password',
      show: 'Show password',
      hide: 'Hide password',
    },
    current: {
      label: 'Current password',
      show: 'Show current password',
      hide: 'Hide current password',
    },
    new: {
      label: 'New password',
      show: 'Show new password',
      hide: 'Hide new password',
    },
  },
  welcome: {
    appName: 'Meal Reminder',
    motto: 'Eat on time.\nTrack your weight and water.',
    forgot: 'Forgot your password?',
    ended: {
      expired:
        'You were signed out. Sign in again, and any changes that were waiting will be sent.',
      deleted:
        'The account was deleted, and its entries are gone from this device.',
    },
    signUps: {
      listed:
        'Sign-up is by invitation. Use the email that you gave this server’s operator.',
      closed:
        'Sign-up is closed on this server. Ask its operator for an account.',
    },
  },
  ways: {
    SignIn: {
      title: 'Welcome',
      action: 'Sign in',
      otherQuestion: 'New here?',
      otherAction: 'Create an account',
    },
    SignUp: {
      title: 'Create your account',
      action: 'Sign up',
      otherQuestion: 'Have an account?',
      otherAction: 'Sign in',
    },
  },
  server: {
    link: 'Server: {{server}}',
    title: 'Your server',
    intro:
      'Your account and its entries are kept on a Meal Reminder server. Whoever runs it can tell you its address.',
    address: 'Server address',
    connect: 'Connect',
    useStandard: 'Use the standard server',
    noAnswer:
      'No Meal Reminder server answers there. Check the address and your connection.',
    malformed: 'Enter an address, such as {{example}}.',
    needsHttps:
      'Use an https:// address. Plain http would expose your password.',
  },
  changeEmail: {
    title: 'Change email',
    intro: 'You sign in as {{email}}.',
    introWithMail:
      'You sign in as {{email}}. That address gets a notice of the change.',
    same: 'That is your email already.',
    done: 'Your email is changed.',
  },
  changePassword: {
    title: 'Change password',
    done: 'Your password is changed.',
  },
  confirm: {
    title: 'Confirm your email',
    why: 'Check that a reset code can reach you',
    intro: 'Enter the code for {{email}}. If you have none, send a new one.',
    codeHint: '{{digits}} digits',
    action: 'Confirm',
    newCode: 'Send a new code',
    newCodeSent:
      'A new code is on its way. If none comes, look in your spam folder and check the address.',
    done: 'Your email is confirmed.',
  },
  reset: {
    title: 'Reset your password',
    intro: 'Enter your account’s email to get a code.',
    sendCode: 'Send a code',
    haveCode: 'I have a code',
    choose: 'Choose a new password',
    from: {
      mail: 'If {{email}} has an account, a code is on its way there.',
      operator:
        'This server sends no mail. Ask its operator for a reset code for {{email}}.',
      earlier: 'Enter the code that you got for {{email}}.',
    },
    codeHint: '{{short}} or {{long}} digits',
    action: 'Save and sign in',
    ifNoneComes:
      'If no code comes in a few minutes, look in your spam folder and check the email above. Whoever runs your server can also make you a code.',
    newCode: 'Get a new code',
    newCodeSent:
      'If {{email}} has an account, a new code is on its way. Use the newest one.',
    newCodeFromOperator:
      'This server sends no mail. Ask its operator for a new code.',
    otherEmail: 'Use another email',
  },
  unconfirmed: {
    title: 'Is this your account?',
    intro:
      'Nobody has confirmed {{email}}, and this device is new to its account. If you did not make the account, someone else typed your address, and the entries in it are theirs.',
    back: 'Back to the code',
    keep: 'It is mine, keep my entries',
    startEmpty: 'It is not mine, start empty',
    question: 'Delete this account and start empty?',
    warning:
      'All its entries are deleted from the server and from its devices. This cannot be undone.',
    yes: 'Delete and start empty',
  },
  devices: {
    title: 'Signed-in devices',
    loading: 'Loading devices',
    current: 'This device',
    unnamed: 'Unnamed device',
    phone: 'Phone',
    browser: 'Browser on a computer',
    browserOn: 'Browser on {{system}}',
    signedIn: 'Signed in {{date}} at {{time}}',
    lastUsed: 'Last used {{date}}',
    signOut: 'Sign out {{device}}',
    question: 'Sign out {{device}}?',
    warning:
      'It signed in on {{date}}. It will need your password to open the account again.',
    done: '{{device}} is signed out.',
  },
  import: accountImport,
  export: {
    title: 'Your data',
    intro:
      'One JSON file with your weigh-ins, drinks, schedules, meals, settings and feedback.',
    action: 'Export everything',
    meanwhile: 'An export made now will lack some of them.',
    partial:
      'The export holds all that is on this device. It could not sync everything, so it lacks feedback that you sent and the latest from your other devices.',
  },
  kept: {
    link: 'Remove entries kept on this device',
    title: 'Entries kept on this device',
    intro: 'They stay out of sight until their owner signs in here again.',
    none: 'No entries are kept here any more.',
    loading: 'Loading',
    allSent: 'Nothing is waiting to be sent.',
    remove: 'Remove',
    removeOf: 'Remove the entries of {{email}}',
    question: 'Remove the entries of {{email}}?',
    noLoss: 'Nothing is waiting to be sent. What is in the cloud stays there.',
    loss_one:
      '{{count}} change has not reached the cloud, and will be lost for good. To save it, sign in to that account instead.',
    loss_other:
      '{{count}} changes have not reached the cloud, and will be lost for good. To save them, sign in to that account instead.',
    done: 'The entries of {{email}} are removed from this device.',
    unsent_one: '{{count}} change has not reached the cloud.',
    unsent_other: '{{count}} changes have not reached the cloud.',
  },
  leave: {
    question: 'Sign out?',
    safe: 'Your entries are safe in the cloud. They leave this device, and its reminders stop.',
    anyway: 'Sign out anyway',
    unsent_one: '{{count}} change has not reached the cloud',
    unsent_other: '{{count}} changes have not reached the cloud',
    unsentStays:
      'If you sign out, what is unsent stays on this device, out of sight, until you sign in here again. Reminders stop.',
    bothStay_one:
      'If you sign out, what is unsent stays on this device, out of sight, until you sign in here again. So does the offer to put back {{count}} weigh-in. Reminders stop.',
    bothStay_other:
      'If you sign out, what is unsent stays on this device, out of sight, until you sign in here again. So does the offer to put back {{count}} weigh-ins. Reminders stop.',
    replaced_one: 'You can still put back {{count}} weigh-in',
    replaced_other: 'You can still put back {{count}} weigh-ins',
    replacedStays:
      'Another device replaced what you entered here, so your version is not in the cloud. If you sign out, it stays on this device, out of sight, until you sign in here again. Reminders stop.',
  },
  deletion: {
    link: 'Delete account',
    whatGoes: 'What goes with your account',
    goes: {
      weighIns: 'Every weigh-in, with its note',
      drinks: 'Your drinks and their sizes',
      meals: 'Schedules, meals and reminders',
      profile: 'Your email, settings, premium and feedback',
    },
    when: 'They go from the cloud and this device at once, and from your other devices when those next connect. You can keep a copy first.',
    confirmItIsYou: 'Confirm it is you',
    action: 'Delete my account',
    question: 'Delete this account for good?',
    warning: '{{email}} and all its entries cannot be brought back.',
  },
} as const;
