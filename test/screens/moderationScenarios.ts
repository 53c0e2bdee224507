export const MODERATION_SCENARIOS = [];
