/* What the importer has to say. Each code has its sentence in locales/LANGUAGE/importing.ts. */

/** Why a row is left out. */
export type SkipReason =
  | { code: 'otherSubject' }
  | { code: 'otherPerson' }
  | { code: 'planned' }
  | { code: 'deleted' }
  | { code: 'estimated' }
  | { code: 'laterThatDay' }
  | { code: 'odd' }
  | { code: 'textRow' }
  | { code: 'noWeight' }
  | { code: 'noAmount' }
  | { code: 'notAmount'; cell: string }
  | { code: 'amountOutOfRange'; cell: string; min: number; max: number }
  | { code: 'noDate' }
  | { code: 'extraCells' }
  | { code: 'otherDateOrder' }
  | { code: 'oneCell'; cell: string }
  | { code: 'splitWeight'; cell: string }
  | { code: 'notNumber'; cell: string }
  | { code: 'notUnit'; cell: string }
  | { code: 'notDate'; cell: string }
  | { code: 'strayNumber'; cell: string }
  | { code: 'notPounds'; cell: string }
  | { code: 'oneOrTenPounds'; cell: string }
  | { code: 'future'; date: string }
  | {
      code: 'outOfRange';
      cell: string;
      min: number;
      max: number;
      unit: string;
    };

/** What is amiss with a file that is imported all the same. */
export type CautionReason =
  | { code: 'noteCut'; length: number }
  | { code: 'noteEncoding' }
  | { code: 'rowEncoding' }
  | { code: 'nameEncoding'; name: string }
  | { code: 'textColumn'; name: string }
  | { code: 'unnamedText'; cell: string };

/** Why nothing of a file is imported. */
export type FileRefusal =
  | { code: 'empty' }
  | { code: 'notText' }
  | { code: 'markup' }
  | { code: 'damaged' }
  | { code: 'lockedArchive' }
  | { code: 'tooManyFiles' }
  | { code: 'tooManyCells' }
  | { code: 'archiveWithoutWeights' }
  | { code: 'healthWithoutWeights' }
  | { code: 'jsonWithoutWeights' }
  | { code: 'unpacksTooLarge'; megabytes: number }
  | { code: 'notUtf8'; line: number }
  | { code: 'drinks' }
  | { code: 'noRows' }
  | { code: 'noWeighIns' }
  | { code: 'noDrinks' }
  | { code: 'noUsableDrink'; line: number; reason: SkipReason }
  | { code: 'noDateColumn' }
  | { code: 'noWeightColumn' }
  | { code: 'tooLarge'; megabytes: number }
  | { code: 'tooManyRows'; rows: number }
  | { code: 'tooManyPeople'; people: number }
  | { code: 'longRow'; line: number }
  | { code: 'openQuotes'; line: number }
  | { code: 'unknownPerson'; person: string; names: string[] }
  | { code: 'nothingUsable'; line: number; reason: SkipReason };
