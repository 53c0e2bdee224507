import type { ActionName } from '@jabstep/shared';
import * as account from '../account/handlers';
import * as courts from '../courts/handlers';
import * as discover from '../discover/handlers';
import * as games from '../games/handlers';
import * as groups from '../groups/handlers';
import * as matchmaking from '../matchmaking/handlers';
import * as moderation from '../moderation/handlers';
import * as players from '../players/handlers';
import * as runs from '../runs/handlers';
import * as social from '../social/handlers';
import * as tournaments from '../tournaments/handlers';
import type { Handler } from './context';

export const HANDLERS: { [Name in ActionName]: Handler<Name> } = {
  ...account,
  ...courts,
  ...discover,
  ...games,
  ...groups,
  ...matchmaking,
  ...moderation,
  ...players,
  ...runs,
  ...social,
  ...tournaments,
};
