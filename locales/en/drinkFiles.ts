export default {
  import: 'Import drinks',
  export: 'Export drinks',
  pick: 'Choose a CSV file with dates and amounts, or Apple Health’s export.zip. You’ll see what it holds before anything is saved.',
  sheet:
    'Each row needs a date and an amount in ml, l or oz. A time and the drink’s name are optional.',
  whichAmount: 'Which column is the amount?',
  whichUnit: 'Which unit are the amounts in?',
  units: { ml: 'Millilitres', l: 'Litres', oz: 'Fluid ounces' },
  fresh: 'New drinks',
  nothingNew: 'Your log already has every drink in this file.',
  asWater_one:
    '{{names}} is none of the fourteen drinks, and comes in as water.',
  asWater_other:
    '{{count}} names are none of the fourteen drinks, and come in as water, such as {{names}}.',
  split_one:
    '{{count}} row holds more than 2 litres, and comes in as several drinks.',
  split_other:
    '{{count}} rows hold more than 2 litres, and come in as several drinks.',
  save_one: 'Import {{count}} drink',
  save_other: 'Import {{count}} drinks',
  done: {
    imported_one: '{{count}} drink added.',
    imported_other: '{{count}} drinks added.',
    undone_one: '{{count}} drink removed.',
    undone_other: '{{count}} drinks removed.',
  },
  partly: {
    imported:
      'Some drinks may already be in your log. Import the file again to add the rest.',
    undone: 'Some imported drinks may still be in your log.',
  },
  kept_one: '{{count}} drink changed in the meantime and was kept.',
  kept_other: '{{count}} drinks changed in the meantime and were kept.',
} as const;
