import type { ActionAccess, ActionInput, ActionName, ActionResult } from '@jabstep/shared';
import type { Viewer } from '../privacy/viewer';

export interface Account {
  uid: string;
  signedInAt: Date;
}

export interface ContextByAccess {
  public: { now: Date };
  account: { now: Date; account: Account };
  player: { now: Date; viewer: Viewer };
  moderator: { now: Date; moderatorId: string };
}

export type Handler<Name extends ActionName> = (
  input: ActionInput<Name>,
  context: ContextByAccess[ActionAccess<Name>],
) => Promise<ActionResult<Name>>;
