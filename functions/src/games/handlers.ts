export { explainGame } from './explanation';
export { logGame } from './logging';
export { confirmGame, disputeGame, mergeGames, withdrawGame } from './responses';
