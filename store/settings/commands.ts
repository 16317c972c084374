import {
  DEFAULT_OPTIONS,
  SETTINGS_ID,
  type Settings,
} from '../../core/models/settings';
import { editRecords } from '../records/commands';
import type { Command } from '../types';
import { selectDefaultPreferences } from './selectors';

/** `change` gets the settings as they stand, defaults included, and returns the fields to set. */
export function editSettings(
  change: (current: Settings) => Partial<Settings>,
): Command {
  return (dispatch, getState) => {
    const defaults = selectDefaultPreferences(getState());
    return dispatch(
      editRecords([
        {
          type: 'settings',
          id: SETTINGS_ID,
          change: stored => {
            const current = stored ?? defaults;
            const changes = change({ ...DEFAULT_OPTIONS, ...current });
            return { ...current, ...changes, timezone: defaults.timezone };
          },
        },
      ]),
    );
  };
}
