import type { SignUp } from '../models/account';
import type { LiveRecord } from '../models/records';
import {
  preferencesSchema,
  SETTINGS_ID,
  type Preferences,
} from '../models/settings';
import { justAfter, NEVER } from './sync/stamps';

/**
 * A new account's settings record, if the sign-up named units. Its stamp beats the defaults that a
 * device fills in, and loses to a person's edit on any clock.
 */
export default function signUpSettings(
  { weightUnit, volumeUnit }: SignUp,
  defaults: Preferences,
): LiveRecord<'settings'> | undefined {
  if (!weightUnit && !volumeUnit) return undefined;
  return {
    id: SETTINGS_ID,
    updatedAt: justAfter(NEVER),
    ...preferencesSchema.parse(defaults),
    ...(weightUnit && { weightUnit }),
    ...(volumeUnit && { volumeUnit }),
  };
}
