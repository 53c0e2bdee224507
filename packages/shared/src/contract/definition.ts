import type { AnyObjectSchema } from 'yup';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/**
 * Who may call an action.
 * - `public`: anyone.
 * - `account`: a signed-in user, with or without a player.
 * - `player`: a signed-in user whose player is active.
 * - `moderator`: a signed-in user with a `moderators/{uid}` document.
 */
export type AccessLevel = 'public' | 'account' | 'player' | 'moderator';

export interface RateLimit {
  maxCalls: number;
  windowMs: number;
  /** Counted only in each server instance's memory, so that a call costs no Firestore write. */
  isPerInstance?: boolean;
}

/** Limits apply per caller and per action. */
export const RATE_LIMITS = {
  read: { maxCalls: 600, windowMs: 10 * MINUTE_MS, isPerInstance: true },
  frequentWrite: { maxCalls: 300, windowMs: 10 * MINUTE_MS },
  write: { maxCalls: 120, windowMs: HOUR_MS },
  rareWrite: { maxCalls: 60, windowMs: DAY_MS },
  expensive: { maxCalls: 10, windowMs: HOUR_MS },
} as const satisfies Record<string, RateLimit>;

export const DEFAULT_MAX_INPUT_BYTES = 32_000;

export interface ActionDefinition<Result = unknown> {
  access: AccessLevel;
  rateLimit: keyof typeof RATE_LIMITS;
  input: AnyObjectSchema;
  result: ResultType<Result>;
  /** Size limit of the JSON input. Defaults to `DEFAULT_MAX_INPUT_BYTES`. */
  maxInputBytes?: number;
  /** Lets suspended and partly deleted accounts call an `account` action. */
  allowsSuspended?: boolean;
}

export type ActionDefinitions = Record<string, ActionDefinition>;

/** Carries an action's result type. It has no runtime content. */
export interface ResultType<Result> {
  type?: () => Result;
}

export function declareResult<Result = void>(): ResultType<Result> {
  return {};
}

export interface CreatedResult {
  id: string;
}

export interface PageInfo {
  /** Pass as `cursor` to get the next page. `null` on the last page. */
  nextCursor: string | null;
}
