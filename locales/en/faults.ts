/** The API sends these keys and devices store them, so a key keeps its meaning and its values. */
export default {
  // Forms
  tooLong: 'Use at most {{max}} characters.',
  tooShort: 'Use at least {{min}} characters.',
  nameMissing: 'Enter a name.',
  messageMissing: 'Write a message.',
  dateMissing: 'Choose a date.',
  unlikelyYear: 'Check the year.',
  chooseEarlierDay: 'Choose today or an earlier day.',
  notClockTime: 'Use a time from 00:00 to 23:59.',
  outOfRange: 'Enter {{min}} to {{max}} {{unit}}.',
  minutesOutOfRange: 'Enter {{min}} to {{max}} minutes.',
  notWholeMinutes: 'Enter {{min}} to {{max}} whole minutes.',
  notAmount: 'Enter a number from {{min}} to {{max}} {{unit}}.',
  amountTooLow: 'That is too low. Enter {{min}} to {{max}} {{unit}}.',
  amountTooHigh: 'That is too high. Enter {{min}} to {{max}} {{unit}}.',

  // The account
  emailMissing: 'Enter your email address.',
  notEmail: 'Enter an email address, such as name@example.com.',
  emailIncomplete: 'Enter the whole address, such as name@example.com.',
  newPasswordMissing: 'Choose a password.',
  passwordMissing: 'Enter your password.',
  passwordTooLong: 'A password has at most {{max}} characters.',
  samePassword: 'Choose a password that differs from your current one.',
  codeMissing: 'Enter the code.',
  notResetCode: 'The code has {{short}} or {{long}} digits.',
  notEmailCode: 'The code has {{digits}} digits.',
  commonPassword: 'That password is too common. Choose another.',
  wrongCode:
    'That code is wrong, or no longer good. Check it, or ask for a new one.',
  wrongCredentials: 'The email or the password is wrong.',
  wrongPassword: 'That is not your password.',
  unauthorized: 'Sign in again.',
  signedOut: 'You are signed out.',
  accountDeleted: 'This account was deleted.',
  signUpsClosed: 'This server takes no new accounts. Ask its operator.',
  emailNotListed:
    'This server takes only the emails that its operator has listed.',
  emailInUse: 'That email has an account.',
  emailUnconfirmed:
    'This email was never confirmed. Choose whether to keep its account or start empty.',
  mayHaveSignedUp:
    'You are offline, or the answer was lost. Your account may have been created. Try again to find out, or sign in with this password later.',
  mayHaveReset:
    'You are offline, or the answer was lost. Your new password may have been saved. Try again to find out, or sign in with it later.',
  mayHaveChangedPassword:
    'You are offline, or the answer was lost. Your password may have been changed. Try again to find out, and keep both passwords until then.',
  mayHaveChangedEmail:
    'You are offline, or the answer was lost. Your email may have been changed. Try again to find out.',
  mayHaveDeleted:
    'You are offline, or the answer was lost. Your account may have been deleted. If so, its entries leave this device when it next connects.',
  purchasesOff: 'This server sells nothing.',
  purchaseFailed: 'The purchase did not go through. Try again.',
  purchasesUnknown: 'Your purchases could not be looked up. Try again.',

  // Meals
  reminderRepeated: 'This reminder is already set.',
  tooManyReminders:
    'Use at most {{max}} reminders before a meal and as many after it.',
  wrongMealCount: 'A schedule has 1 to {{max}} meals.',
  mealTimeTaken: 'Another meal is already at this time.',
  wrongOffset: 'Enter whole hours and minutes, under 24 hours in all.',
  firstMealNotAtZero: 'The first meal is at 0 minutes.',
  weekdayMissing: 'Choose at least one day.',
  sundayCovered: "Sunday is already covered by '{{name}}'.",
  mondayCovered: "Monday is already covered by '{{name}}'.",
  tuesdayCovered: "Tuesday is already covered by '{{name}}'.",
  wednesdayCovered: "Wednesday is already covered by '{{name}}'.",
  thursdayCovered: "Thursday is already covered by '{{name}}'.",
  fridayCovered: "Friday is already covered by '{{name}}'.",
  saturdayCovered: "Saturday is already covered by '{{name}}'.",
  dateCovered: "That date is already covered by '{{name}}'.",
  mealGone: 'That meal is no longer planned.',
  alreadyEaten: '{{meal}} is already marked eaten.',
  alreadySkipped: '{{meal}} is already marked skipped.',
  timePassed: 'Choose a time that is still to come.',
  timeTooLongAgo: 'Choose a time less than an hour ago, or later.',
  notHourly: 'No hour-based schedule applies today.',
  scheduleGone: 'That schedule was deleted.',

  // Drinks and weigh-ins
  dayNotCome: 'That day has not come yet.',
  timeNotCome: 'That time has not come yet.',
  sameAsStart: 'Choose a time that differs from the start.',
  lastSize: 'A drink needs at least one size.',
  sizesFull: 'A drink has room for {{max}} sizes. Delete one to add another.',
  sizeTwice: 'This drink already has that size.',
  sizesUsedUp:
    'This drink has had too many sizes to take a new one. Change one that it has.',
  sizeGone: 'That size was deleted on another device.',
  drinkGone: 'That drink was deleted on another device.',
  weighInGone: 'That weigh-in was deleted on another device.',
  drinksOnTheirWay:
    'Your earlier drinks are still on their way. Try again when they are here.',
  weighInsOnTheirWay:
    'Your earlier weigh-ins are still on their way. Try again when they are here.',

  // Reports
  daysOnTheirWay:
    'Your earlier days are still on their way. Try again when they are here.',
  reportDateOutside: 'Choose a day from the year {{year}} up to today.',
  reportEndsEarly: 'The last day cannot be before the first.',
  reportTooLong: 'That is {{days}} days. Choose up to {{max}}.',

  // This device
  changedSince: 'That has changed since, so it was kept.',
  dayOnItsWay:
    'That day is still on its way from the cloud. Try again when it is here.',
  clockLooksWrong:
    'This device\'s clock looks wrong, so nothing was saved. Correct its date, or choose "My clock is right" at the top of Today.',
  storageFailed:
    'This device could not use its storage, so nothing was saved. Free some space and try again.',
  storedByNewerVersion:
    'Your entries were saved by a newer version of Meal Reminder. Update the app to open them. Nothing was changed.',
  needsHttps:
    'Open this page over HTTPS. Over plain HTTP a browser cannot keep your entries safe.',
  noBrowserSettings: "A page cannot open the browser's settings.",

  // The server
  offline:
    'You are offline, or the server is not answering. Try again in a moment.',
  serverDown: 'The server is not available just now. Try again in a moment.',
  refusedWithoutReason: 'The server refused it.',
  accountFull: 'This account holds as many records as the server allows.',
  waitMinutes_one: 'Too many tries. Try again in a minute.',
  waitMinutes_other: 'Too many tries. Try again in {{count}} minutes.',
  tooMuchAtOnce: 'Too much is under way at once. Try again shortly.',
  busy: 'The server is busy. Try again shortly.',
  failed: 'The server failed. Try again.',
  databaseDown:
    'The server cannot use its database just now. Try again shortly.',

  // Malformed calls and records, which other programs meet more often than people do
  invalidInput: '{{fault}}',
  malformedRequest: 'Its address, headers or length are malformed.',
  wrongContentType: 'Use application/json.',
  notJson: 'Send valid JSON, in UTF-8.',
  notFound: 'There is nothing at this address.',
  tooDeep: 'Nest at most {{max}} levels.',
  tooManyBytes: 'Send at most {{max}} bytes.',
  tooManyEntries: 'It holds more than {{max}} entries in one list.',
  tooManyValues: 'It holds more than {{max}} values.',
  tooManyObjects: 'It holds more than {{max}} objects.',
  tooManyMalformed: 'Too many are malformed. The last fault was {{fault}}',
  tooManyLargeRecords: 'Send fewer large records at once.',
  tooManyParts: 'A record holds at most {{max}}, deleted ones included.',
  tooManyFieldStamps: 'Name at most {{max}} fields.',
  unknownType: 'Use one of {{types}}.',
  notDate: 'Use a real date, as YYYY-MM-DD.',
  notStamp: 'Use an ISO date and time.',
  yearOutOfRange: 'Use a year from 0000 to 9999.',
  notTimeZone: 'Use a time zone name, such as Europe/Berlin.',
  notId: 'Use 1 to 80 letters, digits, or any of _ . : -',
  notDeviceId: "Use a device's id.",
  notDeviceSecret: 'Use 22 to 128 letters, digits, - or _.',
  idRepeated: 'Each needs an id of its own.',
  idNotInPath: 'Use the id that is in the path.',
  idNotDate: "A {{type}}'s id is its date.",
  keepsItsDate: 'A record keeps its date. Delete it and log another.',
} as const;
