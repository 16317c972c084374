export default {
  quoted: '“{{name}}”',
  lines_one: 'Line {{lines}}',
  lines_other: 'Lines {{lines}}',
  linesAndMore_one: 'Line {{lines}} and {{more}} more',
  linesAndMore_other: 'Lines {{lines}} and {{more}} more',
  weighIns_one: '{{count}} weigh-in',
  weighIns_other: '{{count}} weigh-ins',
  back: 'Previous step',
  skipped: {
    otherSubject: 'The row is about something other than weight.',
    noWeight: 'The row has no weight.',
    noAmount: 'The row has no amount.',
    notAmount: '“{{cell}}” is not an amount in ml, l or oz.',
    amountOutOfRange: 'The amount “{{cell}}” is outside {{min}} to {{max}} ml.',
    noDate: 'The row has no date.',
    extraCells: 'The row has more cells than the header has names.',
    planned: 'The row is a goal or a trend, not a reading.',
    deleted: 'The row is marked as deleted.',
    estimated: 'The weight was estimated by the other app, not measured.',
    splitWeight:
      '“{{cell}}” may be one weight or two cells. Write it with a point.',
    notNumber: 'The weight “{{cell}}” is not a number.',
    notUnit: '“{{cell}}” is not a unit of weight.',
    notPounds: 'The pounds “{{cell}}” are not a number below 14.',
    oneCell: '“{{cell}}” is not a date and a weight in separate cells.',
    notDate: '“{{cell}}” is not a date with a day, a month and a year.',
    otherPerson: 'The row is another person’s.',
    otherDateOrder:
      'The date has its day and month in another order than the rest.',
    laterThatDay: 'The date has an earlier weigh-in in this file.',
    future: 'The date {{date}} is in the future.',
    outOfRange: 'The weight “{{cell}}” is outside {{min}} to {{max}} {{unit}}.',
    odd: 'The reading is far from those around it.',
    oneOrTenPounds:
      '“{{cell}}” may mean 1 lb or 10 lb, as a workbook drops a last zero. Type it as in 12 st 10 lb.',
    textRow: 'The row holds only text.',
    strayNumber: 'The row has “{{cell}}” outside the weight column.',
  },
  cautions: {
    noteCut: '{{lines}}: the note is cut to {{length}} characters.',
    noteEncoding:
      '{{lines}}: the note has letters that are not UTF-8. Save the file as “CSV UTF-8” to keep them.',
    rowEncoding:
      '{{lines}}: the row has letters that are not UTF-8, and is left out. Save the file as “CSV UTF-8” to keep it.',
    nameEncoding:
      'The column “{{name}}” is left out, and its name has letters that are not UTF-8. If it holds your notes, save the file as “CSV UTF-8”.',
    textColumn:
      'The text under “{{name}}” is left out. Only one column, named for notes, is kept.',
    unnamedText:
      '{{lines}}: text such as “{{cell}}” is left out. To keep it, name its column “Notes”.',
  },
  refusals: {
    empty: 'The file is empty.',
    notText:
      'This is not UTF-8 text: it may be an older workbook, one with a password, or UTF-16. Save it as .xlsx or “CSV UTF-8”.',
    markup:
      'This is a web page, or XML that is not Apple Health’s. Export the weights as CSV.',
    damaged: 'The file is damaged or incomplete. Export or download it again.',
    lockedArchive:
      'The archive has a password or is packed in an unusual way. Unpack it, and choose the file with the weights.',
    tooManyFiles: 'The archive holds too many files. Export only the weights.',
    tooManyCells:
      'The workbook’s sheets span too many cells. Save the sheet with the weights as CSV.',
    archiveWithoutWeights:
      'No weights from Apple Health or Fitbit are in this archive. If it holds a CSV file or a workbook, unpack it and choose that.',
    healthWithoutWeights:
      'This Apple Health export holds no weights and no water.',
    jsonWithoutWeights:
      'The JSON holds no weights. Fitbit’s are in files named like weight-2025-01-31.json.',
    unpacksTooLarge:
      'Unpacked, the file is larger than {{megabytes, number}} MB. Export only the weights, or a shorter period.',
    tooLarge:
      'The file is larger than {{megabytes}} MB. Export only the weights, or a shorter period.',
    longRow:
      'A row at or after line {{line}} is too long for a table of weights.',
    openQuotes:
      'Many rows, such as line {{line}}, have a quotation mark that is never closed.',
    tooManyRows:
      'The file has more than {{rows, number}} rows. Export only the weights, or a shorter period.',
    noRows: 'The file has a header but no rows under it.',
    noWeighIns: 'The file has a header but no weigh-ins under it.',
    noDrinks:
      'The file holds no drinks. Each row needs a date and an amount in ml, l or oz.',
    noUsableDrink: 'No row is a usable drink. Line {{line}}: {{reason}}',
    noDateColumn:
      'No column holds dates. Each row needs a date, such as 2025-01-31, and a weight.',
    noWeightColumn:
      'No column holds body weights. Each row needs a date and a weight.',
    tooManyPeople:
      'The file names more than {{people}} people. Keep one person’s rows, or remove the column of names.',
    unknownPerson: 'No row is for “{{person}}”. The file has {{names}}.',
    nothingUsable: 'No row is a usable weigh-in. Line {{line}}: {{reason}}',
    notUtf8:
      'Line {{line}} has letters that are not UTF-8. Save the file as “CSV UTF-8”.',
    drinks: 'This file is a log of drinks, and holds no weights.',
  },
  progress: {
    stillSaving: 'Still saving. This takes a moment.',
    reading: 'Reading the file',
    undoing: 'Undoing the import',
    saving: 'Importing',
    done: '{{done}} of {{total}}',
  },
  pick: {
    meanwhile:
      'A file is compared with all of them, so you can choose one here once they have arrived.',
    refused: '{{refusal}} Nothing was changed.',
    title: 'Bring your history',
    message:
      'Choose a file from another app or a spreadsheet. You’ll see what it holds before anything is saved.',
    choose: 'Choose a file',
    sources: 'Where to get one',
    health: 'Apple Health',
    healthDetail:
      'In Health, tap your picture, then Export All Health Data. Choose export.zip here.',
    fitbit: 'Fitbit',
    fitbitDetail: 'Export Fitbit at takeout.google.com. Choose the ZIP here.',
    app: 'Another app or a smart scale',
    appDetail: 'Look for Export in its settings, and choose CSV.',
    sheet: 'Your own spreadsheet',
    sheetDetail: 'Choose the .xlsx workbook, or save it as CSV.',
    account: 'Another Meal Reminder account',
    accountDetail:
      'In its Account screen, tap Export everything. Choose the JSON file here.',
  },
  choose: {
    title: 'What do you want to import?',
    message: 'The file holds several things. You can come back for the rest.',
    weights: 'Weigh-ins',
    sheet: 'Weigh-ins in “{{name}}”',
    drinks: 'Drinks',
    more: 'Import more from this file',
  },
  preview: {
    found_one: '{{count}} weigh-in',
    found_other: '{{count}} weigh-ins',
    withNote: '{{weight}}, “{{note}}”',
    conflict: 'Yours: {{logged}}\nFile: {{incoming}}',
    conflictingDates: 'Conflicting dates',
    skippedRows: 'Skipped rows',
    newWeighIns: 'New weigh-ins',
    alreadyLogged: 'Already in your log',
    onConflict: {
      keep: 'Keep mine',
      replace: 'Replace mine',
    },
    span: '{{from}} to {{to}}',
    warnings: {
      unread_one: '{{count}} row could not be read. See “Skipped rows” below.',
      unread_other:
        '{{count}} rows could not be read. See “Skipped rows” below.',
      oddLeft_one: '{{count}} odd reading is left out. You can tick it below.',
      oddLeft_other:
        '{{count}} odd readings are left out. You can tick them below.',
      numbersLeft_one:
        '{{count}} row with a number is left out. See “Skipped rows” below.',
      numbersLeft_other:
        '{{count}} rows with a number are left out. See “Skipped rows” below.',
    },
    differs_one: 'Your log has a different entry on {{count}} date.',
    differs_other: 'Your log has a different entry on {{count}} dates.',
    save_one: 'Import {{count}} weigh-in',
    save_other: 'Import {{count}} weigh-ins',
    fresh: 'New',
    identical: 'Identical',
    conflicting: 'Conflicting',
    skipped: 'Skipped',
    nothingNew: 'Your log already has every weigh-in in this file.',
    close: 'Close without changes',
    showMore: 'Show {{more}} more',
    showMoreOf: 'Show {{more}} more: {{title}}',
    oddReadings: 'Odd readings',
    oddIntro:
      'These are far from the readings around them. Tick any that is yours, and it becomes that date’s weigh-in.',
    takeOdd: 'Import {{weight}} on {{date}}',
    conflictIntro: 'Tick a date to replace your entry with the file’s.',
    replaceOn: 'Replace mine on {{date}}',
  },
  result: {
    imported: {
      fresh_one: '{{count}} weigh-in added.',
      fresh_other: '{{count}} weigh-ins added.',
      both_one: '{{count}} weigh-in added, {{replaced}}.',
      both_other: '{{count}} weigh-ins added, {{replaced}}.',
      replaced_one: '{{count}} replaced',
      replaced_other: '{{count}} replaced',
      partly:
        'Some weigh-ins may already be in your log. Import the file again to add the rest.',
      title: 'Import finished',
      stopped: 'Import stopped',
    },
    undone: {
      fresh_one: '{{count}} weigh-in removed.',
      fresh_other: '{{count}} weigh-ins removed.',
      both_one: '{{count}} weigh-in removed, {{replaced}}.',
      both_other: '{{count}} weigh-ins removed, {{replaced}}.',
      replaced_one: '{{count}} put back',
      replaced_other: '{{count}} put back',
      partly: 'Some imported weigh-ins may still be in your log.',
      title: 'Import undone',
      stopped: 'Undo stopped',
    },
    changedMeanwhile_one:
      '{{count}} date changed in the meantime and kept the newer entry.',
    changedMeanwhile_other:
      '{{count}} dates changed in the meantime and kept the newer entry.',
    undo: 'Undo import',
    another: 'Choose another file',
  },
  ask: {
    column: 'Column {{position}}',
    example: 'For example {{example}}',
    firstIs: 'The first is {{amount}} {{unit}}',
    whichDay: 'Which day is {{example}}?',
    units: {
      kg: 'Kilograms',
      lb: 'Pounds',
      st: 'Stones',
      g: 'Grams',
      jin: 'Jin',
    },
    orders: {
      dmy: 'Day first',
      mdy: 'Month first',
      ymd: 'Year first',
    },
    columnsOpen: 'The file’s headings don’t settle it.',
    whichWeight: 'Which column is your weight?',
    whichDate: 'Which column is the date?',
    whichPerson: 'Whose weigh-ins are yours?',
    personOpen: 'The file has more than one person.',
    noName: 'No name',
    whichUnit: 'Which unit are the weights in?',
    unitOpen: 'The file doesn’t say.',
    orderOpen: 'The file’s dates can be read in more than one way.',
    noRealDate: 'No real date: its row is skipped',
    whichStones: 'What does {{example}} mean?',
    stonesOpen: 'Stones with a point can be read in two ways.',
    stonesAndPounds: '{{stones}} st {{pounds}} lb',
    whichYear: 'In which year does the log begin?',
    yearOpen: 'The file’s dates have no year.',
    points: {
      pounds: 'Stones and pounds',
      decimal: 'Decimal stones',
    },
  },
} as const;
