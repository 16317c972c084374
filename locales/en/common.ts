export default {
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  retry: 'Retry',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  earlierToasts_one: '{{count}} more',
  earlierToasts_other: '{{count}} more',
  today: 'Today',
  yesterday: 'Yesterday',
} as const;
