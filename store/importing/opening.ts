import type { PickedFile } from '../../clients/files/files';
import {
  contentsOf,
  type Opened,
} from '../../core/data/importing/sources/contents';
import { readTable, refuseSize } from '../../core/data/importing/table';
import type { Command } from '../types';
import runBetweenFrames from './betweenFrames';

export function pickFile(): Command<Promise<PickedFile | undefined>> {
  return (_, __, { files }) => files.pick();
}

export function openPicked(file: PickedFile): Command<Promise<Opened>> {
  return async dispatch => {
    const table =
      refuseSize(file.size) ??
      (await dispatch(runBetweenFrames(readTable(await file.bytes()))));
    return 'error' in table ? table : contentsOf(table);
  };
}
