import { z } from 'zod';
import { idSchema, stampSchema, timeZoneSchema } from './fields';
import LIMITS from './limits';
import {
  DEFAULT_PREFERENCES,
  preferencesSchema,
  type Preferences,
} from './settings';

const { min, max } = LIMITS.passwordLength;

export const emailSchema = z
  .string('Enter your email address.')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters.')
  .check(
    z.email({
      pattern: z.regexes.html5Email,
      error: 'Enter an email address, such as name@example.com.',
    }),
  );

/** Mail cannot reach name@gmail. An account that already has such an email still signs in with it. */
export const newEmailSchema = emailSchema.refine(
  email => /@.+\.[a-z][a-z\d-]+$/.test(email),
  'Enter the whole address, such as name@example.com.',
);

export const signUpRuleSchema = z.enum(['open', 'listed', 'closed']);

/** The server also refuses passwords on its list of common ones. */
export const newPasswordSchema = z
  .string('Choose a password.')
  .refine(text => [...text].length >= min, `Use at least ${min} characters.`)
  .refine(text => [...text].length <= max, `Use at most ${max} characters.`);

const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(max * 2, `A password has at most ${max} characters.`);

export const RESET_CODE_DIGITS = 8;
export const EMAIL_CODE_DIGITS = 8;
export const LONG_RESET_CODE_DIGITS = 20;

export const DEVICE_SECRET_HEADER = 'device-secret';

/** A random value that a device makes up and keeps, so that a server knows it again. */
export const deviceSecretSchema = z
  .string()
  .regex(/^[\w-]{22,128}$/, 'Use 22 to 128 letters, digits, - or _.');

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
  .string('Enter the code.')
  .overwrite(text => text.replace(/[\s-]/g, ''));

export const resetConfirmSchema = z.object({
  email: emailSchema,
  code: codeSchema.regex(
    new RegExp(`^(\\d{${RESET_CODE_DIGITS}}|\\d{${LONG_RESET_CODE_DIGITS}})$`),
    `The code has ${RESET_CODE_DIGITS} or ${LONG_RESET_CODE_DIGITS} digits.`,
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
      error: 'Choose a password that differs from your current one.',
    },
  );

export const confirmEmailSchema = z.object({
  code: codeSchema.regex(
    new RegExp(`^\\d{${EMAIL_CODE_DIGITS}}$`),
    `The code has ${EMAIL_CODE_DIGITS} digits.`,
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
