import {
  ACTIONS,
  DEFAULT_MAX_INPUT_BYTES,
  RATE_LIMITS,
  type AccessLevel,
  type ActionDefinition,
  type ActionName,
} from '@jabstep/shared';
import { isPlainObject, pick } from 'es-toolkit';
import { ValidationError } from 'yup';
import { moderators } from '../moderation/moderators';
import { readDocument } from '../platform/firestore';
import { getRateCounter } from '../platform/rateLimit';
import { Refusal } from '../platform/refusal';
import { loadViewer } from '../privacy/viewer';
import type { Account, ContextByAccess } from './context';
import { HANDLERS } from './handlers';

export interface Caller {
  account: Account | null;
  ipAddress: string;
}

function isActionName(name: unknown): name is ActionName {
  return typeof name === 'string' && Object.hasOwn(ACTIONS, name);
}

function parseInput(definition: ActionDefinition, input: unknown): unknown {
  if (!isPlainObject(input)) throw new Refusal('invalid_input');
  if (
    Buffer.byteLength(JSON.stringify(input)) > (definition.maxInputBytes ?? DEFAULT_MAX_INPUT_BYTES)
  ) {
    throw new Refusal('input_too_large');
  }
  try {
    return definition.input.validateSync(pick(input, Object.keys(definition.input.fields)));
  } catch (error) {
    // yup throws a TypeError instead of a ValidationError for values that it cannot coerce.
    throw new Refusal(
      'invalid_input',
      error instanceof ValidationError ? { field: error.path, message: error.message } : {},
    );
  }
}

async function authorize(
  definition: ActionDefinition,
  account: Account,
  now: Date,
): Promise<ContextByAccess[AccessLevel]> {
  const viewer = await loadViewer(account.uid);
  if (!definition.allowsSuspended) {
    if (viewer?.status === 'suspended') throw new Refusal('suspended');
    if (viewer?.status === 'deleted') throw new Refusal('unauthenticated');
  }
  if (definition.access === 'account') return { now, account };
  if (definition.access === 'moderator') {
    if (!(await readDocument(moderators.doc(account.uid)))) throw new Refusal('moderator_required');
    return { now, moderatorId: account.uid };
  }
  if (!viewer) throw new Refusal('player_required');
  return { now, viewer };
}

/** Checks sign-in, suspension, role, rate limit and input, then runs the action's handler. */
export async function executeAction(
  request: unknown,
  { account, ipAddress }: Caller,
  now: Date,
): Promise<unknown> {
  if (!isPlainObject(request) || !isActionName(request.action)) throw new Refusal('unknown_action');
  const actionName = request.action;
  const definition: ActionDefinition = ACTIONS[actionName];
  const isPublic = definition.access === 'public';
  if (!isPublic && !account) throw new Refusal('unauthenticated');

  const rateCounter = getRateCounter(
    [account?.uid ?? ipAddress, actionName],
    RATE_LIMITS[definition.rateLimit],
    now,
  );
  const [isWithinLimit, context] = await Promise.all([
    rateCounter.admitCall(),
    account && !isPublic ? authorize(definition, account, now) : { now },
  ]);
  if (!isWithinLimit) throw new Refusal('rate_limited');
  const input = parseInput(definition, request.input ?? {});

  // TypeScript cannot correlate the handler with its input and context through a union of names.
  const handler = HANDLERS[actionName] as (input: unknown, context: unknown) => Promise<unknown>;
  const [result] = await Promise.all([handler(input, context), rateCounter.storeCall()]);
  return result ?? {};
}
