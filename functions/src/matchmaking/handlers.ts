export { getHome } from './home';
export { listMatchups, previewGame } from './matchups';
export { getRankings } from './rankings';
