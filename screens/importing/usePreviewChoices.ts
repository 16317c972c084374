import { useMemo, useState } from 'react';
import type { Comparison } from '../../core/data/importing/compare';
import { withOddReadings } from '../../core/data/importing/oddReadings';
import type { FileEntry, OddReading } from '../../core/data/importing/types';
import type { Preview } from '../../store/importing/commands';

export type PreviewChoices = Comparison & {
  entries: FileEntry[];
  /** How many odd readings are ticked. */
  takenCount: number;
  isTaken: (reading: OddReading) => boolean;
  take: (reading: OddReading, taken: boolean) => void;
  replaces: (date: string) => boolean;
  replace: (date: string, replaced: boolean) => void;
  replaceAll: (replaced: boolean) => void;
};

type Replacing = { all: boolean; exceptions: ReadonlyMap<string, boolean> };

/** What is ticked and settled in a preview, and the comparison with the log that follows from it. */
export default function usePreviewChoices(preview: Preview): PreviewChoices {
  const [taken, setTaken] = useState<OddReading[]>([]);
  const [{ all, exceptions }, setReplacing] = useState<Replacing>({
    all: false,
    exceptions: new Map(),
  });
  const compared = useMemo(() => {
    if (taken.length === 0) return preview;
    const entries = withOddReadings(preview.entries, taken);
    return { entries, ...preview.compare(entries) };
  }, [preview, taken]);
  return {
    ...compared,
    takenCount: taken.length,
    isTaken: reading => taken.includes(reading),
    // A date holds one weigh-in, so a tick takes the place of another on its date.
    take: (reading, isTaken) =>
      setTaken(before => [
        ...before.filter(({ date }) => date !== reading.date),
        ...(isTaken ? [reading] : []),
      ]),
    replaces: date => exceptions.get(date) ?? all,
    replace: (date, replaced) =>
      setReplacing(before => ({
        ...before,
        exceptions: new Map(before.exceptions).set(date, replaced),
      })),
    replaceAll: replaced =>
      setReplacing({ all: replaced, exceptions: new Map() }),
  };
}
