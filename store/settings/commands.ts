import { unlessEmpty, type Patch } from '../../core/data/sync/patch';
import {
  DEFAULT_OPTIONS,
  SETTINGS_ID,
  type Settings,
} from '../../core/models/settings';
import { editUndoably, type UndoableCommand } from '../records/commands';
import { selectDefaultPreferences } from './selectors';

/** `change` gets the settings as they stand, defaults included, and returns those to set. */
export function editSettings(
  change: (current: Settings) => Patch<'settings'>,
): UndoableCommand {
  return (dispatch, getState) => {
    const defaults = selectDefaultPreferences(getState());
    return dispatch(
      editUndoably([
        {
          type: 'settings',
          id: SETTINGS_ID,
          change: stored => {
            const changes = unlessEmpty(
              change({ ...defaults, ...DEFAULT_OPTIONS, ...stored }),
            );
            const generated = stored
              ? { timezone: defaults.timezone }
              : defaults;
            return changes && { ...changes, generated };
          },
        },
      ]),
    );
  };
}
