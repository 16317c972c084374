import type { CautionReason, FileRefusal, SkipReason } from './messages';

export type FileUnit = 'kg' | 'lb' | 'st' | 'g' | 'jin';
export type FileVolumeUnit = 'ml' | 'cl' | 'l' | 'oz';
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** What follows the point in a weight in stones. */
export type StonesPoint = 'pounds' | 'decimal';

export type Row = { line: number; cells: string[] };
export type Table = {
  rows: Row[];
  delimiter: string;
  /** Its numbers lost their last zeros, as a workbook's do. */
  dropsZeros?: true;
};

export type FileEntry = { date: string; weightKg: number; note: string };

/** A reading far from its neighbours, which the person may take back in. */
export type OddReading = FileEntry & { line: number };

/** `fault` is true for a row that could not be read, and false for one that is no weigh-in. */
export type Skipped = { line: number; reason: SkipReason; fault: boolean };

/** The first line that it is about, and how many more there are. */
export type Caution = { line: number; more: number; reason: CautionReason };

/** What the person says where the file does not. Columns count from 0. */
export type Answers = {
  columns?: { date: number; weight: number };
  person?: string;
  unit?: FileUnit;
  amountColumn?: number;
  volumeUnit?: FileVolumeUnit;
  dateOrder?: DateOrder;
  stones?: StonesPoint;
  /** The year of the oldest weigh-in. */
  year?: number;
};

/** `name` is empty for a column with no heading. */
export type ColumnChoice = { index: number; name: string; example: string };

/** What the file leaves open, with what the person needs in order to answer. */
export type Questions = {
  columns?: { dates: ColumnChoice[]; weights: ColumnChoice[] };
  person?: { name: string; count: number }[];
  unit?: { example: number; units: FileUnit[] };
  amountColumn?: ColumnChoice[];
  volumeUnit?: { example: string };
  dateOrder?: {
    example: string;
    readings: { order: DateOrder; date?: string }[];
    /** The example has no year, so that of its readings means nothing. */
    noYear?: boolean;
  };
  /** The example's pounds, if they are written after the point and if that is a decimal. */
  stones?: {
    example: string;
    stones: number;
    pounds: number;
    decimalPounds: number;
  };
  /** Each first year, with the dates that the log then spans. */
  year?: { year: number; from: string; to: string }[];
};

export type FileContent = {
  /** Oldest first, one to a date. */
  entries: FileEntry[];
  skipped: Skipped[];
  /** Oldest first. Their lines are among the skipped too. */
  odd: OddReading[];
  /** Text that is changed or left out. */
  cautions: Caution[];
};

export type FileError = { error: FileRefusal };
export type ReadResult = FileContent | { ask: Questions } | FileError;

/** The phone's zone, and the date there. */
export type LocalDay = { zone: string; today: string };
