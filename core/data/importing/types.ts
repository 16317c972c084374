import type { CautionReason, FileRefusal, SkipReason } from './messages';

export type FileUnit = 'kg' | 'lb' | 'st' | 'g' | 'jin';
export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export type Row = { line: number; cells: string[] };
export type Table = { rows: Row[]; delimiter: string };

export type FileEntry = { date: string; weightKg: number; note: string };

/** `fault` is true for a row that could not be read, and false for one that is no weigh-in. */
export type Skipped = { line: number; reason: SkipReason; fault: boolean };

/** The first line that it is about, and how many more there are. */
export type Caution = { line: number; more: number; reason: CautionReason };

/** What the person says where the file does not. Columns count from 0. */
export type Answers = {
  columns?: { date: number; weight: number };
  person?: string;
  unit?: FileUnit;
  dateOrder?: DateOrder;
};

/** `name` is empty for a column with no heading. */
export type ColumnChoice = { index: number; name: string; example: string };

/** What the file leaves open, with what the person needs in order to answer. */
export type Questions = {
  columns?: { dates: ColumnChoice[]; weights: ColumnChoice[] };
  person?: { name: string; count: number }[];
  unit?: { example: number; units: FileUnit[] };
  dateOrder?: {
    example: string;
    readings: { order: DateOrder; date?: string }[];
  };
};

export type FileContent = {
  /** Oldest first, one to a date. */
  entries: FileEntry[];
  skipped: Skipped[];
  /** Changes made to notes that are imported all the same. */
  cautions: Caution[];
};

export type FileError = { error: FileRefusal };
export type ReadResult = FileContent | { ask: Questions } | FileError;

/** The phone's zone, and the date there. */
export type LocalDay = { zone: string; today: string };
