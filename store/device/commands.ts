import type { DeviceChoices } from '../../core/models/deviceChoices';
import { speak } from '../../locales/language';
import { changeDeviceChoices, readDeviceChoices } from '../../storage/choices';
import type { Command } from '../types';
import { selectWantedLanguage } from './selectors';
import { choicesRead, languageLoaded } from './slice';

/** Takes up the stored theme and language, and the system's language where none is chosen. */
export function applyDeviceChoices(): Command {
  return async (dispatch, getState, { keyValue, loadCatalogue }) => {
    // Storage that cannot be read still needs words, to say so.
    const choices = await readDeviceChoices(keyValue).catch(() => undefined);
    if (choices) dispatch(choicesRead(choices));
    const language = selectWantedLanguage(getState());
    if (language === getState().device.language) return;
    const catalogue = await loadCatalogue(language);
    if (language !== selectWantedLanguage(getState())) return;
    await speak(language, catalogue);
    dispatch(languageLoaded(language));
  };
}

export function chooseForDevice(changes: Partial<DeviceChoices>): Command {
  return async (dispatch, _, { keyValue }) => {
    await changeDeviceChoices(keyValue, changes);
    await dispatch(applyDeviceChoices());
  };
}
