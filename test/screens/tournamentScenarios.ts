export const TOURNAMENT_SCENARIOS = [];
