import { z } from 'zod';
import { LANGUAGES } from './locale';

export const THEMES = ['system', 'light', 'dark'] as const;

/** What is chosen for one device, whoever is signed in. A value from a later release reads as the default. */
export const deviceChoicesSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  language: z.enum(['system', ...LANGUAGES]).catch('system'),
  /** What reminders cannot do on this device no longer shows on Today. */
  caveatRead: z.boolean().catch(false),
});

export type DeviceChoices = z.infer<typeof deviceChoicesSchema>;

export const DEFAULT_CHOICES: DeviceChoices = {
  theme: 'system',
  language: 'system',
  caveatRead: false,
};
