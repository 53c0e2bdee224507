import { object, string } from 'yup';
import { declareResult, type ActionDefinitions } from '../contract/definition';
import { emptyInputSchema } from '../contract/fields';

export const MIN_PASSWORD_LENGTH = 8;
export const CRASH_REPORT_LIMITS = { message: 1000, stack: 6000 } as const;

const INVALID_EMAIL_MESSAGE = 'Enter a valid e-mail address.';

export const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .max(254, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE)
    .required('Enter your e-mail.'),
});

export const signInSchema = emailSchema.shape({
  password: string().required('Enter your password.'),
});

export const signUpSchema = emailSchema.shape({
  password: string()
    .required('Choose a password.')
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

/** The `crashReports/{id}` document. It identifies no user. */
export interface CrashReport {
  id: string;
  message: string;
  stack: string;
  platform: string;
  appVersion: string;
  createdAt: Date;
  expiresAt: Date;
}

export const accountActions = {
  sendVerificationMail: {
    access: 'account',
    rateLimit: 'expensive',
    input: emptyInputSchema,
    result: declareResult(),
  },
  requestPasswordReset: {
    access: 'public',
    rateLimit: 'write',
    input: emailSchema,
    result: declareResult(),
  },
  exportData: {
    access: 'account',
    rateLimit: 'expensive',
    allowsSuspended: true,
    input: emptyInputSchema,
    result: declareResult<Record<string, unknown>>(),
  },
  deleteAccount: {
    access: 'account',
    rateLimit: 'expensive',
    allowsSuspended: true,
    input: emptyInputSchema,
    result: declareResult(),
  },
  reportCrash: {
    access: 'public',
    rateLimit: 'write',
    input: object({
      message: string().max(CRASH_REPORT_LIMITS.message).required(),
      stack: string().max(CRASH_REPORT_LIMITS.stack).default(''),
      platform: string().max(40).required(),
      appVersion: string().max(40).required(),
    }),
    result: declareResult(),
  },
} satisfies ActionDefinitions;
