import { z } from 'zod';
import plainDigits from './digits';
import { idSchema, stampSchema, timeZoneSchema, tooLong } from './fields';
import LIMITS from './limits';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from './settings';
import { schemaFault } from './faults';

const { min, max } = LIMITS.passwordLength;

export const emailSchema = z
  .string(schemaFault('emailMissing'))
  .trim()
  .toLowerCase()
  .max(254, tooLong(254))
  .check(
    z.email({
      pattern: z.regexes.html5Email,
      error: schemaFault('notEmail'),
    }),
  );

/** Mail cannot reach name@gmail. An account that already has such an email still signs in with it. */
export const newEmailSchema = emailSchema.refine(
  email => /@.+\.[a-z][a-z\d-]+$/.test(email),
  schemaFault('emailIncomplete'),
);

export const signUpRuleSchema = z.enum(['open', 'listed', 'closed']);

/** The server also refuses passwords on its list of common ones. */
export const newPasswordSchema = z
  .string(schemaFault('newPasswordMissing'))
  .refine(
    text => [...text].length >= min,
    schemaFault('tooShort', { values: { min } }),
  )
  .refine(text => [...text].length <= max, tooLong(max));

const currentPasswordSchema = z
  .string(schemaFault('passwordMissing'))
  .min(1, schemaFault('passwordMissing'))
  .max(max * 2, schemaFault('passwordTooLong', { values: { max } }));

export const RESET_CODE_DIGITS = 8;
export const EMAIL_CODE_DIGITS = 8;
export const LONG_RESET_CODE_DIGITS = 20;

export const DEVICE_SECRET_HEADER = 'device-secret';

/** A random value that a device makes up and keeps, so that a server knows it again. */
export const deviceSecretSchema = z
  .string()
  .regex(/^[\w-]{22,128}$/, schemaFault('notDeviceSecret'));

export const deviceHeadersSchema = z.object({
  [DEVICE_SECRET_HEADER]: deviceSecretSchema.optional(),
});

/** Shown in the list of signed-in devices. */
const deviceNameSchema = z.string().trim().max(60).optional();

/** What a new account takes from the device that makes it. */
const startingPreferences = {
  timezone: timeZoneSchema.optional(),
  weightUnit: preferencesSchema.shape.weightUnit.optional(),
  volumeUnit: preferencesSchema.shape.volumeUnit.optional(),
};

export const signUpSchema = z.object({
  email: newEmailSchema,
  password: newPasswordSchema,
  ...startingPreferences,
  deviceName: deviceNameSchema,
});

export const signInSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
  deviceName: deviceNameSchema,
});

export const resetRequestSchema = z.object({ email: emailSchema });

const codeSchema = z
  .string(schemaFault('codeMissing'))
  .overwrite(text => plainDigits(text).replace(/[\s-]/g, ''));

export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: codeSchema.regex(
    new RegExp(`^(\\d{${RESET_CODE_DIGITS}}|\\d{${LONG_RESET_CODE_DIGITS}})$`),
    schemaFault('notResetCode', {
      values: { short: RESET_CODE_DIGITS, long: LONG_RESET_CODE_DIGITS },
    }),
  ),
  password: newPasswordSchema,
  /** What to do if the email was never confirmed. Without it the account is kept. */
  ifUnconfirmed: z.enum(['ask', 'keep', 'startEmpty']).optional(),
  ...startingPreferences,
  deviceName: deviceNameSchema,
});

export const changePasswordSchema = z
  .object({
    password: currentPasswordSchema,
    newPassword: newPasswordSchema,
  })
  .refine(
    // Passwords are hashed in this form.
    ({ password, newPassword }) =>
      password.normalize('NFKC') !== newPassword.normalize('NFKC'),
    {
      path: ['newPassword'],
      error: schemaFault('samePassword'),
    },
  );

export const confirmEmailSchema = z.object({
  code: codeSchema.regex(
    new RegExp(`^\\d{${EMAIL_CODE_DIGITS}}$`),
    schemaFault('notEmailCode', { values: { digits: EMAIL_CODE_DIGITS } }),
  ),
});

export const changeEmailSchema = z.object({
  email: newEmailSchema,
  password: currentPasswordSchema,
});

export const deleteAccountSchema = z.object({
  password: currentPasswordSchema,
});

/** A value from a later release reads as the default. The settings record keeps the real one. */
const shownPreferences = Object.fromEntries(
  Object.entries(DEFAULT_PREFERENCES).map(([name, fallback]) => [
    name,
    z.catch(preferencesSchema.shape[name as keyof Preferences], fallback),
  ]),
) as unknown as {
  [Name in keyof Preferences]: z.ZodCatch<z.ZodType<Preferences[Name]>>;
};

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** A 1.0.0 server leaves it out. */
  emailConfirmed: z.boolean().optional().catch(undefined),
  createdAt: stampSchema,
  ...shownPreferences,
  isPremium: z.boolean(),
  /** Null when there is no premium, or when it does not end. */
  premiumExpiresAt: stampSchema.nullable(),
});

/** What can change in an account without a record changing. */
export const standingSchema = userSchema.pick({
  email: true,
  emailConfirmed: true,
  isPremium: true,
  premiumExpiresAt: true,
});

export const signedInSchema = z.object({ token: z.string(), user: userSchema });

export const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: stampSchema,
  lastUsedAt: stampSchema,
  /** Whether this is the device that asked. */
  current: z.boolean(),
});

export type SignUp = z.infer<typeof signUpSchema>;
export type SignUpRule = z.infer<typeof signUpRuleSchema>;
export type SignIn = z.infer<typeof signInSchema>;
export type ResetConfirm = z.infer<typeof resetConfirmSchema>;
export type ChangePassword = z.infer<typeof changePasswordSchema>;
export type ChangeEmail = z.infer<typeof changeEmailSchema>;
export type User = z.infer<typeof userSchema>;
export type Standing = z.infer<typeof standingSchema>;
export type SignedIn = z.infer<typeof signedInSchema>;
export type SignedInDevice = z.infer<typeof deviceSchema>;
