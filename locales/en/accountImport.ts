export default {
  open: 'Import an export',
  refusals: {
    laterFormat:
      'A later version of Meal Reminder wrote this file. Update the app, and import it again.',
    damaged: 'This export is damaged: its “{{field}}” cannot be read.',
  },
  found_one: '{{count}} entry',
  found_other: '{{count}} entries',
  exported: 'Exported {{date}}',
  inFile: 'In the file',
  kinds: { weighIn: 'Weigh-ins', drinkLog: 'Drinks', schedule: 'Schedules' },
  standings: {
    fresh_one: '{{count}} new',
    fresh_other: '{{count}} new',
    identical_one: '{{count}} identical',
    identical_other: '{{count}} identical',
    different_one: '{{count}} different',
    different_other: '{{count}} different',
    deleted_one: '{{count}} deleted here',
    deleted_other: '{{count}} deleted here',
  },
  differs_one: '{{count}} entry differs from yours.',
  differs_other: '{{count}} entries differ from yours.',
  whereDifferent: 'Where they differ',
  sides: { account: 'Keep mine', file: 'Use the file’s' },
  bringBack: 'Bring back what I deleted',
  deleted_one:
    '{{count}} entry in the file was deleted here, whole or in part.',
  deleted_other:
    '{{count}} entries in the file were deleted here, whole or in part.',
  switchedOff: {
    overlap:
      '“{{name}}” comes in switched off, because another schedule covers the same day.',
    freeLimit:
      '“{{name}}” comes in switched off, because a free account has {{max}} schedules on at once.',
  },
  incomplete:
    'This file was made without a full sync, so it may lack entries from other devices.',
  laterTypes_one:
    '{{count}} entry needs a later version of the app, and is left out. Update, and import the file again.',
  laterTypes_other:
    '{{count}} entries need a later version of the app, and are left out. Update, and import the file again.',
  invalid_one: '{{count}} entry is not valid, and is left out.',
  invalid_other: '{{count}} entries are not valid, and are left out.',
  invalidMeal: 'A schedule with a meal that is not valid is left out whole.',
  leftOut: 'Left out',
  place: 'No. {{place}} in the file',
  nothingNew: 'Your account already holds all of this.',
  never: 'Your email, premium and feedback are never imported.',
  save_one: 'Import {{count}} entry',
  save_other: 'Import {{count}} entries',
  imported: {
    all_one: '{{count}} entry imported.',
    all_other: '{{count}} entries imported.',
    partly:
      'Some entries may already be in your account. Import the file again to add the rest.',
  },
  undone: {
    all_one: '{{count}} entry is as it was before.',
    all_other: '{{count}} entries are as they were before.',
    partly: 'Some imported entries may still be in your account.',
  },
  changedMeanwhile_one:
    '{{count}} entry changed in the meantime and was left alone.',
  changedMeanwhile_other:
    '{{count}} entries changed in the meantime and were left alone.',
} as const;
