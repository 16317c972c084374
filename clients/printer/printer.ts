export type Printout = {
  /** The PDF's file name, where one is made. */
  name: string;
  /** A whole document that needs no other file. */
  html: string;
  /** The phone's region, which decides the size of the paper. */
  region?: string;
};

export type Printer = {
  /** Opens the share sheet with a PDF on a phone, and the print dialog in a browser. */
  print: (printout: Printout) => Promise<void>;
};
