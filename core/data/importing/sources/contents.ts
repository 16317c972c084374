import type { FileError, Table } from '../types';

export type Sheet = { name: string; table: Table };

/** What a file holds: at least one of these. */
export type FileContents = {
  weights?: Table;
  /** Where several sheets of a workbook hold weights. The first, the fullest, is `weights`. */
  sheets?: Sheet[];
  /** A header and its rows. Apple Health's has the columns Time, Amount and Unit. */
  drinks?: Table;
  /** The parsed JSON of an "Export everything" file, not yet checked. */
  account?: unknown;
};

export type Opened = FileContents | FileError;
