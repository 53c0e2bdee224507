import { REFUSAL_MESSAGES, type RefusalDetails, type RefusalReason } from '@jabstep/shared';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  unknown_action: 'invalid-argument',
  invalid_input: 'invalid-argument',
  input_too_large: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  suspended: 'permission-denied',
  moderator_required: 'permission-denied',
};

/** A deliberate rejection of a request. Clients read `details.reason`. */
export class Refusal extends HttpsError {
  constructor(reason: RefusalReason, details: Omit<RefusalDetails, 'reason'> = {}) {
    super(
      ERROR_CODES[reason] ?? 'failed-precondition',
      details.message ?? REFUSAL_MESSAGES[reason],
      { reason, ...details },
    );
  }
}
