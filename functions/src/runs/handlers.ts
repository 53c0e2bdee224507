export { joinRun, leaveRun } from './attendance';
export { answerChallenge, createChallenge } from './challenges';
export { cancelRun, createRun, repeatRun, updateRun } from './hosting';
export { getRun, listRuns } from './listing';
