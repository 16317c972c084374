export default {
  mark: {
    at: 'Marked at {{time}}',
    tag: {
      eaten: 'eaten {{time}}',
      skipped: 'skipped {{time}}',
    },
    field: {
      eaten: 'Eaten at',
      skipped: 'Skipped at',
    },
    gone: '{{meal}} is no longer planned, so it left the list',
  },
  start: {
    takeBack: 'Take the start back',
    takenBack: 'Start taken back',
    none: 'Not started',
    set: 'Set when it began',
  },
  rest: {
    move: 'Move the rest by {{duration}}',
    moved: 'Later meals moved by {{duration}}',
    skip: 'Skip the rest',
    skipped: 'The rest of the day is skipped',
  },
  done: {
    nothingLeft: 'Nothing more today',
    tomorrow: 'Tomorrow: {{meal}} at {{time}}',
    tomorrowWaits: 'Tomorrow begins when you start it.',
    tomorrowFree: 'No meals are planned tomorrow.',
  },
  earlier: {
    progress: 'Progress',
    loading: 'Loading the day',
    fetching: 'On its way',
    none: 'No meals',
    meanwhile: 'This day will show once they are here.',
    dayOnly: 'This changes that day only.',
    addHint: 'It is saved as eaten on {{day}}.',
  },
} as const;
