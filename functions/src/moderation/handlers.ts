export { getCase } from './cases';
export { listCourts, mergeCourt, removeCourt, updateCourt } from './courts';
export { resolveDispute } from './disputes';
export { listAuditLog, listCrashReports } from './logs';
export {
  findPlayerSummaries,
  getConductRecord,
  getPlayerSummaries,
  listGamesForReview,
} from './playerRecords';
export { resolveReport } from './reports';
export { reverseGames } from './reversals';
export {
  liftHold,
  reinstatePlayer,
  resetPlayerAvatar,
  resetPlayerName,
  suspendPlayer,
} from './sanctions';
export { closeSignal } from './signals';
export { listOwnOpenCases, listOwnRulings } from './standing';
