export default {
  types: {
    weekly: {
      label: 'Weekly',
      hint: 'Fixed times on the days that you choose.',
      madeElsewhere:
        'Another device made this schedule weekly. Days and times set here may not apply, so check them after saving.',
    },
    date: {
      label: 'One-time',
      hint: 'Fixed times on a date or a run of dates, in place of any other schedule.',
      madeElsewhere:
        'Another device made this schedule one-time. Days and times set here may not apply, so check them after saving.',
    },
    hourly: {
      label: 'Hour-based',
      hint: 'Meals count from your first one, whenever that is.',
      madeElsewhere:
        'Another device made this schedule hour-based. Days and times set here may not apply, so check them after saving.',
    },
  },
  schedules: {
    add: 'New schedule',
    none: 'No schedules yet',
    noneHint:
      'Plan a usual week, one special date, or meals that count from your first.',
    swipe: 'Swipe a schedule left to delete it.',
    edit: 'Edit',
    editNamed: 'Edit {{name}}',
    row: '{{name}}, {{type}}, {{days}}, {{times}}. Edit',
    passed: 'passed',
    noDate: 'No date',
    emptied:
      "'{{name}}' has no meals left after a change on another device, so it does not apply.",
    overlap:
      "'{{winner}}' and '{{loser}}' overlap. '{{winner}}' was changed last, so it applies where they do.",
    surplus:
      "'{{name}}' has {{meals}} meals after edits on two devices. The first {{most}} apply. Open it to choose which stay.",
    askDelete: "Delete '{{name}}'?",
    deleteHint: 'Its reminders stop. Meals that you have marked are kept.',
    deleted: "'{{name}}' deleted",
    addHoliday: 'Plan a holiday',
    span: '{{first}} – {{last}}',
    atStart: 'Start',
  },
  daySets: {
    everyDay: 'Every day',
    weekdays: 'Weekdays',
    weekend: 'Weekend',
  },
  week: {
    title: 'Next seven days',
    none: 'No schedule',
    free: 'No repeating schedule: {{days}}',
    allFree: 'No repeating schedule is on.',
  },
  starters: {
    title: 'Ready-made schedules',
    startWith: 'Start with {{name}}, {{detail}}',
    fromFirstMeal: 'From your first meal',
    names: {
      threeMeals: 'Three meals',
      withSnacks: 'Three meals, two snacks',
      everyFewHours: 'Every few hours',
      eatingWindow: 'Eight-hour window',
    },
  },
  scheduleNames: {
    workWeek: 'Work week',
    weekend: 'Weekend',
    holiday: 'Holiday',
  },
  mealNames: {
    breakfast: 'Breakfast',
    lunch: 'Lunch',
    dinner: 'Dinner',
    snack: 'Snack',
    morningSnack: 'Morning snack',
    afternoonSnack: 'Afternoon snack',
    first: 'First meal',
    second: 'Second meal',
    third: 'Third meal',
    fourth: 'Fourth meal',
    fifth: 'Fifth meal',
  },
  editor: {
    name: 'Name',
    type: 'Type',
    days: 'Days',
    date: 'Date',
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    isOn: 'Schedule is on',
    prompt: 'First-meal reminder',
    promptTime: 'Remind me at',
    promptToStart: 'It asks you to start your day.',
    promptToEat: 'It asks you to eat your first meal.',
    meal: 'Meal {{place}}',
    removeMeal: 'Remove Meal {{place}}',
    mealLabel: 'Meal {{place}} label',
    mealTime: 'Meal {{place}} time',
    offset: 'Time after the first meal',
    addMeal: 'Add another meal',
    delete: 'Delete schedule',
    overLimit:
      'Not saved yet. A free account can have {{most}} schedules on at once: switch this one off to save it, or get Premium.',
    checkFields: 'Not saved yet. Check the fields marked above.',
    deletedElsewhere:
      'This schedule was deleted on another device. Saving a change brings it back.',
    suggestions: 'Suggested names',
    useName: 'Name it {{name}}',
    usualDays: 'Usual days',
    tapFirst: 'Tap the date, or the first of several.',
    tapLast: 'For more than one day, tap the last.',
    chosenDates_one: '{{dates}} · {{count}} day',
    chosenDates_other: '{{dates}} · {{count}} days',
    meals: 'Meals',
    add: 'Add',
    gap: 'Time between meals',
    remindAll: 'Use these reminders for all meals',
    duplicate: 'Duplicate schedule',
    startsOff:
      'Every weekday has a schedule already, so this one starts switched off.',
    offsetParts: {
      hours: {
        label: 'Hours',
        name: 'Meal {{place}} hours after the first meal',
      },
      minutes: {
        label: 'Minutes',
        name: 'Meal {{place}} minutes after the first meal',
      },
    },
  },
} as const;
