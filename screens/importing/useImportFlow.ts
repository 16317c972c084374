import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { mayHoldDrinks } from '../../core/data/importing/drinks/columns';
import type { FileContents } from '../../core/data/importing/sources/contents';
import { useAppDispatch } from '../../store/hooks';
import { openPicked, pickFile } from '../../store/importing/opening';
import { undoImport, type Receipt } from '../../store/importing/saving';
import type { Command } from '../../store/types';
import errorText from '../../utils/errorText';
import { refusalText } from '../../utils/importWords';
import useVoice from './useVoice';
import useWantsDrinks from './useWantsDrinks';

export type Subject = keyof FileContents;

/** What the result step says of an import, or of its Undo. */
export type Describe = (
  receipt: Receipt,
  undoing: boolean,
  t: TFunction,
) => { summary: string; notice?: string };

export type SaveJob = {
  /** What `onProgress` counts up to. */
  total: number;
  run: (onProgress: (done: number) => void) => Command<Promise<Receipt>>;
  describe: Describe;
};

/** What each kind of import gets from the steps that all of them share. */
export type OpenImport = {
  /** The file's name. */
  name: string;
  /** Returns to the pick step, with the reason. */
  refuse: (refusal: string) => void;
  /** Returns to the step before this kind's first. */
  back: () => void;
  /** For a table that turns out to hold drinks. */
  readAsDrinks: () => void;
  /** Goes on to the progress and result steps, which offer Undo. */
  save: (job: SaveJob) => Promise<void>;
  leave: () => void;
};

export type OpenFile = { name: string; contents: FileContents };

type Stage =
  | { kind: 'pick'; refusal?: string }
  | { kind: 'opening'; name: string; share?: number }
  | { kind: 'choose'; file: OpenFile; refusal?: string }
  | { kind: 'open'; file: OpenFile; subject: Subject }
  | { kind: 'saving'; undoing: boolean; done: number; total: number }
  | {
      kind: 'saved';
      file: OpenFile;
      undoing: boolean;
      receipt: Receipt;
      describe: Describe;
    };

type Flow = {
  stage: Stage;
  pick: () => Promise<void>;
  /** Without a subject, asks for one. */
  choose: (file: OpenFile, subject?: Subject) => void;
  importOf: (file: OpenFile) => OpenImport;
  undo: () => Promise<void>;
  /** Also stops a file that is being opened. */
  restart: () => void;
  leave: () => void;
};

export function holdsSeveral({ contents }: OpenFile): boolean {
  return Boolean(contents.sheets ?? (contents.weights && contents.drinks));
}

function firstStage(file: OpenFile, wantsDrinks = false): Stage {
  const { weights, drinks } = file.contents;
  if (wantsDrinks && (drinks ?? (weights && mayHoldDrinks(weights))))
    return { kind: 'open', file, subject: 'drinks' };
  if (holdsSeveral(file)) return { kind: 'choose', file };
  if (weights) return { kind: 'open', file, subject: 'weights' };
  const subject = drinks ? 'drinks' : 'account';
  return { kind: 'open', file, subject };
}

export default function useImportFlow(): Flow {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const voice = useVoice();
  const wantsDrinks = useWantsDrinks();
  const [stage, setStage] = useState<Stage>({ kind: 'pick' });
  const opening = useRef<AbortController>(undefined);
  useEffect(() => () => opening.current?.abort(), []);

  const leave = (): void => navigation.goBack();
  const refuse = (refusal: string): void => setStage({ kind: 'pick', refusal });

  async function save(
    file: OpenFile,
    { total, run, describe }: SaveJob,
    undoing: boolean,
  ): Promise<void> {
    const show = (done: number): void =>
      setStage({ kind: 'saving', undoing, done, total });
    show(0);
    const receipt = await dispatch(run(show));
    setStage({ kind: 'saved', file, undoing, receipt, describe });
  }

  return {
    stage,
    leave,
    restart() {
      opening.current?.abort();
      setStage({ kind: 'pick' });
    },
    choose: (file, subject) =>
      setStage(subject ? { kind: 'open', file, subject } : firstStage(file)),
    importOf(file) {
      const goBack = (refusal?: string): void =>
        setStage(
          holdsSeveral(file)
            ? { kind: 'choose', file, refusal }
            : { kind: 'pick', refusal },
        );
      return {
        name: file.name,
        refuse: goBack,
        back: () => goBack(),
        readAsDrinks: () => setStage({ kind: 'open', file, subject: 'drinks' }),
        save: job => save(file, job, false),
        leave,
      };
    },
    async pick() {
      const attempt = new AbortController();
      const { signal } = attempt;
      try {
        const file = await dispatch(pickFile());
        if (!file) return;
        const { name } = file;
        opening.current?.abort();
        opening.current = attempt;
        const onProgress = (share?: number): void =>
          setStage({ kind: 'opening', name, share });
        onProgress();
        const contents = await dispatch(
          openPicked(file, { signal, onProgress }),
        );
        if (signal.aborted) return;
        if ('error' in contents) refuse(refusalText(contents.error, voice));
        else setStage(firstStage({ name, contents }, wantsDrinks));
      } catch (error) {
        if (!signal.aborted) refuse(errorText(error));
      }
    },
    async undo() {
      if (stage.kind !== 'saved') return;
      const { file, receipt, describe } = stage;
      const run: SaveJob['run'] = show => undoImport(receipt.edits, show);
      await save(file, { total: receipt.edits.length, run, describe }, true);
    },
  };
}
