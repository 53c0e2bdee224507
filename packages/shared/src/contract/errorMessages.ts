import { getRefusal, REFUSAL_MESSAGES } from './refusals';

const NETWORK_MESSAGE = 'We could not reach Jabstep. Check your signal and try again.';
const WRONG_LOGIN_MESSAGE = 'That e-mail and password do not match.';
const FALLBACK_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  ...REFUSAL_MESSAGES,
  'auth/network-request-failed': NETWORK_MESSAGE,
  'functions/internal': NETWORK_MESSAGE,
  'functions/unavailable': NETWORK_MESSAGE,
  'functions/deadline-exceeded': NETWORK_MESSAGE,
  unavailable: NETWORK_MESSAGE,
  'permission-denied': 'You no longer have access to this.',
  'auth/invalid-credential': WRONG_LOGIN_MESSAGE,
  'auth/wrong-password': WRONG_LOGIN_MESSAGE,
  'auth/user-not-found': WRONG_LOGIN_MESSAGE,
  'auth/invalid-email': 'Enter a valid e-mail address.',
  'auth/email-already-in-use': 'That e-mail already has an account. Sign in instead.',
  'auth/account-exists-with-different-credential': 'That e-mail signs in with a password.',
  'auth/weak-password': 'Choose a longer password.',
  'auth/too-many-requests': 'Too many tries. Wait a few minutes or reset your password.',
  'auth/user-disabled': 'This account has been turned off.',
  'auth/user-mismatch': 'That is a different account from the one signed in.',
  'auth/user-token-expired': REFUSAL_MESSAGES.unauthenticated,
};

/** An error whose message is written for users. */
export class UserFacingError extends Error {}

export function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | null)?.code;
}

/** Converts any error to user-facing text. SDK messages are never shown. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  const refusal = getRefusal(error);
  return (
    refusal?.message ??
    MESSAGES_BY_CODE[refusal?.reason ?? getErrorCode(error) ?? ''] ??
    FALLBACK_MESSAGE
  );
}

/** The SDK uses one code for crashes and network failures, but ends its message with the status. */
export function isServerCrash(error: unknown): boolean {
  return error instanceof Error && error.message.endsWith('[500]');
}
