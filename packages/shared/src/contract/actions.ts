import type { InferType } from 'yup';
import { accountActions } from '../account/actions';
import { courtActions } from '../courts/actions';
import { discoverActions } from '../discover/actions';
import { gameActions } from '../games/actions';
import { groupActions } from '../groups/actions';
import { matchmakingActions } from '../matchmaking/actions';
import { moderationActions } from '../moderation';
import { playerActions } from '../players/actions';
import { runActions } from '../runs/actions';
import { socialActions } from '../social/actions';
import { tournamentActions } from '../tournaments';

/** Every action of the `api` callable. */
export const ACTIONS = {
  ...accountActions,
  ...playerActions,
  ...gameActions,
  ...socialActions,
  ...courtActions,
  ...discoverActions,
  ...runActions,
  ...groupActions,
  ...tournamentActions,
  ...matchmakingActions,
  ...moderationActions,
};

export type ActionName = keyof typeof ACTIONS;
export type ActionAccess<Name extends ActionName> = (typeof ACTIONS)[Name]['access'];
export type ActionInput<Name extends ActionName> = InferType<(typeof ACTIONS)[Name]['input']>;
export type ActionResult<Name extends ActionName> = ReturnType<
  NonNullable<(typeof ACTIONS)[Name]['result']['type']>
>;
