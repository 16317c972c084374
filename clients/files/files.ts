import type { ByteSource } from '../../core/data/importing/sources/bytes';

/** A file that the person chose. Its size is known before its content is loaded. */
export type PickedFile = ByteSource & {
  name: string;
  /** Removes the picker's copy, where it made one. The file cannot be read after that. */
  release?: () => void;
};

export type OutgoingFile = {
  name: string;
  type: 'text/csv' | 'application/json';
  text: string;
};

export type Files = {
  /** Opens the system's picker. Undefined if the person closes it. */
  pick: () => Promise<PickedFile | undefined>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  share: (file: OutgoingFile) => Promise<void>;
};
